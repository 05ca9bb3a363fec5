import type { TokenStorage } from '../../src/shared/services/TokenStorage';

export const TOKEN_STORAGE_KEY = 'posolo.tokens';
const REVOCATIONS_KEY = 'posolo.revocations';

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKEN_STORAGE_KEY) ?? 'null'),
  saveTokens: async (tokens) => localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
  loadPendingRevocations: async () => JSON.parse(localStorage.getItem(REVOCATIONS_KEY) ?? '[]'),
  savePendingRevocations: async (refreshTokens) =>
    localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(refreshTokens)),
};
