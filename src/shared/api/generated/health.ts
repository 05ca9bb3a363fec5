import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Check that the server can reach its database.
 */
export const checkHealth = (options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/health`, method: 'GET' }, options);
};
export type CheckHealthResult = NonNullable<Awaited<ReturnType<typeof checkHealth>>>;
