import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type {
  LoginRequest,
  PasswordResetConfirmation,
  PasswordResetRequest,
  RegisterRequest,
} from '../../shared/api/generated/api.schemas';
import {
  confirmPasswordReset,
  logIn,
  registerAccount,
  requestPasswordReset,
} from '../../shared/api/generated/auth';
import { i18n } from '../../shared/i18n';
import { showToast } from '../../shared/ui/toast';
import { useSession } from '../session/Session';

export function useSignInMutation(): UseMutationResult<void, Error, LoginRequest> {
  const session = useSession();
  return useMutation({ mutationFn: async (request) => session.startSession(await logIn(request)) });
}

export function useRegistrationMutation(): UseMutationResult<void, Error, RegisterRequest> {
  const session = useSession();
  return useMutation({
    mutationFn: async (request) => session.startSession(await registerAccount(request)),
  });
}

export function useResetCodeMutation(): UseMutationResult<unknown, Error, PasswordResetRequest> {
  return useMutation({ mutationFn: (request) => requestPasswordReset(request) });
}

export function usePasswordResetMutation(
  email: string,
): UseMutationResult<void, Error, Omit<PasswordResetConfirmation, 'email'>> {
  const session = useSession();
  return useMutation({
    mutationFn: async (request) =>
      session.startSession(await confirmPasswordReset({ ...request, email })),
    onSuccess: () => showToast(i18n.t('auth.passwordChange.done')),
  });
}
