import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import { useProfileMutation } from '../../features/auth/accountMutations';
import { useFormSubmission } from '../../features/auth/useFormSubmission';
import type { ProfileUpdate } from '../../shared/api/generated/api.schemas';
import { openLink } from '../../shared/navigation/openLink';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useAppConfig } from '../../shared/services/environment';
import { Notice } from '../../shared/ui/Notice';
import { showToast } from '../../shared/ui/toast';
import { FormScreen } from '../../widgets/auth/FormScreen';
import { DisplayNameField, ProfessionField } from '../../widgets/auth/ProfileFields';
import { UnsavedChangesGuard } from '../../widgets/auth/UnsavedChangesGuard';

export const EditProfileScreen = ({ navigation }: ScreenProps<'EditProfile'>): ReactElement => {
  const { t } = useTranslation();
  const { supportEmail } = useAppConfig();
  const { displayName, profession, role } = useAccount();
  const isStaff = role !== 'learner';
  const mutation = useProfileMutation();
  const form = useForm<ProfileUpdate>({
    defaultValues: { displayName: displayName ?? '', profession: isStaff ? profession : null },
  });
  const submission = useFormSubmission(form, mutation, {
    onSuccess: () => {
      showToast(t('auth.profile.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('auth.profile.title')}
      message={t('auth.profile.message')}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <DisplayNameField control={form.control} name="displayName" />
      {isStaff && <ProfessionField control={form.control} name="profession" />}
      {!isStaff && profession !== null && (
        <Notice
          icon={ShieldCheck}
          title={t('auth.profile.professionLocked', {
            profession: t(`common.profession.${profession}`),
          })}
          message={t('auth.profile.professionLockedMessage')}
          action={{
            label: t('auth.about.support'),
            onPress: () => openLink(`mailto:${supportEmail}`),
          }}
        />
      )}
      <UnsavedChangesGuard
        isActive={form.formState.isDirty && (mutation.isIdle || mutation.isError)}
      />
    </FormScreen>
  );
};
