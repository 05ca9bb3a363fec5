import { act, screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { getAccount } from '../../shared/api/generated/accounts';
import { SignInScreen } from './SignInScreen';

async function submitCredentials(email) {
  await renderScreen(SignInScreen);
  await submitForm({ Email: email, Password: 'a long password' }, 'Sign in');
}

it('shows a field error for a malformed email address', async () => {
  await submitCredentials('camille');

  expect(await screen.findByRole('alert', { name: /Enter an email address/ })).toBeOnTheScreen();
});

it('explains incorrect credentials', async () => {
  apiMock.onPost('/auth/login').reply(401, buildErrorBody('invalid_credentials'));

  await submitCredentials('camille@example.org');

  expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
});

it('explains a session that the server has ended', async () => {
  apiMock.onAny().reply(401, buildErrorBody('unauthenticated'));
  await renderScreen(SignInScreen);

  await act(() => expect(getAccount()).rejects.toThrow());

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

it('shows no notice after the user’s own sign-out', async () => {
  const { session } = await renderScreen(SignInScreen);

  await act(() => session.endSession());

  expect(screen.queryByText(/Your session has ended/)).not.toBeOnTheScreen();
});
