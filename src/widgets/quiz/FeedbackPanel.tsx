import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Feedback } from '../../shared/api/generated/api.schemas';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useDoubleTapGuard } from '../../shared/hooks/useDoubleTapGuard';
import { useEntryProgress } from '../../shared/hooks/useEntryProgress';
import { i18n } from '../../shared/i18n';
import { RADII } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Footer } from '../../shared/ui/Footer';
import { FeedbackExplanation } from './FeedbackExplanation';
import { OutcomeHeading } from './OutcomeHeading';

/** A longer explanation scrolls, so that the options stay in view. */
const MAX_EXPLANATION_HEIGHT_RATIO = 0.34;
const ENTRY_OFFSET = 80;

function buildAnnouncement(feedback: Feedback | undefined): string {
  if (!feedback) {
    return `${i18n.t('quiz.outcome.saved')}. ${i18n.t('quiz.player.savedMessage')}`;
  }
  if (feedback.answerChange) {
    const explanation = feedback.answerChange.currentAnswer?.explanation;
    return `${i18n.t('quiz.outcome.outdated')}. ${explanation ?? i18n.t('revisions.removedTitle')}`;
  }
  return `${i18n.t(`quiz.outcome.${feedback.outcome}`)}. ${feedback.explanation}`;
}

type FeedbackPanelProps = {
  stem: string;
  /** Undefined while the answer waits in the queue. */
  feedback: Feedback | undefined;
  scoreGain?: number;
  nextLabel: string;
  onNext: () => void;
};

export const FeedbackPanel = ({
  stem,
  feedback,
  scoreGain,
  nextLabel,
  onNext,
}: FeedbackPanelProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_EXPLANATION_HEIGHT_RATIO;
  const isGuarded = useDoubleTapGuard();
  const entryProgress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.value) * ENTRY_OFFSET }],
  }));
  useAnnouncement(buildAnnouncement(feedback));

  return (
    <Animated.View style={[styles.panel, entryStyle]}>
      <Footer followsKeyboard={false}>
        <ScrollView
          persistentScrollbar
          tabIndex={0}
          style={{ maxHeight }}
          contentContainerStyle={styles.content}
        >
          {feedback ? (
            <FeedbackExplanation stem={stem} feedback={feedback} scoreGain={scoreGain} />
          ) : (
            <>
              <OutcomeHeading state="saved" />
              <AppText variant="explanation">{t('quiz.player.savedMessage')}</AppText>
            </>
          )}
        </ScrollView>
        <Button label={nextLabel} isDisabled={isGuarded} onPress={onNext} />
      </Footer>
    </Animated.View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    panel: {
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
      boxShadow: `0 -6px 24px ${colors.shadow}`,
    },
    content: { gap: 8, padding: 4 },
  }),
);
