import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import { type ProofValues, useProofMutation } from '../../features/verification/useProofMutation';
import { AppText } from '../../shared/ui/AppText';
import { DeleteAccountLink } from '../../widgets/auth/DeleteAccountLink';
import { FormScreen } from '../../widgets/auth/FormScreen';
import { DisplayNameField, ProfessionField } from '../../widgets/auth/ProfileFields';
import { SignOutBar } from '../../widgets/auth/SignOutBar';
import { UnsavedChangesGuard } from '../../widgets/auth/UnsavedChangesGuard';
import { ProofPhotoField } from '../../widgets/verification/ProofPhotoField';
import { RejectReasonNotice } from '../../widgets/verification/RejectReasonNotice';
import { UploadProgress } from '../../widgets/verification/UploadProgress';

/** The first submission, and each resubmission after a rejection. */
export const ProfileSetupScreen = (): ReactElement => {
  const { t } = useTranslation();
  const account = useAccount();
  const isFirstSubmission = account.verification === 'none';
  const { mutation, uploadProgress } = useProofMutation();
  const form = useForm<ProofValues>({
    defaultValues: {
      displayName: account.displayName ?? '',
      profession: account.profession ?? undefined,
    },
  });
  const submission = useFormSubmission(form, mutation);
  const photo = useController({ control: form.control, name: 'photo' }).field;
  const hasPhoto = photo.value !== undefined;

  const stepBar = (
    <SignOutBar>
      <AppText variant="label" color="textSecondary">
        {t('verification.setup.step')}
      </AppText>
    </SignOutBar>
  );

  return (
    <FormScreen
      topBar={isFirstSubmission ? stepBar : undefined}
      title={t('verification.setup.title')}
      message={t('verification.setup.message')}
      submission={submission}
      submitButton={{ label: t('verification.setup.submit'), isDisabled: !hasPhoto }}
      progress={<UploadProgress progress={uploadProgress} />}
    >
      <RejectReasonNotice />
      <DisplayNameField control={form.control} name="displayName" />
      <ProfessionField control={form.control} name="profession" />
      <ProofPhotoField
        value={photo.value}
        onChange={photo.onChange}
        isDisabled={submission.isPending}
      />
      {isFirstSubmission ? (
        <DeleteAccountLink />
      ) : (
        <UnsavedChangesGuard isActive={hasPhoto && (mutation.isIdle || mutation.isError)} />
      )}
    </FormScreen>
  );
};
