import { act, screen, waitFor } from '@testing-library/react-native';

import { useEditorAutosave } from '../src/features/editor/useEditorAutosave';
import { apiMock } from './apiMock';
import { buildThemeDraft, DRAFT_PATH, THEME_ID } from './editorFixtures';
import { renderScreen } from './renderScreen';

const AUTOSAVE_TIMEOUT_MS = 3000;

/** Renders an editor screen on a loaded draft, with the autosave that the app runs behind it. */
export async function renderEditor(Component, { draft = buildThemeDraft(), params } = {}) {
  const AutosavedScreen = (props) => {
    useEditorAutosave();
    return <Component {...props} />;
  };
  apiMock.onGet(DRAFT_PATH).reply(200, draft);
  const context = await renderScreen(AutosavedScreen, { params: { themeId: THEME_ID, ...params } });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return context;
}

export const runAutosave = () => act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_TIMEOUT_MS));

export const listRequestBodies = (method) =>
  apiMock.history[method].map(({ data }) => JSON.parse(data));
