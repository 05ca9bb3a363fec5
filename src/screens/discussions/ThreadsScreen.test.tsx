import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildPage } from '../../../test/apiMock';
import { buildThread } from '../../../test/discussionFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ThreadsScreen } from './ThreadsScreen';

function renderThreads(threads, account) {
  apiMock
    .onGet('/threads')
    .reply(({ params }) => [
      200,
      buildPage(threads.filter(({ kind }) => !params.kind || kind === params.kind)),
    ]);
  return renderScreen(ThreadsScreen, {
    params: { themeId: 'theme-1', themeTitle: 'Statins' },
    account,
  });
}

it('shows only cases under Cases', async () => {
  await renderThreads([
    buildThread(),
    buildThread({ id: 'thread-2', kind: 'case', title: 'Muscle pain' }),
  ]);

  await userEvent.press(screen.getByRole('tab', { name: 'Cases' }));

  expect(await screen.findByText('Muscle pain')).toBeOnTheScreen();
  expect(screen.queryByText('Renal dosing')).toBeNull();
});

it('attributes the thread of a deleted account to a former member', async () => {
  await renderThreads([buildThread({ author: null })]);

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

it('does not attribute a hidden thread to a former member', async () => {
  await renderThreads([buildThread({ hidden: true, title: null, body: null, author: null })]);

  expect(await screen.findByText('Removed by moderator')).toBeOnTheScreen();
  expect(screen.queryByText('Former member')).toBeNull();
});

it('starts a case from the empty list of cases', async () => {
  const { navigationActions } = await renderThreads([]);
  await userEvent.press(screen.getByRole('tab', { name: 'Cases' }));
  await screen.findByText('No cases yet');

  await userEvent.press(screen.getByRole('button', { name: 'New post' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'NewThread', params: { kind: 'case' } } },
  ]);
});

it('leads a lapsed subscriber from New post to the Paywall', async () => {
  const { navigationActions } = await renderThreads([buildThread()], { access: 'lapsed' });
  await screen.findByText('Renal dosing');

  await userEvent.press(screen.getByRole('button', { name: 'New post' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
});

it('leads an account that never subscribed to the Paywall without a request', async () => {
  const { navigationActions } = await renderThreads([], { access: 'unsubscribed' });

  await userEvent.press(screen.getByRole('button', { name: 'See plans' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
  expect(apiMock.history.get).toEqual([]);
});
