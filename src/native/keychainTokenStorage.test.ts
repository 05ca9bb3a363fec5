import { TEST_TOKENS } from '../../test/testContext';
import { deviceStorage } from '../shared/storage/deviceStorage';
import { keychainTokenStorage } from './keychainTokenStorage';

const mockPasswordsByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) =>
    mockPasswordsByService.has(service) && { password: mockPasswordsByService.get(service) },
  setGenericPassword: async (_username, password, { service }) =>
    mockPasswordsByService.set(service, password),
  resetGenericPassword: async ({ service }) => mockPasswordsByService.delete(service),
}));

beforeEach(() => mockPasswordsByService.clear());

it('loads tokens in their stored format', async () => {
  await deviceStorage.setItem('hasSavedTokens', 'true');
  mockPasswordsByService.set('app.posolo.mobile.session', JSON.stringify(TEST_TOKENS));

  expect(await keychainTokenStorage.loadTokens()).toEqual(TEST_TOKENS);
});

it('keeps the pending revocations when the tokens are cleared', async () => {
  await keychainTokenStorage.savePendingRevocations(['refresh']);

  await keychainTokenStorage.clearTokens();

  expect(await keychainTokenStorage.loadPendingRevocations()).toEqual(['refresh']);
});

it('deletes the keychain entry once no revocation is pending', async () => {
  await keychainTokenStorage.savePendingRevocations(['refresh']);

  await keychainTokenStorage.savePendingRevocations([]);

  expect(mockPasswordsByService.size).toBe(0);
});
