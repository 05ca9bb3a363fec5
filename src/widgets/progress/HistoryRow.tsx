import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';

import { buildEntryLabel, describeEntry } from '../../features/progress/historyText';
import type { HistoryEntry } from '../../shared/api/generated/api.schemas';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ThemeBadge } from '../themes/ThemeBadge';

export const HistoryRow = memo(({ entry }: { entry: HistoryEntry }): ReactElement => {
  const navigation = useNavigation();
  const { attemptId, themeId, themeTitle, themeCategory, score, validated } = entry;
  return (
    <RowGroup>
      <ListRow
        aria-label={buildEntryLabel(entry)}
        title={themeTitle}
        subtitle={describeEntry(entry)}
        leading={<ThemeBadge themeId={themeId} category={themeCategory} />}
        trailing={
          <Chip
            label={String(score)}
            tone={validated ? 'success' : 'neutral'}
            icon={validated ? Check : undefined}
          />
        }
        hasChevron={false}
        onPress={() => navigation.navigate('Result', { attemptId })}
      />
    </RowGroup>
  );
});
