import { createRequiredContext } from '../../shared/hooks/createRequiredContext';
import type { UserStorage } from '../../shared/storage/UserStorage';

export const [UserStorageContext, useUserStorage] =
  createRequiredContext<UserStorage>('UserStorageContext');
