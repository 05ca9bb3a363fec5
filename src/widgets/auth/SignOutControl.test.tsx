import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { answersQueued } from '../../features/attempts/answerQueueSlice';
import { draftChanged } from '../../features/drafts/draftsSlice';
import { SignOutControl } from './SignOutControl';

const SignOutRow = () => <SignOutControl appearance="row" />;

async function signOutWithUnsentAnswer() {
  const { session, store } = await renderScreen(SignOutRow);
  act(() => {
    store.dispatch(
      answersQueued({
        id: 'attempt-1',
        answers: [{ questionId: 'question-1', optionIds: ['option-1'] }],
      }),
    );
  });
  await pressButton('Sign out');
  return session;
}

it('signs out at once when nothing would be lost', async () => {
  const { session } = await renderScreen(SignOutRow);

  await pressButton('Sign out');

  await waitFor(() => expect(session.getTokens()).toBeNull());
});

it('warns first when an answer is unsent', async () => {
  const session = await signOutWithUnsentAnswer();

  expect(screen.getByText('Some answers aren’t sent yet')).toBeOnTheScreen();
  expect(session.getTokens()).not.toBeNull();
});

it('warns first when a draft exists', async () => {
  const { store } = await renderScreen(SignOutRow);
  await act(async () => store.dispatch(draftChanged({ key: 'reply', text: 'Unsent' })));

  await pressButton('Sign out');

  expect(screen.getByText('You have drafts on this phone')).toBeOnTheScreen();
});

it('signs out once the warning is confirmed', async () => {
  const session = await signOutWithUnsentAnswer();

  await pressButton('Sign out anyway');

  await waitFor(() => expect(session.getTokens()).toBeNull());
});
