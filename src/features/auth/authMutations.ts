import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LoginRequest } from '../../shared/api/generated/api.schemas';
import { logIn } from '../../shared/api/generated/auth';
import { useSession } from '../session/Session';

export function useSignInMutation(): UseMutationResult<void, Error, LoginRequest> {
  const session = useSession();
  return useMutation({ mutationFn: async (request) => session.startSession(await logIn(request)) });
}
