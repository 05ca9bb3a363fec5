import type {
  Account,
  AccountDeletion,
  EmailChangeConfirmation,
  EmailChangeRequest,
  PasswordChange,
  ProfileUpdate,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Get the signed-in account and its access level.
 */
export const getAccount = (options?: SecondParameter<typeof sendRequest<Account>>) => {
  return sendRequest<Account>({ url: `/account`, method: 'GET' }, options);
};
/**
 * @summary Delete the account and its data. Its posts remain, without an author.
 */
export const deleteAccount = (
  accountDeletion: AccountDeletion,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/account`,
      method: 'DELETE',
      headers: { 'Content-Type': 'application/json' },
      data: accountDeletion,
    },
    options,
  );
};
/**
 * @summary Mail a confirmation code to a new address. The account keeps its address until then.
 */
export const requestEmailChange = (
  emailChangeRequest: EmailChangeRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/account/email-change`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: emailChangeRequest,
    },
    options,
  );
};
/**
 * @summary Move the account to the address that received the code.
 */
export const confirmEmailChange = (
  emailChangeConfirmation: EmailChangeConfirmation,
  options?: SecondParameter<typeof sendRequest<Account>>,
) => {
  return sendRequest<Account>(
    {
      url: `/account/email-change/confirm`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: emailChangeConfirmation,
    },
    options,
  );
};
/**
 * @summary Change the password and revoke every other session.
 */
export const changePassword = (
  passwordChange: PasswordChange,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/account/password`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: passwordChange,
    },
    options,
  );
};
/**
 * @summary Change the display name and, for staff, the profession.
 */
export const updateProfile = (
  profileUpdate: ProfileUpdate,
  options?: SecondParameter<typeof sendRequest<Account>>,
) => {
  return sendRequest<Account>(
    {
      url: `/profile`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: profileUpdate,
    },
    options,
  );
};
export type GetAccountResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>;
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>;
export type RequestEmailChangeResult = NonNullable<Awaited<ReturnType<typeof requestEmailChange>>>;
export type ConfirmEmailChangeResult = NonNullable<Awaited<ReturnType<typeof confirmEmailChange>>>;
export type ChangePasswordResult = NonNullable<Awaited<ReturnType<typeof changePassword>>>;
export type UpdateProfileResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>;
