import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

const REQUEST = { currentPassword: 'the old password', newPassword: 'the new password' };

async function submitPasswords() {
  await renderScreen(ChangePasswordScreen);
  await submitForm(
    { 'Current password': REQUEST.currentPassword, 'New password': REQUEST.newPassword },
    'Save password',
  );
}

it('confirms a changed password', async () => {
  apiMock.onPut('/account/password', REQUEST).reply(204);

  await submitPasswords();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

it('reports an incorrect current password', async () => {
  apiMock.onPut('/account/password').reply(422, buildErrorBody('incorrect_password'));

  await submitPasswords();

  expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
});
