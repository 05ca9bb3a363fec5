import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody, buildPage } from '../../../test/apiMock';
import { buildMember, buildReply, buildThread } from '../../../test/discussionFixtures';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { ThreadScreen } from './ThreadScreen';

const THREAD_PATH = '/threads/thread-1';
const REPLIES_PATH = `${THREAD_PATH}/replies`;
const TRAINER = buildMember({ displayName: null, profession: null, isTrainer: true });
const HIDDEN_FIELDS = { hidden: true, title: null, body: null, author: null };

const getReplyInput = () => screen.getByLabelText('Write a reply');
const buildSentReply = ({ data }) => buildReply({ ...JSON.parse(data), isOwn: true });

/** The server lists the current contents of `replies`. */
async function renderThread({ thread, replies = [], account } = {}) {
  apiMock.onGet(THREAD_PATH).reply(200, buildThread({ replyCount: replies.length, ...thread }));
  apiMock.onGet(REPLIES_PATH).reply(() => [200, buildPage(replies)]);
  const context = await renderScreen(ThreadScreen, { params: { threadId: 'thread-1' }, account });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return context;
}

async function sendReply(body) {
  await userEvent.paste(getReplyInput(), body);
  await pressButton('Send');
}

/** Sends `body`, and replaces the text with `laterBody` before the response arrives. */
async function changeTextWhileSending(body, laterBody) {
  let sendResponse;
  apiMock.onPost(REPLIES_PATH).reply(
    (request) =>
      new Promise((resolve) => {
        sendResponse = () => resolve([200, buildSentReply(request)]);
      }),
  );
  await sendReply(body);
  await userEvent.paste(getReplyInput(), laterBody);
  sendResponse();
  await screen.findByRole('button', { name: 'Send' });
}

/** The dialog renders after the menu, which has a button of the same name. */
const confirmDialog = (name) => userEvent.press(screen.getAllByRole('button', { name }).at(-1));

describe('reading', () => {
  it('shows the profession, the date and the edited mark', async () => {
    await renderThread({ thread: { editedAt: '2020-01-07T12:00:00Z' } });

    expect(screen.getByText('Nurse · 6 Jan 2020 · edited')).toBeOnTheScreen();
  });

  it('names a trainer who has no profile', async () => {
    await renderThread({ replies: [buildReply({ author: TRAINER })] });

    expect(screen.getByText('Posolo team')).toBeOnTheScreen();
    expect(screen.getByText('Trainer')).toBeOnTheScreen();
  });

  it('replaces a cached thread that the server has deleted', async () => {
    const { queryClient } = await renderThread();
    apiMock.onGet(THREAD_PATH).reply(404, buildErrorBody('not_found'));

    await act(() => queryClient.invalidateQueries({ queryKey: ['discussions'] }));

    expect(await screen.findByText('This thread is no longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Renal dosing')).toBeNull();
  });
});

describe('replying', () => {
  it('shows the reply without waiting for the list to refetch', async () => {
    await renderThread();
    apiMock.onGet(REPLIES_PATH).networkError();
    apiMock.onPost(REPLIES_PATH).reply((request) => [200, buildSentReply(request)]);

    await sendReply('My answer');

    expect(await screen.findByText('My answer')).toBeOnTheScreen();
    expect(getReplyInput()).toHaveDisplayValue('');
  });

  it('keeps text typed while the reply was being sent', async () => {
    await renderThread();

    await changeTextWhileSending('5 mg', '5 mg twice daily');

    expect(getReplyInput()).toHaveDisplayValue('5 mg twice daily');
  });

  it('does not overwrite a reply with the text typed while it was being sent', async () => {
    await renderThread();
    await changeTextWhileSending('First', 'Second');

    await pressButton('Send');

    const [firstReply, secondReply] = apiMock.history.post.map(buildSentReply);
    expect(secondReply.id).not.toBe(firstReply.id);
  });

  it('lists the newest replies first after a reply in a thread of several pages', async () => {
    apiMock.onGet(REPLIES_PATH).replyOnce(200, buildPage([buildReply()], 'cursor'));
    await renderThread({ replies: [buildReply()] });
    apiMock.onPost(REPLIES_PATH).reply((request) => [200, buildSentReply(request)]);

    await sendReply('My answer');

    expect(await screen.findByRole('button', { name: 'Newest first' })).toBeOnTheScreen();
  });

  it('says that the phone is offline and keeps the text', async () => {
    await renderThread();
    apiMock.onPost(REPLIES_PATH).networkError();
    act(() => onlineManager.setOnline(false));

    await sendReply('My answer');

    expect(await screen.findByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
    expect(getReplyInput()).toHaveDisplayValue('My answer');
  });

  it('explains that a reply is too long', async () => {
    await renderThread();

    await userEvent.paste(getReplyInput(), 'a'.repeat(3001));

    expect(screen.getByText('Use at most 3,000 characters.')).toBeOnTheScreen();
  });

  it('shows that the thread was hidden when it refuses a reply', async () => {
    await renderThread();
    apiMock.onGet(THREAD_PATH).reply(200, buildThread(HIDDEN_FIELDS));
    apiMock.onPost(REPLIES_PATH).reply(409, buildErrorBody('state_conflict'));

    await sendReply('My answer');

    expect(await screen.findByText('Removed by moderator')).toBeOnTheScreen();
  });

  it('discards the draft once the list shows that a failed reply was delivered', async () => {
    const replies = [];
    const { queryClient } = await renderThread({ replies });
    apiMock.onPost(REPLIES_PATH).timeout();
    await sendReply('My answer');
    await screen.findByText(/Check your connection/);

    replies.push(buildSentReply(apiMock.history.post[0]));
    await act(() => queryClient.invalidateQueries({ queryKey: ['discussions'] }));

    await waitFor(() => expect(getReplyInput()).toHaveDisplayValue(''));
  });

  it('explains a suspension and keeps the text', async () => {
    await renderThread();
    apiMock.onPost(REPLIES_PATH).reply(403, buildErrorBody('posting_suspended'));

    await sendReply('My answer');

    expect(await screen.findByText(/suspended posting/)).toBeOnTheScreen();
    expect(getReplyInput()).toHaveDisplayValue('My answer');
  });

  it('has no reply box in a hidden thread', async () => {
    await renderThread({ thread: HIDDEN_FIELDS });

    expect(screen.getByText('Removed by moderator')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a reply')).toBeNull();
  });
});

describe('post options', () => {
  it('leads a lapsed author from Edit to the Paywall', async () => {
    const { navigationActions } = await renderThread({
      thread: { isOwn: true },
      account: { access: 'lapsed' },
    });

    await pressButton('Options for your post');
    await pressButton('Edit');

    expect(navigationActions).toMatchObject([{ payload: { name: 'Paywall' } }]);
  });

  it('offers Report but not Block on a post by a trainer', async () => {
    await renderThread({ thread: { author: TRAINER } });

    await pressButton('Options for the post by Posolo team');

    expect(screen.getByText('Report')).toBeOnTheScreen();
    expect(screen.queryByText('Block')).toBeNull();
  });

  it('removes the replies of a blocked member without waiting for a refetch', async () => {
    const author = buildMember({ id: 'member-2', displayName: 'Hugo T.' });
    await renderThread({ replies: [buildReply({ author })] });
    apiMock.onGet(REPLIES_PATH).networkError();
    apiMock.onPut('/blocks/member-2').reply(204);
    await pressButton('Options for the post by Hugo T.');
    await pressButton('Block');

    await confirmDialog('Block');

    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });

  it('removes a reply that the server had already deleted', async () => {
    await renderThread({ replies: [buildReply({ isOwn: true })] });
    apiMock.onDelete('/replies/reply-1').reply(404, buildErrorBody('not_found'));
    await pressButton('Options for your post');
    await pressButton('Delete');

    await confirmDialog('Delete');

    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });
});
