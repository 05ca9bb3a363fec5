import { createRequiredContext } from '../hooks/createRequiredContext';
import type { TokenStorage } from './TokenStorage';

/** Device capabilities. Each entry point supplies its own implementations. */
export type Services = {
  tokenStorage: TokenStorage;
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
