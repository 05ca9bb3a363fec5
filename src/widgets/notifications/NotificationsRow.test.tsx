import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakePush } from '../../../dev/fakes/FakePush';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { useDeviceRegistration } from '../../features/notifications/useDeviceRegistration';
import { NotificationsRow } from './NotificationsRow';

const SETTINGS_PATH = '/notification-settings';

const Subject = () => {
  useDeviceRegistration();
  return <NotificationsRow />;
};

function renderRow({ push, newThemes = false }) {
  apiMock.onGet(SETTINGS_PATH).reply(200, { newThemes });
  apiMock.onPut(SETTINGS_PATH).reply(({ data }) => [200, data]);
  apiMock.onAny('/devices').reply(204);
  return renderScreen(Subject, { services: { push } });
}

const pressSwitch = async () => userEvent.press(await screen.findByRole('switch'));
const listRegisteredTokens = () => apiMock.history.post.map(({ data }) => JSON.parse(data).token);

it('asks for no permission before the user opts in', async () => {
  const push = new FakePush();
  await renderRow({ push });

  await screen.findByRole('switch', { checked: false });

  expect(await push.getPermission()).toBe('undetermined');
});

it('registers the device when the user opts in', async () => {
  const push = new FakePush();
  push.setToken('token');
  await renderRow({ push });

  await pressSwitch();

  await waitFor(() => expect(listRegisteredTokens()).toEqual(['token']));
});

it('registers a token that the push service has replaced', async () => {
  const push = new FakePush('granted');
  await renderRow({ push, newThemes: true });
  await waitFor(() => expect(listRegisteredTokens()).toHaveLength(1));

  await act(async () => push.setToken('replacement'));

  await waitFor(() => expect(listRegisteredTokens()[1]).toBe('replacement'));
});

it('stays on and explains the email fallback when the permission is denied', async () => {
  const push = new FakePush();
  push.promptAnswer = 'denied';
  await renderRow({ push });

  await pressSwitch();

  expect(await screen.findByText(/we’ll tell you by email/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

it('registers the device once it is allowed in the settings', async () => {
  await renderRow({ push: new FakePush('denied'), newThemes: true });

  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  await waitFor(() => expect(listRegisteredTokens()).toHaveLength(1));
});

it('unregisters the device while the permission is denied', async () => {
  await renderRow({ push: new FakePush('denied'), newThemes: true });

  await waitFor(() => expect(apiMock.history.delete).toMatchObject([{ url: '/devices' }]));
});

it('opts in to email in a build without a push service', async () => {
  await renderRow({ push: undefined });

  await pressSwitch();

  expect(screen.getByRole('switch', { name: /Sent by email/ })).toBeChecked();
});

it('turns the switch back off when saving fails', async () => {
  apiMock.onPut(SETTINGS_PATH).networkErrorOnce();
  await renderRow({ push: undefined });

  await pressSwitch();

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('retries a failed load on a tap', async () => {
  apiMock.onGet(SETTINGS_PATH).networkErrorOnce();
  await renderRow({ push: undefined });

  await userEvent.press(await screen.findByRole('button', { name: /Tap to retry/ }));

  expect(await screen.findByRole('switch')).toBeOnTheScreen();
});
