import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { buildThread } from '../../../test/discussionFixtures';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { NewThreadScreen } from './NewThreadScreen';

const listRequests = () => apiMock.history.post.map(({ data }) => JSON.parse(data));

async function renderFilledForm({ kind = 'question', title = 'Renal dosing' } = {}) {
  const context = await renderScreen(NewThreadScreen, {
    params: { themeId: 'theme-1', themeTitle: 'Statins', kind },
  });
  await userEvent.paste(screen.getByLabelText('Title'), title);
  await userEvent.paste(screen.getByLabelText('Details'), 'Which estimate?');
  return context;
}

it('discards the draft and opens the thread once it is posted', async () => {
  apiMock.onPost('/threads').reply(200, buildThread());
  const { navigationActions, store } = await renderFilledForm();

  await pressButton('Post');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: { name: 'Thread' } }]),
  );
  expect(store.getState().drafts).toEqual({});
});

it('refuses a title of four characters', async () => {
  await renderFilledForm({ title: '💊💊💊💊' });

  await pressButton('Post');

  expect(await screen.findByText('Use at least 5 characters.')).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

it('sends a case only after the author confirms that it identifies no patient', async () => {
  apiMock.onPost('/threads').reply(200, buildThread());
  await renderFilledForm({ kind: 'case' });
  await pressButton('Post');
  expect(listRequests()).toEqual([]);

  await pressButton('I confirm');

  await waitFor(() =>
    expect(listRequests()).toMatchObject([{ kind: 'case', identifiesNoPatient: true }]),
  );
});

it('says when to try again after the hourly limit', async () => {
  apiMock.onPost('/threads').reply(429, buildErrorBody('rate_limited', { retryAfterSeconds: 700 }));
  await renderFilledForm();

  await pressButton('Post');

  expect(await screen.findByText(/Try again in 12 minutes/)).toBeOnTheScreen();
});

it('retries edited text under the same id', async () => {
  apiMock.onPost('/threads').networkError();
  await renderFilledForm();
  await pressButton('Post');
  await screen.findByText(/Check your connection/);

  await userEvent.paste(screen.getByLabelText('Details'), 'Which renal estimate?');
  await pressButton('Post');

  await screen.findByText(/Check your connection/);
  const [firstRequest, retry] = listRequests();
  expect(retry).toEqual({ ...firstRequest, body: 'Which renal estimate?' });
});

it('uses a new id for text typed after the body was cleared', async () => {
  apiMock.onPost('/threads').networkError();
  await renderFilledForm();
  await pressButton('Post');
  await screen.findByText(/Check your connection/);

  await userEvent.clear(screen.getByLabelText('Details'));
  await userEvent.paste(screen.getByLabelText('Details'), 'Another subject');
  await pressButton('Post');

  await screen.findByText(/Check your connection/);
  const [firstRequest, secondRequest] = listRequests();
  expect(secondRequest.id).not.toBe(firstRequest.id);
});

it('discards the draft after a confirmation', async () => {
  const { store } = await renderFilledForm();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(store.getState().drafts).toEqual({});
});
