import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody } from '../../../test/apiMock';
import { pressButton, submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function confirmDeletion() {
  const context = await renderScreen(DeleteAccountScreen);
  await context.storage.writeValue('drafts', {});
  await submitForm({ Password: 'a long password' }, 'Delete my account');
  await pressButton('Delete');
  return context;
}

it('warns that store billing continues', async () => {
  await renderScreen(DeleteAccountScreen);

  expect(screen.getByText('Store billing continues.')).toBeOnTheScreen();
});

it('erases the data on the phone', async () => {
  apiMock.onDelete('/account').reply(204);

  const { storage } = await confirmDeletion();

  await screen.findByText('Your account was deleted');
  expect(await storage.listKeys()).toEqual([]);
});

it('erases the data on the phone when a retry finds the session gone', async () => {
  apiMock.onAny().reply(401, buildErrorBody('unauthenticated'));

  const { storage } = await confirmDeletion();

  await screen.findAllByText(/Your session has ended/);
  expect(await storage.listKeys()).toEqual([]);
});

it('keeps the data after an incorrect password', async () => {
  apiMock.onDelete('/account').reply(422, buildErrorBody('incorrect_password'));

  const { storage } = await confirmDeletion();

  await screen.findByText('That password is incorrect.');
  expect(await storage.listKeys()).toEqual(['drafts']);
});
