import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '../../shared/api/generated/api.schemas';
import { type Tone, TONE_COLORS } from '../../shared/tokens/colors';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';

/** `saved` is an answer that the server has not graded yet. */
export type AnswerState = Outcome | 'saved';

type HeadingState = AnswerState | 'outdated';

const STATE_STYLES: Record<HeadingState, { tone: Tone; icon: LucideIcon }> = {
  correct: { tone: 'success', icon: CircleCheck },
  partial: { tone: 'warning', icon: CircleAlert },
  incorrect: { tone: 'danger', icon: CircleX },
  saved: { tone: 'accent', icon: CloudUpload },
  outdated: { tone: 'warning', icon: RotateCcwClock },
};

export const OutcomeIcon = ({ state }: { state: HeadingState }): ReactElement => {
  const { tone, icon } = STATE_STYLES[state];
  return <Icon icon={icon} color={TONE_COLORS[tone].text} strokeWidth={2} />;
};

export const OutcomeHeading = ({
  state,
  scoreGain = 0,
}: {
  state: HeadingState;
  scoreGain?: number;
}): ReactElement => {
  const { t } = useTranslation();
  const { tone } = STATE_STYLES[state];

  return (
    <View style={styles.row}>
      <OutcomeIcon state={state} />
      <AppText variant="heading" color={TONE_COLORS[tone].text} style={styles.title}>
        {t(`quiz.outcome.${state}`)}
      </AppText>
      {scoreGain > 0 && (
        <Chip tone={tone} label={t('quiz.player.scoreGain', { count: scoreGain })} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
