import type {
  AppleNotification,
  CurrentSubscription,
  GoogleNotification,
  ReceiptVerification,
  StoreReceipt,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Get the subscription that grants the longest access or, if none does, the last to end.
 */
export const getCurrentSubscription = (
  options?: SecondParameter<typeof sendRequest<CurrentSubscription>>,
) => {
  return sendRequest<CurrentSubscription>(
    { url: `/subscriptions/current`, method: 'GET' },
    options,
  );
};
/**
 * @summary Receive an App Store Server Notification V2. Its signature authenticates it.
 */
export const receiveAppleNotification = (
  appleNotification: AppleNotification,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/subscriptions/notifications/apple`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: appleNotification,
    },
    options,
  );
};
/**
 * @summary Receive a Google Play real-time developer notification. Pub/Sub's OIDC token authenticates it.
 */
export const receiveGoogleNotification = (
  googleNotification: GoogleNotification,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/subscriptions/notifications/google`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: googleNotification,
    },
    options,
  );
};
/**
 * @summary Verify a receipt with its store, and bind the subscription to the account. Idempotent.
 */
export const verifyReceipt = (
  storeReceipt: StoreReceipt,
  options?: SecondParameter<typeof sendRequest<ReceiptVerification>>,
) => {
  return sendRequest<ReceiptVerification>(
    {
      url: `/subscriptions/verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: storeReceipt,
    },
    options,
  );
};
export type GetCurrentSubscriptionResult = NonNullable<
  Awaited<ReturnType<typeof getCurrentSubscription>>
>;
export type ReceiveAppleNotificationResult = NonNullable<
  Awaited<ReturnType<typeof receiveAppleNotification>>
>;
export type ReceiveGoogleNotificationResult = NonNullable<
  Awaited<ReturnType<typeof receiveGoogleNotification>>
>;
export type VerifyReceiptResult = NonNullable<Awaited<ReturnType<typeof verifyReceipt>>>;
