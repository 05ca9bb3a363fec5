import type { Services } from '../shared/services/environment';
import { keychainTokenStorage } from './keychainTokenStorage';

export const deviceServices: Services = { tokenStorage: keychainTokenStorage, photoPicker: {} };
