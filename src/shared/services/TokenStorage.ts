import type { SessionTokens } from '../api/generated/api.schemas';

export type TokenStorage = {
  loadTokens: () => Promise<SessionTokens | null>;
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
  /** Refresh tokens of signed-out sessions that the server has yet to revoke. */
  loadPendingRevocations: () => Promise<string[]>;
  savePendingRevocations: (refreshTokens: string[]) => Promise<void>;
};
