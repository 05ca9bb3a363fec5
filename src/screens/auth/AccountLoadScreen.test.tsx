import { act, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { AccountLoadScreen } from './AccountLoadScreen';

it('lets the user sign out when the account cannot be loaded', async () => {
  apiMock.onGet('/account').networkError();
  const { queryClient, session } = await renderScreen(AccountLoadScreen);
  await act(() => queryClient.resetQueries());

  await pressButton('Sign out');

  await waitFor(() => expect(session.getTokens()).toBeNull());
});
