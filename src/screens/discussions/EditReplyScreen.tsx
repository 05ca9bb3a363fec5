import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DRAFT_KEYS, usePostDraft } from '../../features/discussions/postDrafts';
import { useUpdateReplyMutation } from '../../features/discussions/postMutations';
import { useDraftForm } from '../../features/discussions/useDraftForm';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import type { ScreenProps } from '../../shared/navigation/routes';
import { validateLength } from '../../shared/text/validation';
import { FormTextField } from '../../shared/ui/FormTextField';
import { PostEditor } from '../../widgets/discussions/PostEditor';

export const EditReplyScreen = ({ navigation, route }: ScreenProps<'EditReply'>): ReactElement => {
  const { t } = useTranslation();
  const { replyId, body } = route.params;
  const draft = usePostDraft(DRAFT_KEYS.edit(replyId), { body });
  const { control, handleSubmit } = useDraftForm(draft);
  const updateMutation = useUpdateReplyMutation(replyId);
  const submitForm = handleSubmit((request) =>
    updateMutation.mutate(request, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <PostEditor
      title={t('discussions.form.editReply')}
      submitLabel={t('common.save')}
      draft={draft}
      mutation={updateMutation}
      onSubmit={submitForm}
    >
      <FormTextField
        multiline
        autoFocus
        control={control}
        name="body"
        validate={(text) => validateLength(text, TEXT_LIMITS.ReplyBody)}
        characterLimit={TEXT_LIMITS.ReplyBody.maxLength}
        label={t('discussions.form.reply')}
        hint={t('discussions.form.privacyHint')}
        autoComplete="off"
      />
    </PostEditor>
  );
};
