import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { IconButton } from '../../shared/ui/IconButton';

type RemoveButtonProps = {
  label: string;
  /** A blank item is removed without asking. */
  isBlank: boolean;
  onRemove: () => void;
};

export const RemoveButton = ({ label, isBlank, onRemove }: RemoveButtonProps): ReactElement => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmRemoval = (): void => {
    setIsConfirming(false);
    onRemove();
  };

  return (
    <>
      <IconButton
        icon={Trash2}
        label={label}
        color="textSecondary"
        onPress={isBlank ? onRemove : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isOpen
          title={t('editor.remove.title', { action: label })}
          message={t('editor.remove.message')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
