import { createRequiredContext } from '../hooks/createRequiredContext';
import type { Billing } from './Billing';
import type { PhotoPicker } from './PhotoPicker';
import type { Push } from './Push';
import type { TokenStorage } from './TokenStorage';

/** Device capabilities. Each entry point supplies its own implementations. */
export type Services = {
  tokenStorage: TokenStorage;
  photoPicker: PhotoPicker;
  /** Without it, the Paywall says that purchases are unavailable. */
  billing?: Billing;
  /** Without it, new themes are announced by email. */
  push?: Push;
};

export type AppConfig = {
  apiUrl: string;
  version: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [AppConfigContext, useAppConfig] =
  createRequiredContext<AppConfig>('AppConfigContext');
