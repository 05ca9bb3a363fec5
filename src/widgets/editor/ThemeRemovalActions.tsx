import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasUnpublishedChanges } from '../../features/editor/checklist';
import {
  useDeleteThemeMutation,
  useDiscardMutation,
  useWithdrawMutation,
} from '../../features/editor/editorMutations';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { TextButton } from '../../shared/ui/TextButton';
import { showToast } from '../../shared/ui/toast';

/** The destructive actions that a theme's status allows: delete, discard changes, withdraw. */
export const ThemeRemovalActions = ({ editor }: { editor: ThemeEditor }): ReactElement => {
  const navigation = useNavigation();
  const { id, status } = editor.draft.theme;
  const deleteMutation = useDeleteThemeMutation(id);
  const discardMutation = useDiscardMutation(editor.draft);
  const withdrawMutation = useWithdrawMutation(id);

  if (status === 'draft') {
    return (
      <ConfirmedAction
        name="delete"
        icon={Trash2}
        mutation={deleteMutation}
        onSuccess={navigation.goBack}
      />
    );
  }
  return (
    <View>
      {hasUnpublishedChanges(editor) && (
        <ConfirmedAction name="discard" icon={Undo2} mutation={discardMutation} />
      )}
      {status !== 'withdrawn' && (
        <ConfirmedAction name="withdraw" icon={EyeOff} mutation={withdrawMutation} />
      )}
    </View>
  );
};

type ConfirmedActionProps = {
  name: 'delete' | 'discard' | 'withdraw';
  icon: LucideIcon;
  mutation: UseMutationResult<unknown, Error, void>;
  onSuccess?: () => void;
};

const ConfirmedAction = ({
  name,
  icon,
  mutation,
  onSuccess,
}: ConfirmedActionProps): ReactElement => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const openDialog = (): void => {
    mutation.reset();
    setIsConfirming(true);
  };
  const handleSuccess = (): void => {
    setIsConfirming(false);
    showToast(t(`editor.${name}.done`));
    onSuccess?.();
  };

  return (
    <>
      <TextButton
        label={t(`editor.${name}.action`)}
        icon={icon}
        color="dangerText"
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`editor.${name}.title`)}
        message={t(`editor.${name}.message`)}
        confirmLabel={t(`editor.${name}.confirm`)}
        isPending={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
