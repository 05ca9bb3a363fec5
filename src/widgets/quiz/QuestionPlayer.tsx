import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Feedback, QuestionPrompt } from '../../shared/api/generated/api.schemas';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { SPACING } from '../../shared/tokens/layout';
import { Button } from '../../shared/ui/Button';
import { Footer } from '../../shared/ui/Footer';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionView } from './QuestionView';

type QuestionPlayerProps = {
  /** Scrolls with the question, above its stem. */
  header?: ReactNode;
  question: QuestionPrompt;
  feedback: Feedback | undefined;
  /** A selection that is locked and queued, and will be graded later. */
  savedOptionIds?: string[];
  scoreGain?: number;
  isSubmitting: boolean;
  nextLabel: string;
  onValidate: (optionIds: string[]) => void;
  onNext: () => void;
};

/** One question from selection to feedback. Give it the question's id as its `key`. */
export const QuestionPlayer = ({
  header,
  question,
  feedback,
  savedOptionIds,
  isSubmitting,
  onValidate,
  ...panelProps
}: QuestionPlayerProps): ReactElement => {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const correctOptionRef = useRef<View>(null);
  const [selectedOptionIds, setSelectedOptionIds] = useState<string[]>([]);
  const finalOptionIds = feedback?.selectedOptionIds ?? savedOptionIds;
  useAnnouncement(question.stem);

  const scrollToCorrectOption = (): void => {
    if (contentRef.current) {
      correctOptionRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y, animated: false }),
      );
    }
  };

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
        // The feedback panel shrinks this view and could cover the correct option.
        onLayout={scrollToCorrectOption}
      >
        <View ref={contentRef}>
          {header}
          <QuestionView
            question={question}
            selectedOptionIds={finalOptionIds ?? selectedOptionIds}
            feedback={feedback}
            correctOptionRef={correctOptionRef}
            onChange={finalOptionIds || isSubmitting ? undefined : setSelectedOptionIds}
          />
        </View>
      </ScrollView>
      {finalOptionIds ? (
        <FeedbackPanel {...panelProps} stem={question.stem} feedback={feedback} />
      ) : (
        <Footer followsKeyboard={false}>
          <Button
            label={t('quiz.player.validate')}
            isDisabled={selectedOptionIds.length === 0}
            isLoading={isSubmitting}
            onPress={() => onValidate(selectedOptionIds)}
          />
        </Footer>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter, paddingTop: 0 },
});
