import type {
  ChecklistItem,
  DraftAttribution,
  DraftContents,
  DraftPart,
  EditorTheme,
  QuestionDraft,
} from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { formatDate, formatRelativeTime } from '../../shared/text/dates';

export function getPartName(part: DraftPart): string {
  return i18n.t(part === 'sheet' ? 'editor.sheet.title' : `common.quizName.${part}`);
}

export function describePartSize(contents: DraftContents, part: DraftPart): string {
  return part === 'sheet'
    ? i18n.t('editor.sheet.referenceCount', { count: contents.sheet.bibliography.length })
    : i18n.t('editor.quiz.questionCount', { count: contents[part].questions.length });
}

export function describeTheme({ category, weekStart }: EditorTheme): string {
  return i18n.t('editor.theme.summary', {
    category: i18n.t(`common.category.${category}`),
    date: formatDate(weekStart),
  });
}

export function describeQuestion({ multiple, points }: QuestionDraft, index: number): string {
  return i18n.t('editor.question.summary', {
    number: index + 1,
    type: i18n.t(multiple ? 'editor.question.multiple' : 'editor.question.single'),
    count: points,
  });
}

/** "Dr Okafor, 20 min ago" */
export function describeAttribution({ displayName, timestamp }: DraftAttribution): string {
  return i18n.t('editor.attribution', {
    name: displayName ?? i18n.t('editor.unnamedTrainer'),
    time: formatRelativeTime(timestamp),
  });
}

/** "Practical Q4 has no correct option" */
export function describeChecklistItem(item: ChecklistItem): string {
  return i18n.t(`editor.problem.${item.problem}`, { subject: describeSubject(item) });
}

/** "This question has no correct option." and so on, one sentence per item. */
export function describeQuestionProblems(items: ChecklistItem[]): string {
  const sentences = items.map(({ problem }, index) => {
    const subject = i18n.t(
      index === 0 ? 'editor.checklist.thisQuestion' : 'editor.checklist.pronoun',
    );
    return `${i18n.t(`editor.problem.${problem}`, { subject })}.`;
  });
  return sentences.join(' ');
}

function describeSubject({ part, index }: ChecklistItem): string {
  if (index === null) {
    return getPartName(part);
  }
  const number = index + 1;
  return part === 'sheet'
    ? i18n.t('editor.reference.title', { number })
    : i18n.t('editor.checklist.question', { kind: i18n.t(`common.quizKind.${part}`), number });
}
