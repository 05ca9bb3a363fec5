import { act, screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { pressButton, submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

beforeEach(() => renderScreen(ResetPasswordScreen, { params: { email: 'camille@example.org' } }));

const submitCode = (code) =>
  submitForm({ Code: code, 'New password': 'a long password' }, 'Reset and sign in');

it('spends no attempt on an incomplete code', async () => {
  await submitCode('1234');

  expect(await screen.findByText('Enter the 8 digits from the email.')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

it('keeps the new password after an incorrect code', async () => {
  apiMock.onPost('/auth/password-reset/confirm').reply(422, buildErrorBody('invalid_code'));

  await submitCode('12345678');

  expect(await screen.findByText(/code is incorrect or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a long password');
});

it('shows a countdown instead of the resend button at first', () => {
  expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();
});

it('sends a new code after 30 seconds', async () => {
  apiMock.onPost('/auth/password-reset', { email: 'camille@example.org' }).reply(204);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});
