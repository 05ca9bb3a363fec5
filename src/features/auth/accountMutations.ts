import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../shared/api/ApiError';
import {
  changePassword,
  confirmEmailChange,
  deleteAccount,
  getAccount,
  requestEmailChange,
  updateProfile,
} from '../../shared/api/generated/accounts';
import type {
  Account,
  AccountDeletion,
  EmailChangeConfirmation,
  EmailChangeRequest,
  PasswordChange,
  ProfileUpdate,
} from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';
import { showErrorToast, showToast } from '../../shared/ui/toast';
import { cacheAccount } from '../account/cacheAccount';
import { useSignOut } from '../session/useSignOut';
import { normalizeEmail } from './validation';

export function useProfileMutation(): UseMutationResult<Account, Error, ProfileUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => updateProfile(request),
    onSuccess: (account) => cacheAccount(queryClient, account),
  });
}

export function usePasswordChangeMutation(): UseMutationResult<unknown, Error, PasswordChange> {
  return useMutation({ mutationFn: (request) => changePassword(request) });
}

export function useEmailCodeMutation(): UseMutationResult<unknown, Error, EmailChangeRequest> {
  return useMutation({ mutationFn: (request) => requestEmailChange(request) });
}

export function useEmailChangeMutation(
  newEmail: string,
): UseMutationResult<Account, Error, EmailChangeConfirmation> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) =>
      confirmEmailChange(request).catch(async (error) => {
        // A retry after a lost response finds the code used and the address already changed.
        const account = hasErrorCode(error, 'invalid_code') ? await getAccount() : undefined;
        if (account?.email !== normalizeEmail(newEmail)) {
          throw error;
        }
        return account;
      }),
    onSuccess: (account) => cacheAccount(queryClient, account),
  });
}

export function useAccountDeletionMutation(): UseMutationResult<unknown, Error, AccountDeletion> {
  const signOut = useSignOut();
  return useMutation({
    mutationFn: (request) => deleteAccount(request),
    onSuccess: async () => {
      await signOut();
      showToast(i18n.t('auth.deletion.done'));
    },
    onError: async (error) => {
      // A retry after a lost response finds no session, and the phone still holds the user's data.
      if (hasErrorCode(error, 'unauthenticated')) {
        await signOut();
        showErrorToast(error);
      }
    },
  });
}
