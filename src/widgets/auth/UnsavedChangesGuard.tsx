import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';

/** Asks before the user leaves the screen, for as long as `isActive`. */
export const UnsavedChangesGuard = ({ isActive }: { isActive: boolean }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = (): void => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('auth.unsavedChanges.title')}
      message={t('auth.unsavedChanges.message')}
      confirmLabel={t('auth.unsavedChanges.confirm')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
};
