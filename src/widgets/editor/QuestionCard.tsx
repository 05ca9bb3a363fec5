import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeQuestion } from '../../features/editor/editorText';
import { isQuestionBlank, moveQuestion, removeQuestion } from '../../features/editor/quizEditing';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { QuestionDraft, QuizKind } from '../../shared/api/generated/api.schemas';
import { SIZES, SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { Touchable } from '../../shared/ui/Touchable';
import { QuestionProblems } from './QuestionProblems';
import { RemoveButton } from './RemoveButton';

type QuestionCardProps = {
  editor: ThemeEditor;
  kind: QuizKind;
  question: QuestionDraft;
  index: number;
};

/** A question in the quiz editor's list, with its problems and the buttons that move or delete it. */
export const QuestionCard = ({
  editor: { draft, contents, updateContent },
  kind,
  question,
  index,
}: QuestionCardProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questionKey, stem } = question;
  const number = index + 1;
  const moveToIndex = (toIndex: number): void =>
    updateContent(kind, (quiz) => moveQuestion(quiz, index, toIndex));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {describeQuestion(question, index)}
        </AppText>
        <IconButton
          icon={ArrowUp}
          label={t('editor.quiz.moveUp', { number })}
          color="textSecondary"
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('editor.quiz.moveDown', { number })}
          color="textSecondary"
          isDisabled={number === contents[kind].questions.length}
          onPress={() => moveToIndex(index + 1)}
        />
        <RemoveButton
          label={t('editor.quiz.delete', { number })}
          isBlank={isQuestionBlank(question)}
          onRemove={() => updateContent(kind, (quiz) => removeQuestion(quiz, questionKey))}
        />
      </View>
      <Touchable
        aria-label={t('editor.quiz.edit', { number, stem })}
        onPress={() =>
          navigation.navigate('QuestionEditor', { themeId: draft.theme.id, kind, questionKey })
        }
        style={styles.stem}
      >
        <AppText
          variant="bodyMedium"
          color={stem === '' ? 'textSecondary' : 'textPrimary'}
          style={styles.text}
        >
          {stem || t('editor.question.untitled')}
        </AppText>
        <Icon icon={ChevronRight} color="iconMuted" />
      </Touchable>
      <QuestionProblems draft={draft} question={question} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6, paddingBottom: 12 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10, paddingLeft: 4 },
  stem: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: 4,
    paddingBottom: 8,
  },
  text: { flex: 1 },
});
