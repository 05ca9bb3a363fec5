import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { CreateAccountScreen } from './CreateAccountScreen';

async function submitRegistration({ password = 'a long password', hasAcceptedTerms = true } = {}) {
  await renderScreen(CreateAccountScreen);
  if (hasAcceptedTerms) {
    await userEvent.press(screen.getByRole('checkbox'));
  }
  await submitForm({ Email: 'camille@example.org', Password: password }, 'Create account');
}

it('sends nothing until the terms are accepted', async () => {
  await submitRegistration({ hasAcceptedTerms: false });

  expect(await screen.findByText('Accept the terms to continue.')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

it('names the minimum length of a password that is too short', async () => {
  await submitRegistration({ password: 'too short' });

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

it('reports a taken email address once', async () => {
  apiMock.onPost('/auth/register').reply(409, buildErrorBody('email_taken'));

  await submitRegistration();

  expect(await screen.findAllByText(/already uses this email/)).toHaveLength(1);
});

it('says when to retry after a 429', async () => {
  apiMock
    .onPost('/auth/register')
    .reply(429, buildErrorBody('rate_limited', { retryAfterSeconds: 600 }));

  await submitRegistration();

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

it('ignores the return key while a request is pending', async () => {
  apiMock.onPost('/auth/register').reply(() => new Promise(() => {}));
  await submitRegistration();
  await screen.findByRole('button', { busy: true });

  await userEvent.type(screen.getByLabelText('Password'), '!', { submitEditing: true });

  expect(apiMock.history.post).toHaveLength(1);
});
