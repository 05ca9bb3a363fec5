import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BibEntry } from '../../shared/api/generated/api.schemas';
import { openLink } from '../../shared/navigation/openLink';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Touchable } from '../../shared/ui/Touchable';

const BibliographyRow = ({ entry, number }: { entry: BibEntry; number: number }): ReactElement => {
  const { citation, sourceLabel, url } = entry;
  const content = (
    <>
      <Chip tone="neutral" label={String(number)} />
      <View style={styles.text}>
        <AppText variant="label">{citation}</AppText>
        {sourceLabel !== '' && (
          <AppText variant="caption" color="textSecondary">
            {sourceLabel}
          </AppText>
        )}
      </View>
    </>
  );

  if (!url) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.row}>
      {content}
      <Icon icon={ExternalLink} color="accentText" size={20} />
    </Touchable>
  );
};

export const Bibliography = ({ entries }: { entries: BibEntry[] }): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('sheets.article.bibliography')}</SectionLabel>
      <RowGroup>
        {entries.map((entry, index) => (
          <BibliographyRow key={index} entry={entry} number={index + 1} />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
});
