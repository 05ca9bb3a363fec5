import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useAccount } from '../../features/account/accountQuery';
import { useAccountDeletionMutation } from '../../features/auth/accountMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import { useSubscriptionQuery } from '../../features/subscription/subscriptionQueries';
import { getManageUrl } from '../../features/subscription/subscriptionRules';
import { openLink } from '../../shared/navigation/openLink';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { Divider } from '../../shared/ui/Divider';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { CurrentPasswordField } from '../../widgets/auth/CredentialFields';
import { FormScreen } from '../../widgets/auth/FormScreen';

export const DeleteAccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { data: subscription } = useSubscriptionQuery();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useFormSubmission(form, useAccountDeletionMutation(), {
    errorFields: { incorrect_password: 'password' },
  });
  const openDialog = form.handleSubmit(() => {
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    setIsDialogOpen(true);
  });

  const confirmDeletion = (): void => {
    setIsDialogOpen(false);
    submission.submitForm();
  };

  return (
    <FormScreen
      title={t('auth.deletion.title')}
      message={t('auth.deletion.message')}
      submission={{ ...submission, submitForm: openDialog }}
      submitButton={{ label: t('auth.deletion.submit'), variant: 'danger' }}
    >
      <View>
        <ListRow icon={Trash} title={t('auth.deletion.erasedData')} />
        <Divider inset={20} />
        <ListRow icon={MessagesSquare} title={t('auth.deletion.anonymousPosts')} />
      </View>
      <Notice
        tone="warning"
        title={t('auth.deletion.billingTitle')}
        message={t('auth.deletion.billingMessage')}
        action={
          subscription
            ? {
                label: t('auth.deletion.manageSubscription'),
                onPress: () => openLink(getManageUrl(subscription)),
              }
            : undefined
        }
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={openDialog}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('auth.deletion.confirmTitle')}
        message={t('auth.deletion.confirmMessage', { email })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </FormScreen>
  );
};
