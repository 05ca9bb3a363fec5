import { onlineManager } from '@tanstack/react-query';

import { i18n } from '../i18n';
import { ApiError } from './ApiError';

/** Returns text for the user. The server's own message is never shown. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.internal');
  }
  if (error.code === 'rate_limited') {
    return i18n.t('errors.retryLater', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }
  if (error.code === 'network_error' && !onlineManager.isOnline()) {
    return i18n.t('errors.offline');
  }
  // A newer server can send a code that this release has no text for.
  const key = `errors.${error.code}` as const;
  const hasText: boolean = i18n.exists(key);
  return i18n.t(hasText ? key : 'errors.internal');
}
