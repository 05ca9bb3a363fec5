import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../test/accountFixtures';
import { apiMock } from '../../../test/apiMock';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { accountQuery } from '../../features/account/accountQuery';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const MAX_PROOF_BYTES = 2 * 1024 * 1024;
const SUBMIT_LABEL = 'Submit for verification';

const buildPickedResult = (byteCount = MAX_PROOF_BYTES) => ({
  status: 'picked',
  photo: { uri: 'file:///card.jpg', byteCount, file: new Blob() },
});

/** Renders the screen and opens the camera, which answers with the first of `results`. */
async function takePhoto(results, account = {}) {
  const photoPicker = {
    pickPhoto: async () => results.shift(),
    openSettings: jest.fn(async () => {}),
  };
  const context = await renderScreen(ProfileSetupScreen, {
    account: { verification: 'none', access: 'unverified', ...account },
    services: { photoPicker },
  });
  await pressButton('Camera');
  return context;
}

it('disables submission while there is no photo', async () => {
  await takePhoto([{ status: 'cancelled' }]);

  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
});

it('asks for a missing profession', async () => {
  await takePhoto([buildPickedResult()], { profession: null });

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('Choose your profession.')).toBeOnTheScreen();
});

it('explains a denied permission and links to the settings', async () => {
  const { services } = await takePhoto([{ status: 'permissionDenied' }]);

  await pressButton('Open settings');

  expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
  expect(services.photoPicker.openSettings).toHaveBeenCalled();
});

it('keeps the earlier photo when its replacement is over 2 MB', async () => {
  await takePhoto([buildPickedResult(), buildPickedResult(MAX_PROOF_BYTES + 1)]);

  await pressButton('Replace');

  expect(await screen.findByText(/over 2 MB/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your proof')).toBeOnTheScreen();
});

it('shows upload progress', async () => {
  apiMock.onPost('/profile/proof').reply((request) => {
    request.onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  await takePhoto([buildPickedResult()]);

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

it('keeps the photo after a failed upload', async () => {
  await takePhoto([buildPickedResult()]);

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your proof')).toBeOnTheScreen();
});

it('learns that the proof arrived when only the response was lost', async () => {
  apiMock.onGet('/account').reply(200, buildAccount({ verification: 'pending' }));
  const { queryClient } = await takePhoto([buildPickedResult()]);

  await pressButton(SUBMIT_LABEL);

  await waitFor(() =>
    expect(queryClient.getQueryData(accountQuery.queryKey).verification).toBe('pending'),
  );
});
