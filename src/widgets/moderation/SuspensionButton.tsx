import UserCheck from 'lucide-react-native/icons/user-round-check';
import UserX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMemberName } from '../../features/discussions/post';
import {
  useIsAnyDecisionPending,
  useRestoreMutation,
  useSuspendMutation,
} from '../../features/moderation/moderationQueries';
import type { Member } from '../../shared/api/generated/api.schemas';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { TextButton } from '../../shared/ui/TextButton';

type SuspensionButtonProps = { author: Member; isSuspended: boolean };

export const SuspensionButton = ({ author, isSuspended }: SuspensionButtonProps): ReactElement => {
  const { t } = useTranslation();
  const suspendMutation = useSuspendMutation();
  const restoreMutation = useRestoreMutation();
  const isAnyDecisionPending = useIsAnyDecisionPending();
  const [isConfirming, setIsConfirming] = useState(false);

  const closeDialog = (): void => {
    setIsConfirming(false);
    suspendMutation.reset();
  };

  return (
    <View style={styles.container}>
      {isSuspended ? (
        <TextButton
          icon={UserCheck}
          label={t('moderation.suspension.restoreAuthor')}
          isDisabled={restoreMutation.isPending || isAnyDecisionPending}
          onPress={() => restoreMutation.mutate(author)}
        />
      ) : (
        <TextButton
          icon={UserX}
          color="dangerText"
          label={t('moderation.suspension.suspendAuthor')}
          isDisabled={isAnyDecisionPending}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('moderation.suspension.title', { name: getMemberName(author) })}
        message={t('moderation.suspension.message')}
        confirmLabel={t('moderation.suspension.confirm')}
        isPending={suspendMutation.isPending}
        error={suspendMutation.error}
        onConfirm={() => suspendMutation.mutate(author, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // The margins absorb the padding of the button's 44-point target.
  container: { marginTop: -6, marginBottom: -10 },
});
