import type {
  AnswerPreview,
  AnswerPreviewRequest,
  CalendarWeek,
  DiscardChangesRequest,
  DraftPart,
  EditorThemePage,
  ListEditorThemesParams,
  ListWeeksParams,
  PublishThemeRequest,
  QuestionImport,
  QuestionImportRequest,
  QuizKind,
  SaveQuizDraftRequest,
  SaveSheetDraftRequest,
  SetApprovalRequest,
  SheetPreview,
  SheetPreviewRequest,
  ThemeDetails,
  ThemeDraft,
  UpdateThemeRequest,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Grade the last of `selections` against a draft quiz.
 */
export const previewAnswer = (
  answerPreviewRequest: AnswerPreviewRequest,
  options?: SecondParameter<typeof sendRequest<AnswerPreview>>,
) => {
  return sendRequest<AnswerPreview>(
    {
      url: `/staff/previews/answer`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: answerPreviewRequest,
    },
    options,
  );
};
/**
 * @summary Render a draft sheet's Markdown.
 */
export const previewSheet = (
  sheetPreviewRequest: SheetPreviewRequest,
  options?: SecondParameter<typeof sendRequest<SheetPreview>>,
) => {
  return sendRequest<SheetPreview>(
    {
      url: `/staff/previews/sheet`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: sheetPreviewRequest,
    },
    options,
  );
};
/**
 * @summary Parse questions in the extended Aiken format. Nothing is stored.
 */
export const parseQuestionImport = (
  questionImportRequest: QuestionImportRequest,
  options?: SecondParameter<typeof sendRequest<QuestionImport>>,
) => {
  return sendRequest<QuestionImport>(
    {
      url: `/staff/question-imports`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: questionImportRequest,
    },
    options,
  );
};
/**
 * @summary List all themes, latest week first.
 */
export const listEditorThemes = (
  params?: ListEditorThemesParams,
  options?: SecondParameter<typeof sendRequest<EditorThemePage>>,
) => {
  return sendRequest<EditorThemePage>({ url: `/staff/themes`, method: 'GET', params }, options);
};
/**
 * @summary Create an empty theme in a free week. A repeated request returns the draft that it created.
 */
export const createTheme = (
  themeDetails: ThemeDetails,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>(
    {
      url: `/staff/themes`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: themeDetails,
    },
    options,
  );
};
/**
 * @summary Get a theme's editable content and its publishing checklist.
 */
export const getThemeDraft = (
  id: string,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>({ url: `/staff/themes/${id}`, method: 'GET' }, options);
};
/**
 * @summary Change a theme's title, category or week, with immediate effect.
 */
export const updateTheme = (
  id: string,
  updateThemeRequest: UpdateThemeRequest,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>(
    {
      url: `/staff/themes/${id}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: updateThemeRequest,
    },
    options,
  );
};
/**
 * @summary Delete a theme that has never been published.
 */
export const deleteTheme = (id: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/staff/themes/${id}`, method: 'DELETE' }, options);
};
/**
 * @summary Set or clear the approval of a complete, unpublished quiz or sheet.
 */
export const setApproval = (
  id: string,
  part: DraftPart,
  setApprovalRequest: SetApprovalRequest,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>(
    {
      url: `/staff/themes/${id}/approvals/${part}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: setApprovalRequest,
    },
    options,
  );
};
/**
 * @summary Discard a theme's unpublished changes.
 */
export const discardChanges = (
  id: string,
  discardChangesRequest: DiscardChangesRequest,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>(
    {
      url: `/staff/themes/${id}/discard`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: discardChangesRequest,
    },
    options,
  );
};
/**
 * @summary Publish the parts that have unpublished content, and end a withdrawal.
 */
export const publishTheme = (
  id: string,
  publishThemeRequest: PublishThemeRequest,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>(
    {
      url: `/staff/themes/${id}/publish`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: publishThemeRequest,
    },
    options,
  );
};
/**
 * @summary Save a quiz's draft, which may be incomplete. A change clears its approval.
 */
export const saveQuizDraft = (
  id: string,
  kind: QuizKind,
  saveQuizDraftRequest: SaveQuizDraftRequest,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>(
    {
      url: `/staff/themes/${id}/quizzes/${kind}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: saveQuizDraftRequest,
    },
    options,
  );
};
/**
 * @summary Save the sheet's draft, which may be incomplete. A change clears its approval.
 */
export const saveSheetDraft = (
  id: string,
  saveSheetDraftRequest: SaveSheetDraftRequest,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>(
    {
      url: `/staff/themes/${id}/sheet`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: saveSheetDraftRequest,
    },
    options,
  );
};
/**
 * @summary Hide a theme from learners until it is published again. Its open attempts can never resume.
 */
export const withdrawTheme = (
  id: string,
  options?: SecondParameter<typeof sendRequest<ThemeDraft>>,
) => {
  return sendRequest<ThemeDraft>({ url: `/staff/themes/${id}/withdraw`, method: 'POST' }, options);
};
/**
 * @summary List the weeks that start in one month.
 */
export const listWeeks = (
  params: ListWeeksParams,
  options?: SecondParameter<typeof sendRequest<CalendarWeek[]>>,
) => {
  return sendRequest<CalendarWeek[]>({ url: `/staff/weeks`, method: 'GET', params }, options);
};
/**
 * @summary Get the week after the current one.
 */
export const getNextWeek = (options?: SecondParameter<typeof sendRequest<CalendarWeek>>) => {
  return sendRequest<CalendarWeek>({ url: `/staff/weeks/next`, method: 'GET' }, options);
};
export type PreviewAnswerResult = NonNullable<Awaited<ReturnType<typeof previewAnswer>>>;
export type PreviewSheetResult = NonNullable<Awaited<ReturnType<typeof previewSheet>>>;
export type ParseQuestionImportResult = NonNullable<
  Awaited<ReturnType<typeof parseQuestionImport>>
>;
export type ListEditorThemesResult = NonNullable<Awaited<ReturnType<typeof listEditorThemes>>>;
export type CreateThemeResult = NonNullable<Awaited<ReturnType<typeof createTheme>>>;
export type GetThemeDraftResult = NonNullable<Awaited<ReturnType<typeof getThemeDraft>>>;
export type UpdateThemeResult = NonNullable<Awaited<ReturnType<typeof updateTheme>>>;
export type DeleteThemeResult = NonNullable<Awaited<ReturnType<typeof deleteTheme>>>;
export type SetApprovalResult = NonNullable<Awaited<ReturnType<typeof setApproval>>>;
export type DiscardChangesResult = NonNullable<Awaited<ReturnType<typeof discardChanges>>>;
export type PublishThemeResult = NonNullable<Awaited<ReturnType<typeof publishTheme>>>;
export type SaveQuizDraftResult = NonNullable<Awaited<ReturnType<typeof saveQuizDraft>>>;
export type SaveSheetDraftResult = NonNullable<Awaited<ReturnType<typeof saveSheetDraft>>>;
export type WithdrawThemeResult = NonNullable<Awaited<ReturnType<typeof withdrawTheme>>>;
export type ListWeeksResult = NonNullable<Awaited<ReturnType<typeof listWeeks>>>;
export type GetNextWeekResult = NonNullable<Awaited<ReturnType<typeof getNextWeek>>>;
