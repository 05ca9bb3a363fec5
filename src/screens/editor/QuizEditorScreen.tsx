import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eye from 'lucide-react-native/icons/eye';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describePartSize, getPartName } from '../../features/editor/editorText';
import { appendQuestions, createQuestion } from '../../features/editor/quizEditing';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { QuizKind } from '../../shared/api/generated/api.schemas';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Footer } from '../../shared/ui/Footer';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { ApprovalRow } from '../../widgets/editor/ApprovalRow';
import { EditorLayout } from '../../widgets/editor/EditorLayout';
import { QuestionCard } from '../../widgets/editor/QuestionCard';
import { SaveNotices } from '../../widgets/editor/SaveNotices';

export const QuizEditorScreen = ({ route }: ScreenProps<'QuizEditor'>): ReactElement => {
  const { themeId, kind } = route.params;
  return (
    <EditorLayout themeId={themeId} title={getPartName(kind)}>
      {(editor) => <QuestionList editor={editor} kind={kind} />}
    </EditorLayout>
  );
};

const QuestionList = ({ editor, kind }: { editor: ThemeEditor; kind: QuizKind }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { theme, limits } = editor.draft;
  const { questions } = editor.contents[kind];
  const quizParams = { themeId: theme.id, kind };
  const isFull = questions.length >= limits.maxQuestionCount;

  const addQuestion = (): void => {
    // A second tap during the transition would add a second blank question.
    if (!navigation.isFocused()) {
      return;
    }
    const question = createQuestion();
    editor.updateContent(kind, (quiz) => appendQuestions(quiz, [question]));
    navigation.navigate('QuestionEditor', { ...quizParams, questionKey: question.questionKey });
  };

  return (
    <>
      <ScrollContent refetch={editor.refetchDraft}>
        <SaveNotices edits={editor.edits} />
        {questions.length === 0 ? (
          <EmptyState
            icon={ListPlus}
            hue="indigo"
            title={t('editor.quiz.emptyTitle')}
            message={t('editor.quiz.emptyMessage')}
          />
        ) : (
          <>
            <RowGroup>
              <ApprovalRow editor={editor} part={kind} />
              <ListRow
                icon={Eye}
                title={t('editor.preview.asLearner')}
                onPress={() => navigation.navigate('QuizPreview', { content: { questions } })}
              />
            </RowGroup>
            <SectionLabel>{describePartSize(editor.contents, kind)}</SectionLabel>
          </>
        )}
        {questions.map((question, index) => (
          <QuestionCard
            key={question.questionKey}
            editor={editor}
            kind={kind}
            question={question}
            index={index}
          />
        ))}
        {isFull && <Notice message={t('editor.quiz.full', { limit: limits.maxQuestionCount })} />}
      </ScrollContent>
      <Footer>
        <EqualColumns>
          <Button
            variant="tinted"
            icon={ClipboardPaste}
            label={t('editor.quiz.paste')}
            isDisabled={isFull}
            onPress={() => navigation.navigate('QuestionImport', quizParams)}
          />
          <Button label={t('editor.quiz.add')} isDisabled={isFull} onPress={addQuestion} />
        </EqualColumns>
      </Footer>
    </>
  );
};
