import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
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
