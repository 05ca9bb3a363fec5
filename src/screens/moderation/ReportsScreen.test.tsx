import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody, buildPage } from '../../../test/apiMock';
import { buildMember, buildReportedPost } from '../../../test/discussionFixtures';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { ReportsScreen } from './ReportsScreen';

const SUSPENSION_PATH = `/staff/suspensions/${buildMember().id}`;

/** The list is empty when it is fetched again. */
async function renderReport(overrides) {
  apiMock.onGet('/staff/reports').replyOnce(200, buildPage([buildReportedPost(overrides)]));
  apiMock.onGet('/staff/reports').replyOnce(200, buildPage([]));
  await renderScreen(ReportsScreen);
  await screen.findByText('Double the dose.');
}

it('shows the reasons and the thread of a reported reply', async () => {
  await renderReport();

  expect(screen.getByText('Unsafe advice · 2')).toBeOnTheScreen();
  expect(screen.getByText('Reply to “Renal dosing”')).toBeOnTheScreen();
});

it('shows a later edit beside the reported text', async () => {
  await renderReport({ editedText: { title: null, body: 'Skip the dose.' } });

  expect(screen.getByText('Skip the dose.')).toBeOnTheScreen();
});

it('removes a dismissed report from the open list', async () => {
  apiMock.onPut('/staff/reports/reply-1', { state: 'dismissed' }).reply(204);
  await renderReport();

  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(screen.getByText('Report dismissed')).toBeOnTheScreen();
});

it('refreshes the list when another trainer has decided first', async () => {
  apiMock.onPut('/staff/reports/reply-1').reply(409, buildErrorBody('state_conflict'));
  await renderReport();

  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(screen.getByText(/changed in the meantime/)).toBeOnTheScreen();
});

describe('the report that replaces a decided one', () => {
  beforeEach(async () => {
    const nextPost = buildReportedPost({
      id: 'reply-2',
      reportedTexts: [{ title: null, body: 'Skip the dose.' }],
      isAuthorSuspended: true,
    });
    apiMock.onGet('/staff/reports').replyOnce(200, buildPage([buildReportedPost(), nextPost]));
    apiMock.onGet('/staff/reports').reply(200, buildPage([nextPost]));
    apiMock.onPut().reply(204);
    await renderScreen(ReportsScreen);
    const [firstHideButton] = await screen.findAllByRole('button', { name: 'Hide' });
    fireEvent.press(firstHideButton);
    await waitFor(() => expect(screen.queryByText('Double the dose.')).toBeNull());
  });

  it.each(['Hide', 'Dismiss', 'Restore posting'])('ignores a second tap on %s', async (name) => {
    await pressButton(name);

    expect([...apiMock.history.put, ...apiMock.history.delete]).toMatchObject([
      { url: '/staff/reports/reply-1' },
    ]);
  });

  it('accepts a decision after the double-tap window', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await pressButton('Hide');

    expect(apiMock.history.put.at(-1).url).toBe('/staff/reports/reply-2');
  });
});

it('suspends the author after a confirmation', async () => {
  apiMock.onPut(SUSPENSION_PATH).reply(204);
  await renderReport();
  await pressButton('Suspend posting');

  await pressButton('Suspend');

  await screen.findByText('Nothing to review');
  expect(apiMock.history.put).toMatchObject([{ url: SUSPENSION_PATH }]);
});

it('restores the posting of a suspended author', async () => {
  apiMock.onDelete(SUSPENSION_PATH).reply(204);
  await renderReport({ isAuthorSuspended: true });

  await pressButton('Restore posting');

  await screen.findByText('Nothing to review');
  expect(apiMock.history.delete).toMatchObject([{ url: SUSPENSION_PATH }]);
});

it('offers no suspension for a former member', async () => {
  await renderReport({ author: null });

  expect(screen.queryByRole('button', { name: 'Suspend posting' })).toBeNull();
});
