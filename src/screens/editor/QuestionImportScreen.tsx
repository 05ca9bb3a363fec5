import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDraft } from '../../features/drafts/useDraft';
import { useQuestionImportMutation } from '../../features/editor/editorMutations';
import { appendQuestions } from '../../features/editor/quizEditing';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { QuizKind } from '../../shared/api/generated/api.schemas';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { Footer } from '../../shared/ui/Footer';
import { Notice } from '../../shared/ui/Notice';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { ClinicalTextField } from '../../widgets/editor/ClinicalTextField';
import { EditorLayout } from '../../widgets/editor/EditorLayout';
import { ImportReview } from '../../widgets/editor/ImportReview';

export const QuestionImportScreen = ({
  navigation,
  route,
}: ScreenProps<'QuestionImport'>): ReactElement => {
  const { t } = useTranslation();
  const { themeId, kind } = route.params;
  return (
    <EditorLayout themeId={themeId} title={t('editor.import.title')} hasSaveStatus={false}>
      {(editor) => <ImportSteps editor={editor} kind={kind} onAdded={navigation.goBack} />}
    </EditorLayout>
  );
};

type ImportStepsProps = { editor: ThemeEditor; kind: QuizKind; onAdded: () => void };

const ImportSteps = ({ editor, kind, onAdded }: ImportStepsProps): ReactElement => {
  const { t } = useTranslation();
  const { theme, limits } = editor.draft;
  const [text, setText] = useDraft(`editor.import.${theme.id}.${kind}`);
  const importMutation = useQuestionImportMutation();
  const { questions = [], error: importError } = importMutation.data ?? {};

  const checkText = (): void => {
    Keyboard.dismiss();
    importMutation.mutate(text);
  };

  const addQuestions = (): void => {
    editor.updateContent(kind, (quiz) => appendQuestions(quiz, questions));
    importMutation.reset();
    setText('');
    onAdded();
  };

  if (questions.length > 0) {
    return (
      <ImportReview
        questions={questions}
        existingCount={editor.contents[kind].questions.length}
        maxQuestionCount={limits.maxQuestionCount}
        onEdit={importMutation.reset}
        onAdd={addQuestions}
      />
    );
  }
  return (
    <>
      <ScrollContent isPanel keyboardDismissMode="on-drag">
        <ClinicalTextField
          label={t('editor.import.label')}
          placeholder={t('editor.import.example')}
          hint={t('editor.import.hint')}
          minLineCount={10}
          readOnly={importMutation.isPending}
          value={text}
          onChangeText={setText}
        />
      </ScrollContent>
      {/* Above the keyboard, an error notice would cover the line being corrected. */}
      <Footer isUnderPanel followsKeyboard={!importError}>
        {importError && (
          <Notice
            tone="danger"
            title={t('editor.import.errorTitle', {
              number: importError.lineNumber,
              text: importError.lineExcerpt,
            })}
            message={t('editor.import.errorMessage', {
              cause: t(`editor.import.cause.${importError.cause}`, { maxPoints: limits.maxPoints }),
            })}
          />
        )}
        <ErrorNotice error={importMutation.error} />
        <Button
          label={t('editor.import.check')}
          isDisabled={text.trim() === ''}
          isLoading={importMutation.isPending}
          onPress={checkText}
        />
      </Footer>
    </>
  );
};
