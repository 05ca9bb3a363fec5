import type { Services } from '../shared/services/environment';
import { devicePhotoPicker } from './devicePhotoPicker';
import { keychainTokenStorage } from './keychainTokenStorage';

export const deviceServices: Services = {
  tokenStorage: keychainTokenStorage,
  photoPicker: devicePhotoPicker,
};
