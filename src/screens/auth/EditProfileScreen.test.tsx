import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '../../../test/accountFixtures';
import { apiMock } from '../../../test/apiMock';
import { submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

it('offers a learner no choice of profession', async () => {
  await renderScreen(EditProfileScreen);

  expect(screen.getByText('Verified profession: Pharmacist.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('lets staff without a profile set a name and a profession', async () => {
  const profile = { displayName: 'Alex M.', profession: 'nurse' };
  apiMock.onPut('/profile', profile).reply(200, buildAccount({ role: 'trainer', ...profile }));
  await renderScreen(EditProfileScreen, {
    account: { role: 'trainer', displayName: null, profession: null },
  });

  await userEvent.press(screen.getByRole('radio', { name: 'Nurse' }));
  await submitForm({ 'Display name': 'Alex M.' }, 'Save');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
});
