import type { Services } from '../../src/shared/services/environment';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserTokenStorage } from './browserTokenStorage';

/** Browser stand-ins for the adapters in src/native. */
export const browserServices: Services = {
  tokenStorage: browserTokenStorage,
  photoPicker: browserPhotoPicker,
};
