import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { canRefetch } from '../api/queryClient';

/**
 * Refetches the stale queries under `queryKey` when the user returns to a screen that stayed
 * mounted, such as a tab. `queryKey` must be stable.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true, predicate: canRefetch },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
}
