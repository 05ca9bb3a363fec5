import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../test/accountFixtures';
import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { pressButton, submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';

async function requestCode(newEmail) {
  apiMock.onPost('/account/email-change').reply(204);
  await renderScreen(ChangeEmailScreen);
  await submitForm({ 'New email': newEmail, Password: 'a long password' }, 'Send code');
}

async function submitRefusedCode(storedEmail) {
  apiMock.onPost('/account/email-change/confirm').reply(422, buildErrorBody('invalid_code'));
  apiMock.onGet('/account').reply(200, buildAccount({ email: storedEmail }));
  await requestCode('New@example.org');
  await submitForm({ Code: '12345678' }, 'Confirm email');
}

it('rejects the current address, whatever its case', async () => {
  await requestCode('Camille@example.org');

  expect(await screen.findByText('This is already your address.')).toBeOnTheScreen();
});

it('returns from the code step with the typed address', async () => {
  await requestCode('new@example.org');

  await pressButton('Use another address');

  expect(await screen.findByLabelText('New email')).toHaveDisplayValue('new@example.org');
});

it('reports an incorrect code', async () => {
  await submitRefusedCode('camille@example.org');

  expect(await screen.findByText(/That code is incorrect/)).toBeOnTheScreen();
});

it('confirms a change that a request with a lost response had already made', async () => {
  await submitRefusedCode('new@example.org');

  expect(await screen.findByText('Email changed')).toBeOnTheScreen();
});
