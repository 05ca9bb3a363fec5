import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReasonDraft } from '../../features/verification/useDecisionMutation';
import type { PendingSubmission } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { validateLength } from '../../shared/text/validation';
import { Button } from '../../shared/ui/Button';
import { ChoiceField } from '../../shared/ui/ChoiceField';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { TextField } from '../../shared/ui/TextField';

const PRESET_NAMES = ['unreadable', 'expired', 'wrongDocument', 'mismatch'] as const;

type RejectionFormProps = {
  submission: PendingSubmission;
  isPending: boolean;
  onSubmit: (reason: string) => void;
  onCancel: () => void;
};

/** A preset fills in the reason, which the verifier can then edit. */
export const RejectionForm = ({
  submission,
  isPending,
  onSubmit,
  onCancel,
}: RejectionFormProps): ReactElement => {
  const { t } = useTranslation();
  const [reason, setReason] = useReasonDraft(submission.id);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const errorMessage = validateLength(reason, TEXT_LIMITS.RejectReason);
  const presets = PRESET_NAMES.map((name) => ({
    label: t(`verification.rejection.presets.${name}.label`),
    value: t(`verification.rejection.presets.${name}.text`),
  }));

  return (
    <>
      <ChoiceField
        label={t('verification.rejection.presetsLabel')}
        choices={presets}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('verification.rejection.reason')}
        hint={t('verification.rejection.hint', { name: submission.displayName })}
        value={reason}
        onChangeText={setReason}
        characterLimit={TEXT_LIMITS.RejectReason.maxLength}
        errorMessage={isErrorShown ? errorMessage : undefined}
      />
      <EqualColumns>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          variant="danger"
          label={t('verification.rejection.submit')}
          isLoading={isPending}
          onPress={() => (errorMessage ? setIsErrorShown(true) : onSubmit(reason))}
        />
      </EqualColumns>
    </>
  );
};
