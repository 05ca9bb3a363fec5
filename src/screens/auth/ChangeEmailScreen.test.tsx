import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { pressButton, submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';

async function requestCode(newEmail) {
  apiMock.onPost('/account/email-change').reply(204);
  await renderScreen(ChangeEmailScreen);
  await submitForm({ 'New email': newEmail, Password: 'a long password' }, 'Send code');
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
