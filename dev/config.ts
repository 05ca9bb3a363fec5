import { version } from '../package.json';
import type { AppConfig } from '../src/shared/services/environment';

export function createDevConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    version,
    supportEmail: 'support@example.com',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
}
