import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../shared/services/TokenStorage';
import { deviceStorage } from '../shared/storage/deviceStorage';

const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
const SESSION_ITEM = { service: 'app.posolo.mobile.session' };
const REVOCATIONS_ITEM = { service: 'app.posolo.mobile.revocations' };

/** iOS keeps keychain items after an uninstall. This key does not, so it marks tokens as current. */
const INSTALLATION_MARKER_KEY = 'hasSavedTokens';

export const keychainTokenStorage: TokenStorage = {
  async loadTokens() {
    if ((await deviceStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await resetGenericPassword(SESSION_ITEM);
      return null;
    }
    const credentials = await getGenericPassword(SESSION_ITEM);
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
      ...SESSION_ITEM,
      accessible,
    });
    await deviceStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  async clearTokens() {
    await resetGenericPassword(SESSION_ITEM);
  },

  async loadPendingRevocations() {
    const credentials = await getGenericPassword(REVOCATIONS_ITEM);
    return credentials ? JSON.parse(credentials.password) : [];
  },

  async savePendingRevocations(refreshTokens) {
    if (refreshTokens.length === 0) {
      await resetGenericPassword(REVOCATIONS_ITEM);
      return;
    }
    const password = JSON.stringify(refreshTokens);
    await setGenericPassword('revocations', password, { ...REVOCATIONS_ITEM, accessible });
  },
};
