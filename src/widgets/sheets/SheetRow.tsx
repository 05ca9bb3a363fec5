import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SheetListItem } from '../../features/sheets/useSheetList';
import type { ExcerptSegment } from '../../shared/api/generated/api.schemas';
import { formatDate } from '../../shared/text/dates';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { Touchable } from '../../shared/ui/Touchable';
import { ThemeBadge } from '../themes/ThemeBadge';

const Excerpt = ({ segments }: { segments: ExcerptSegment[] }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.excerpt}>
      <AppText variant="label">
        {segments.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="labelBold" color="accentText">
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </View>
  );
};

export const SheetRow = memo(({ sheet }: { sheet: SheetListItem }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { themeId, title, category, revisedAt, bookmarked } = sheet;

  return (
    <Touchable onPress={() => navigation.navigate('Sheet', { themeId })}>
      <ListRow
        title={title}
        subtitle={t('sheets.revisedOn', { date: formatDate(revisedAt) })}
        leading={<ThemeBadge themeId={themeId} category={category} />}
        hasChevron
        trailing={
          bookmarked && (
            <View role="img" aria-label={t('sheets.list.bookmarked')}>
              <Icon icon={Bookmark} color="accent" fill="accent" size={18} />
            </View>
          )
        }
      />
      {'excerpt' in sheet && sheet.excerpt.length > 0 && <Excerpt segments={sheet.excerpt} />}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    excerpt: {
      marginHorizontal: SPACING.card,
      marginBottom: 6,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADII.nested,
      backgroundColor: colors.background,
    },
  }),
);
