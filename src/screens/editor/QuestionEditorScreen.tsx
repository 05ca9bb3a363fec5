import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isQuestionBlank, patchQuestion } from '../../features/editor/quizEditing';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Footer } from '../../shared/ui/Footer';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { EditorLayout } from '../../widgets/editor/EditorLayout';
import { QuestionFields } from '../../widgets/editor/QuestionFields';
import { QuestionProblems } from '../../widgets/editor/QuestionProblems';
import { SaveNotices } from '../../widgets/editor/SaveNotices';

export const QuestionEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'QuestionEditor'>): ReactElement => {
  const { t } = useTranslation();
  const { themeId, kind, questionKey } = route.params;

  const renderQuestion = ({ draft, contents, updateContent }: ThemeEditor): ReactElement => {
    const { questions } = contents[kind];
    const question = questions.find((candidate) => candidate.questionKey === questionKey);
    if (!question) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('editor.question.missingTitle')}
          message={t('editor.question.missingMessage')}
        />
      );
    }
    return (
      <>
        <QuestionFields
          question={question}
          index={questions.indexOf(question)}
          limits={draft.limits}
          onChange={(changes) =>
            updateContent(kind, (quiz) => patchQuestion(quiz, questionKey, changes))
          }
        />
        {!isQuestionBlank(question) && <QuestionProblems draft={draft} question={question} />}
      </>
    );
  };

  return (
    <EditorLayout themeId={themeId} title={t('editor.question.title')}>
      {(editor) => (
        <>
          <ScrollContent isPanel>
            <SaveNotices edits={editor.edits} />
            {renderQuestion(editor)}
          </ScrollContent>
          <Footer isUnderPanel>
            <Button label={t('editor.done')} onPress={navigation.goBack} />
          </Footer>
        </>
      )}
    </EditorLayout>
  );
};
