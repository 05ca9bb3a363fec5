import { useNavigation } from '@react-navigation/native';

import type {
  ChecklistItem,
  ChecklistProblem,
  DraftPart,
} from '../../shared/api/generated/api.schemas';
import type { SheetEditorTab } from '../../shared/navigation/editorRoutes';
import { findQuestionKey } from './checklist';
import type { ThemeEditor } from './useThemeEditor';

const SHEET_TABS: Partial<Record<ChecklistProblem, SheetEditorTab>> = {
  missing_body: 'text',
  not_approved: 'preview',
};

type EditorNavigation = {
  openPart: (part: DraftPart) => void;
  openPreview: (part: DraftPart) => void;
  /** Opens the screen on which the item's problem can be fixed. */
  openChecklistItem: (item: ChecklistItem) => void;
};

export function useEditorNavigation({ draft, contents }: ThemeEditor): EditorNavigation {
  const navigation = useNavigation();
  const themeId = draft.theme.id;
  const openSheet = (tab: SheetEditorTab): void =>
    navigation.navigate('SheetEditor', { themeId, tab });

  return {
    openPart: (part) =>
      part === 'sheet'
        ? openSheet('text')
        : navigation.navigate('QuizEditor', { themeId, kind: part }),
    openPreview: (part) =>
      part === 'sheet'
        ? openSheet('preview')
        : navigation.navigate('QuizPreview', { content: contents[part] }),
    openChecklistItem: (item) => {
      const questionKey = findQuestionKey(draft, item);
      if (item.part === 'sheet') {
        openSheet(SHEET_TABS[item.problem] ?? 'bibliography');
      } else if (questionKey === undefined) {
        navigation.navigate('QuizEditor', { themeId, kind: item.part });
      } else {
        navigation.navigate('QuestionEditor', { themeId, kind: item.part, questionKey });
      }
    },
  };
}
