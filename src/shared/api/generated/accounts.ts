import type { Account } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Get the signed-in account and its access level.
 */
export const getAccount = (options?: SecondParameter<typeof sendRequest<Account>>) => {
  return sendRequest<Account>({ url: `/account`, method: 'GET' }, options);
};
export type GetAccountResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>;
