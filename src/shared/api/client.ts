import axios, { type AxiosRequestConfig } from 'axios';

import { type ApiError, convertToApiError, hasErrorCode } from './ApiError';
import type { SessionTokens } from './generated/api.schemas';

const REQUEST_TIMEOUT_MS = 10_000;

/** These requests carry the refresh token in their body, so a 401 from them is final. */
const REFRESH_TOKEN_PATHS = ['/auth/refresh', '/auth/logout'];

export type TokenProvider = {
  getTokens: () => SessionTokens | null;
  /** Returns the tokens that replace `rejectedTokens`, or throws an `ApiError`. */
  refreshTokens: (rejectedTokens: SessionTokens) => Promise<SessionTokens>;
};

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

const errorListeners = new Set<(error: ApiError) => void>();
let tokenProvider: TokenProvider | undefined;

export function configureApiClient(baseUrl: string, provider: TokenProvider): void {
  httpClient.defaults.baseURL = baseUrl;
  tokenProvider = provider;
}

/** Calls `listener` for every failed request. */
export function subscribeToApiErrors(listener: (error: ApiError) => void): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

/** Sends a request for a generated function. After a 401 it refreshes the tokens and retries once. */
export async function sendRequest<Data>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Data> {
  const request = { ...config, ...options };
  const tokens = tokenProvider?.getTokens();
  if (!tokenProvider || !tokens || REFRESH_TOKEN_PATHS.includes(request.url ?? '')) {
    return sendOnce(request);
  }
  try {
    return await sendOnce(request, tokens);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    return sendOnce(request, await tokenProvider.refreshTokens(tokens));
  }
}

async function sendOnce<Data>(request: AxiosRequestConfig, tokens?: SessionTokens): Promise<Data> {
  const authorization = tokens && { Authorization: `Bearer ${tokens.accessToken}` };
  try {
    const response = await httpClient<Data>({
      ...request,
      headers: { ...request.headers, ...authorization },
    });
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    errorListeners.forEach((listener) => listener(error));
    throw error;
  }
}
