import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildThemeDraft, THEME_ID } from '../../../test/editorFixtures';
import { createTestContext } from '../../../test/testContext';
import { patchEdit, readEdit, writeEdit } from './localEdits';
import { saveLocalEdits } from './saveLocalEdits';

const TARGET = { themeId: THEME_ID, part: 'sheet' };
const SAVED_DRAFT = buildThemeDraft({ state: { digest: 'digest-2' } });

let store;
let queryClient;

const typeText = (bodyMarkdown) => patchEdit(store, TARGET, { content: { bodyMarkdown } });

const listSaves = () =>
  apiMock.history.put
    .map(({ data }) => JSON.parse(data))
    .map(({ baseDigest, content }) => [baseDigest, content.bodyMarkdown]);

beforeEach(async () => {
  ({ store, queryClient } = await createTestContext());
  writeEdit(store, { ...TARGET, baseDigest: 'digest-1', content: { bodyMarkdown: 'First' } });
});

it('deletes an edit once the server has it', async () => {
  apiMock.onPut().reply(200, SAVED_DRAFT);

  await saveLocalEdits(store, queryClient);

  expect(readEdit(store, TARGET)).toBeUndefined();
});

it('bases text typed during a save on that save', async () => {
  apiMock.onPut().reply(200, SAVED_DRAFT);

  const save = saveLocalEdits(store, queryClient);
  typeText('Second');
  await save;

  expect(readEdit(store, TARGET)).toEqual({
    ...TARGET,
    baseDigest: 'digest-2',
    content: { bodyMarkdown: 'Second' },
  });
});

it('repeats an unanswered request before sending newer text', async () => {
  apiMock.onPut().timeoutOnce().onPut().reply(200, SAVED_DRAFT);
  await saveLocalEdits(store, queryClient);
  typeText('Second');

  await saveLocalEdits(store, queryClient);
  await saveLocalEdits(store, queryClient);

  expect(listSaves()).toEqual([
    ['digest-1', 'First'],
    ['digest-1', 'First'],
    ['digest-2', 'Second'],
  ]);
});

it('sends text that was corrected while the server refused its predecessor', async () => {
  apiMock.onPut().reply(422, buildErrorBody('validation_failed'));
  const save = saveLocalEdits(store, queryClient);
  typeText('Corrected');
  await save;

  await saveLocalEdits(store, queryClient);

  expect(listSaves().at(-1)).toEqual(['digest-1', 'Corrected']);
});

it.each([
  [409, 'edit_conflict', 'conflict'],
  [422, 'validation_failed', 'invalid'],
  [404, 'not_found', 'deleted'],
])('keeps the text and stops sending after %i %s', async (status, code, failure) => {
  apiMock.onPut().reply(status, buildErrorBody(code));

  await saveLocalEdits(store, queryClient);
  await saveLocalEdits(store, queryClient);

  expect(readEdit(store, TARGET)).toMatchObject({ failure, content: { bodyMarkdown: 'First' } });
  expect(listSaves()).toHaveLength(1);
});
