import type { SessionTokens } from '../api/generated/api.schemas';

export type TokenStorage = {
  loadTokens: () => Promise<SessionTokens | null>;
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};
