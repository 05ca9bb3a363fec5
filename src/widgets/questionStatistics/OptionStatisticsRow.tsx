import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OptionStatistics } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { PercentageBar } from '../quiz/PercentageBar';

export const OptionStatisticsRow = ({
  option: { text, correct, percentage },
}: {
  option: OptionStatistics;
}): ReactElement => {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.option}>
      <View style={styles.labels}>
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
        {correct && (
          <AppText variant="caption" color="successText" maxFontSizeMultiplier={1.3}>
            {t('quiz.option.correct')}
          </AppText>
        )}
        <AppText variant="labelBold" color={correct ? 'successText' : 'textSecondary'}>
          {t('quiz.percentage', { percentage })}
        </AppText>
      </View>
      <PercentageBar percentage={percentage} color={correct ? 'success' : 'iconMuted'} height={8} />
    </View>
  );
};

const styles = StyleSheet.create({
  option: { gap: 4 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  text: { flex: 1 },
});
