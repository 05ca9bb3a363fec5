import { EditConflictScreen } from '../../screens/editor/EditConflictScreen';
import { EditorThemesScreen } from '../../screens/editor/EditorThemesScreen';
import { NewThemeScreen } from '../../screens/editor/NewThemeScreen';
import { QuestionEditorScreen } from '../../screens/editor/QuestionEditorScreen';
import { QuestionImportScreen } from '../../screens/editor/QuestionImportScreen';
import { QuizEditorScreen } from '../../screens/editor/QuizEditorScreen';
import { QuizPreviewScreen } from '../../screens/editor/QuizPreviewScreen';
import { SheetEditorScreen } from '../../screens/editor/SheetEditorScreen';
import { ThemeDetailsScreen } from '../../screens/editor/ThemeDetailsScreen';
import { ThemeEditorScreen } from '../../screens/editor/ThemeEditorScreen';
import { MODAL_OPTIONS, Stack } from './stack';

export const editorScreens = (
  <Stack.Group>
    <Stack.Screen name="EditorThemes" component={EditorThemesScreen} />
    <Stack.Screen name="NewTheme" component={NewThemeScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ThemeDetails" component={ThemeDetailsScreen} />
    <Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
    <Stack.Screen name="QuizEditor" component={QuizEditorScreen} />
    <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
    <Stack.Screen name="QuestionImport" component={QuestionImportScreen} />
    <Stack.Screen name="QuizPreview" component={QuizPreviewScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="SheetEditor" component={SheetEditorScreen} />
    <Stack.Screen name="EditConflict" component={EditConflictScreen} />
  </Stack.Group>
);
