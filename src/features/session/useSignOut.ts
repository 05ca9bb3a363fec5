import { useSession } from './Session';
import { useUserStorage } from './userStorageContext';

/** Returns a function that erases the user's data from the phone and ends the session. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const storage = useUserStorage();
  return () => storage.eraseAll().finally(() => session.endSession());
}
