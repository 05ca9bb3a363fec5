import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeEntry } from '../../features/progress/historyText';
import type { HistoryEntry } from '../../shared/api/generated/api.schemas';
import { RADII } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';

type SelectedAttemptProps = {
  entries: HistoryEntry[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** Details of the chart's selected point. Its arrows reach points too close together to touch. */
export const SelectedAttempt = ({
  entries,
  selectedIndex,
  onSelect,
}: SelectedAttemptProps): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const entry = entries[selectedIndex];
  if (!entry) {
    return null;
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('progress.chart.previous')}
        color="accentText"
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View accessible style={styles.text}>
        <AppText
          variant="bodyBold"
          color={entry.validated ? 'successText' : 'textPrimary'}
          align="center"
        >
          {t('progress.chart.score', { score: entry.score })}
        </AppText>
        <AppText variant="labelMedium" align="center">
          {entry.themeTitle}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {describeEntry(entry)}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('progress.chart.next')}
        color="accentText"
        isDisabled={selectedIndex === entries.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: 8,
      borderRadius: RADII.nested,
      backgroundColor: colors.surfaceMuted,
    },
    text: { flex: 1 },
  }),
);
