import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Account, ProofForm } from '../../shared/api/generated/api.schemas';
import { submitProof } from '../../shared/api/generated/verification';
import type { Photo } from '../../shared/services/PhotoPicker';
import { accountQuery } from '../account/accountQuery';
import { cacheAccount } from '../account/cacheAccount';

/** Outlasts the server's own timeout, which includes the upload. */
const UPLOAD_TIMEOUT_MS = 70_000;

export type ProofValues = Omit<ProofForm, 'proof'> & { photo: Photo };

type ProofMutation = {
  mutation: UseMutationResult<Account, Error, ProofValues>;
  /** From 0 to 1. */
  uploadProgress: number;
};

export function useProofMutation(): ProofMutation {
  const queryClient = useQueryClient();
  const [uploadProgress, setUploadProgress] = useState(0);

  const mutation = useMutation({
    mutationFn: ({ photo, ...profile }: ProofValues) =>
      submitProof(
        // The generated type allows only a Blob; React Native's FormData takes a file by URI.
        { ...profile, proof: photo.file as Blob },
        {
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: (event) => setUploadProgress(event.progress ?? 0),
        },
      ),
    onMutate: () => setUploadProgress(0),
    onSuccess: (account) => cacheAccount(queryClient, account),
    // If only the response was lost, the account is now pending and the app moves on.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
    },
  });
  return { mutation, uploadProgress };
}
