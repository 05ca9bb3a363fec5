import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RevisionNotice } from '../../shared/api/generated/api.schemas';
import { formatDate } from '../../shared/text/dates';
import { SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ThemeBadge } from '../themes/ThemeBadge';

type RevisionNotesProps = { themeId: string; notice: RevisionNotice };

/** The theme with the date and change note of each revision. */
export const RevisionNotes = ({ themeId, notice }: RevisionNotesProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<ThemeBadge themeId={themeId} category={notice.themeCategory} />}
        title={notice.themeTitle}
        subtitle={t('revisions.revisionCount', { count: notice.revisions.length })}
      />
      {notice.revisions.map(({ id, publishedAt, changeNote, status }) => (
        <View key={id} style={styles.revision}>
          <View style={styles.dateRow}>
            <AppText variant="caption" color="textSecondary" style={styles.date}>
              {t('revisions.revisedOn', { date: formatDate(publishedAt) })}
            </AppText>
            {status === 'unread' && <Chip tone="warning" label={t('revisions.new')} />}
          </View>
          <AppText variant="explanation">{changeNote}</AppText>
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  revision: { gap: 4, padding: SPACING.card, paddingTop: SPACING.gap },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  date: { flex: 1 },
});
