import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { estimateReadingMinutes } from '../../features/sheets/readingTime';
import type { Sheet } from '../../shared/api/generated/api.schemas';
import { formatDate } from '../../shared/text/dates';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { Bibliography } from './Bibliography';
import { RichText } from './richText/RichText';

type SheetArticleProps = Pick<
  Sheet,
  'title' | 'category' | 'revisedAt' | 'bodyHtml' | 'bibliography'
>;

/** A sheet as learners read it. Its panel extends over the gutter of the parent `ScrollContent`. */
export const SheetArticle = ({
  title,
  category,
  revisedAt,
  bodyHtml,
  bibliography,
}: SheetArticleProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.article}>
      <Card style={styles.panel}>
        <View style={styles.header}>
          <Chip label={t(`common.category.${category}`)} />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('sheets.article.details', {
              date: formatDate(revisedAt),
              minutes: estimateReadingMinutes(bodyHtml),
            })}
          </AppText>
        </View>
        <RichText html={bodyHtml} />
      </Card>
      {bibliography.length > 0 && <Bibliography entries={bibliography} />}
      <AppText variant="footnote" color="textSecondary" style={styles.disclaimer}>
        {t('sheets.article.disclaimer')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  article: { gap: SPACING.gap },
  panel: { marginHorizontal: -SPACING.gutter, paddingVertical: 20 },
  header: { alignItems: 'flex-start', gap: 4 },
  title: { alignSelf: 'stretch', marginTop: 4 },
  disclaimer: { paddingHorizontal: 4 },
});
