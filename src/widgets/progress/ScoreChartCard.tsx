import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { buildEntryLabel } from '../../features/progress/historyText';
import { useScoreTimelineQuery } from '../../features/progress/progressQueries';
import type { HistoryEntry, Progress } from '../../shared/api/generated/api.schemas';
import { RADII } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { CHART_HEIGHT, ScoreChart } from './ScoreChart';
import { SelectedAttempt } from './SelectedAttempt';

const RECENT_ATTEMPT_COUNT = 20;

type SelectableChartProps = { entries: HistoryEntry[]; threshold: number };

/** Selects the newest attempt until the user selects another. */
const SelectableChart = ({ entries, threshold }: SelectableChartProps): ReactElement => {
  const [selectedId, setSelectedId] = useState<string>();
  const matchIndex = entries.findIndex(({ attemptId }) => attemptId === selectedId);
  const selectedIndex = matchIndex === -1 ? entries.length - 1 : matchIndex;

  const selectEntry = (index: number): void => {
    const entry = entries[index];
    if (entry) {
      setSelectedId(entry.attemptId);
      AccessibilityInfo.announceForAccessibility(buildEntryLabel(entry));
    }
  };

  const selectionProps = { entries, selectedIndex, onSelect: selectEntry };
  return (
    <>
      <ScoreChart {...selectionProps} threshold={threshold} />
      <SelectedAttempt {...selectionProps} />
    </>
  );
};

type ScoreChartCardProps = {
  progress: Progress;
  /** The loaded history, newest first; at least one. */
  history: HistoryEntry[];
};

export const ScoreChartCard = ({ progress, history }: ScoreChartCardProps): ReactElement => {
  const { t } = useTranslation();
  const [range, setRange] = useState<'recent' | 'all'>('recent');
  const timelineQuery = useScoreTimelineQuery(range === 'all');
  const entries =
    range === 'all' ? timelineQuery.data : history.slice(0, RECENT_ATTEMPT_COUNT).reverse();

  const renderChart = (): ReactElement => {
    if (entries) {
      return <SelectableChart entries={entries} threshold={progress.validationThreshold} />;
    }
    if (timelineQuery.isError) {
      const retryAction = { label: t('common.retry'), onPress: timelineQuery.refetch };
      return <Notice tone="danger" message={t('progress.chart.loadFailed')} action={retryAction} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock height={CHART_HEIGHT} radius={RADII.nested} />
        <SkeletonBlock height={76} radius={RADII.nested} />
      </Skeleton>
    );
  };

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('progress.chart.title')}
      </AppText>
      {progress.attemptCount > RECENT_ATTEMPT_COUNT && (
        <SegmentedTabs
          segments={[
            { value: 'recent', label: t('progress.chart.last', { total: RECENT_ATTEMPT_COUNT }) },
            { value: 'all', label: t('progress.chart.all') },
          ]}
          value={range}
          onChange={setRange}
        />
      )}
      {renderChart()}
    </Card>
  );
};
