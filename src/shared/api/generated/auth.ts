import type {
  LoginRequest,
  PasswordResetConfirmation,
  PasswordResetRequest,
  RefreshTokenRequest,
  RegisterRequest,
  SessionTokens,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Sign in with an email address and a password.
 */
export const logIn = (
  loginRequest: LoginRequest,
  options?: SecondParameter<typeof sendRequest<SessionTokens>>,
) => {
  return sendRequest<SessionTokens>(
    {
      url: `/auth/login`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: loginRequest,
    },
    options,
  );
};
/**
 * @summary Revoke the session that a refresh token belongs to.
 */
export const logOut = (
  refreshTokenRequest: RefreshTokenRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/auth/logout`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: refreshTokenRequest,
    },
    options,
  );
};
/**
 * @summary Mail a reset code. The response is the same whether or not the address has an account.
 */
export const requestPasswordReset = (
  passwordResetRequest: PasswordResetRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/auth/password-reset`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: passwordResetRequest,
    },
    options,
  );
};
/**
 * @summary Set a new password with a reset code, revoke every session and sign in.
 */
export const confirmPasswordReset = (
  passwordResetConfirmation: PasswordResetConfirmation,
  options?: SecondParameter<typeof sendRequest<SessionTokens>>,
) => {
  return sendRequest<SessionTokens>(
    {
      url: `/auth/password-reset/confirm`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: passwordResetConfirmation,
    },
    options,
  );
};
/**
 * @summary Exchange a refresh token for a new pair of tokens.
 */
export const refreshSession = (
  refreshTokenRequest: RefreshTokenRequest,
  options?: SecondParameter<typeof sendRequest<SessionTokens>>,
) => {
  return sendRequest<SessionTokens>(
    {
      url: `/auth/refresh`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: refreshTokenRequest,
    },
    options,
  );
};
/**
 * @summary Create an account and sign in to it.
 */
export const registerAccount = (
  registerRequest: RegisterRequest,
  options?: SecondParameter<typeof sendRequest<SessionTokens>>,
) => {
  return sendRequest<SessionTokens>(
    {
      url: `/auth/register`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: registerRequest,
    },
    options,
  );
};
export type LogInResult = NonNullable<Awaited<ReturnType<typeof logIn>>>;
export type LogOutResult = NonNullable<Awaited<ReturnType<typeof logOut>>>;
export type RequestPasswordResetResult = NonNullable<
  Awaited<ReturnType<typeof requestPasswordReset>>
>;
export type ConfirmPasswordResetResult = NonNullable<
  Awaited<ReturnType<typeof confirmPasswordReset>>
>;
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>;
export type RegisterAccountResult = NonNullable<Awaited<ReturnType<typeof registerAccount>>>;
