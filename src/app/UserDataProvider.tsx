import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { UserStorageContext } from '../features/session/userStorageContext';
import { useAppStore } from '../features/store/hooks';
import { persistUserState } from '../features/store/persistUserState';
import { createQueryClient, persistQueries } from '../shared/api/queryClient';
import { UserStorage } from '../shared/storage/UserStorage';
import { LaunchView } from '../widgets/auth/LaunchView';

/** Gives one user their own storage and query cache, and renders once both are restored. */
export const UserDataProvider = ({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactElement => {
  const store = useAppStore();
  const [storage] = useState(() => new UserStorage(userId));
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const restoration = Promise.all([
      persistQueries(queryClient, storage),
      persistUserState(store, storage),
    ]);
    restoration.then(() => setIsRestored(true));
    return () => {
      restoration.then(([stopPersistingQueries]) => {
        stopPersistingQueries();
        queryClient.clear();
      });
    };
  }, [queryClient, storage, store]);

  return (
    <UserStorageContext value={storage}>
      <QueryClientProvider client={queryClient}>
        {isRestored ? children : <LaunchView />}
      </QueryClientProvider>
    </UserStorageContext>
  );
};
