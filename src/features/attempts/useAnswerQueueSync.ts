import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useSyncTriggers } from '../../shared/hooks/useSyncTriggers';
import { useAccount } from '../account/accountQuery';
import { useUserStorage } from '../session/userStorageContext';
import { useAppSelector, useAppStore } from '../store/hooks';
import { queueStatusChanged } from './answerQueueSlice';
import { flushAnswerQueue } from './flushAnswerQueue';

const RETRY_INTERVAL_MS = 5000;

export function useFlushAnswerQueue(): () => Promise<void> {
  const store = useAppStore();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  return useCallback(
    () => flushAnswerQueue({ store, storage, queryClient }),
    [queryClient, storage, store],
  );
}

/** Retries the answer queue whenever a retry can succeed. */
export function useAnswerQueueSync(): void {
  const store = useAppStore();
  const flushQueue = useFlushAnswerQueue();
  const hasFullAccess = useAccount().access === 'full';
  const isDelayed = useAppSelector((state) =>
    Object.values(state.answerQueue).some(({ status }) => status === 'delayed'),
  );

  useSyncTriggers(flushQueue);

  // A network that drops requests while the phone reports a connection sends no reconnect event.
  useEffect(() => {
    if (!isDelayed) {
      return;
    }
    const timer = setInterval(flushQueue, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [flushQueue, isDelayed]);

  useEffect(() => {
    if (!hasFullAccess) {
      return;
    }
    Object.values(store.getState().answerQueue)
      .filter(({ status }) => status === 'locked')
      .forEach(({ id }) => store.dispatch(queueStatusChanged({ id, status: 'delayed' })));
    flushQueue();
  }, [flushQueue, hasFullAccess, store]);
}
