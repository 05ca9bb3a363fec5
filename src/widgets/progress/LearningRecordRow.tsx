import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { useLearningRecordMutation } from '../../features/progress/progressQueries';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';
import { showToast } from '../../shared/ui/toast';

export const LearningRecordRow = (): ReactElement => {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate, reset, isPending, error } = useLearningRecordMutation();

  const openDialog = (): void => {
    reset();
    setIsDialogOpen(true);
  };

  const sendRecord = (): void =>
    mutate(undefined, {
      onSuccess: () => {
        setIsDialogOpen(false);
        showToast(t('progress.record.sent'));
      },
    });

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('progress.record.title')}
          subtitle={t('progress.record.subtitle')}
          leading={<ShapeBadge hue="pink" icon={FileSpreadsheet} size={44} />}
          onPress={openDialog}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('progress.record.confirmTitle')}
        message={t('progress.record.confirmMessage', { email })}
        confirmLabel={t('common.send')}
        isDestructive={false}
        isPending={isPending}
        error={error}
        onConfirm={sendRecord}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
};
