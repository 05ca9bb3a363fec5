import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuizPreview } from '../../features/editor/useQuizPreview';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { TextButton } from '../../shared/ui/TextButton';
import { PlayerHeader } from '../../widgets/quiz/PlayerHeader';
import { QuestionPlayer } from '../../widgets/quiz/QuestionPlayer';

export const QuizPreviewScreen = ({
  navigation,
  route,
}: ScreenProps<'QuizPreview'>): ReactElement => {
  const { t } = useTranslation();
  const {
    question,
    questionIndex,
    answers,
    runningScore,
    isGrading,
    gradeSelection,
    showNextQuestion,
  } = useQuizPreview(route.params.content);
  const answer = answers[questionIndex];

  if (!question) {
    const isEmpty = answers.length === 0;
    return (
      <Screen>
        <NavigationBar title={t('editor.preview.title')} dismissKind="close" />
        <ScrollContent>
          <EmptyState
            icon={Eye}
            title={
              isEmpty
                ? t('editor.quiz.emptyTitle')
                : t('editor.preview.resultTitle', { score: runningScore })
            }
            message={t(isEmpty ? 'editor.preview.emptyMessage' : 'editor.preview.resultMessage')}
            action={{ label: t('editor.preview.close'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <PlayerHeader
        answerStates={answers.map((entry) => entry?.feedback.outcome)}
        questionIndex={questionIndex}
        runningScore={runningScore}
        action={
          !answer && (
            <TextButton
              label={t('editor.preview.skip')}
              isDisabled={isGrading}
              onPress={showNextQuestion}
            />
          )
        }
      />
      <QuestionPlayer
        key={question.id}
        question={question}
        feedback={answer?.feedback}
        scoreGain={answer?.scoreGain}
        isSubmitting={isGrading}
        nextLabel={t(
          questionIndex < answers.length - 1 ? 'quiz.player.next' : 'quiz.player.seeResult',
        )}
        onValidate={gradeSelection}
        onNext={showNextQuestion}
      />
    </Screen>
  );
};
