import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export const FieldError = ({ message }: { message: string | undefined }): ReactElement | null => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="dangerText">
      {message}
    </AppText>
  );
};
