import type { DraftPart, QuizDraft, QuizKind } from '../api/generated/api.schemas';

export type SheetEditorTab = 'text' | 'bibliography' | 'preview';

export type EditorRoutes = {
  EditorThemes: undefined;
  NewTheme: { weekStart?: string };
  ThemeDetails: { themeId: string };
  ThemeEditor: { themeId: string };
  QuizEditor: { themeId: string; kind: QuizKind };
  QuestionEditor: { themeId: string; kind: QuizKind; questionKey: string };
  QuestionImport: { themeId: string; kind: QuizKind };
  QuizPreview: { content: QuizDraft };
  SheetEditor: { themeId: string; tab: SheetEditorTab };
  EditConflict: { themeId: string; part: DraftPart };
};
