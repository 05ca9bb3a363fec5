import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../shared/services/TokenStorage';
import { deviceStorage } from '../shared/storage/deviceStorage';

const service = 'app.posolo.mobile.session';

/** iOS keeps keychain items after an uninstall. This key does not, so it marks tokens as current. */
const INSTALLATION_MARKER_KEY = 'hasSavedTokens';

export const keychainTokenStorage: TokenStorage = {
  async loadTokens() {
    if ((await deviceStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await resetGenericPassword({ service });
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(tokens.userId, JSON.stringify(tokens), { service, accessible });
    await deviceStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  async clearTokens() {
    await resetGenericPassword({ service });
  },
};
