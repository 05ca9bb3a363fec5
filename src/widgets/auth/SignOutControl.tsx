import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectHasUnsentAnswers } from '../../features/attempts/answerQueueSlice';
import { useSignOut } from '../../features/session/useSignOut';
import { useAppStore } from '../../features/store/hooks';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { TextButton } from '../../shared/ui/TextButton';

/** Signs out, after a warning if that would erase unsent answers or drafts. */
export const SignOutControl = ({ appearance }: { appearance: 'row' | 'link' }): ReactElement => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const store = useAppStore();
  const [warning, setWarning] = useState<'unsentAnswers' | 'drafts'>('drafts');
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const label = t('auth.signOut.label');

  const requestSignOut = (): void => {
    // A selector would render this control when the user starts a draft on another screen.
    const state = store.getState();
    const hasUnsentAnswers = selectHasUnsentAnswers(state);
    const hasDrafts = Object.values(state.drafts).some((text) => text.trim() !== '');
    if (hasUnsentAnswers || hasDrafts) {
      setWarning(hasUnsentAnswers ? 'unsentAnswers' : 'drafts');
      setIsWarningOpen(true);
    } else {
      signOut();
    }
  };

  return (
    <>
      {appearance === 'row' ? (
        <ListRow icon={LogOut} title={label} hasChevron={false} onPress={requestSignOut} />
      ) : (
        <TextButton label={label} onPress={requestSignOut} />
      )}
      <ConfirmDialog
        isOpen={isWarningOpen}
        title={t(`auth.signOut.${warning}.title`)}
        message={t(`auth.signOut.${warning}.message`)}
        confirmLabel={t('auth.signOut.confirm')}
        onConfirm={signOut}
        onCancel={() => setIsWarningOpen(false)}
      />
    </>
  );
};
