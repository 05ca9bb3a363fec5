import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '../src/shared/api/client';

/** A request that has no handler fails as a network error does. */
export const apiMock = new MockAdapter(httpClient);

beforeEach(() => apiMock.reset());

export const buildErrorBody = (code, fields = {}) => ({ code, message: code, ...fields });

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });
