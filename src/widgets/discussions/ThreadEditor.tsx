import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostDraft } from '../../features/discussions/postDrafts';
import { useDraftForm } from '../../features/discussions/useDraftForm';
import { ThreadKind, type UpdateThreadRequest } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { validateLength } from '../../shared/text/validation';
import { SIZES } from '../../shared/tokens/layout';
import { ChoiceField } from '../../shared/ui/ChoiceField';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { FormTextField } from '../../shared/ui/FormTextField';
import { Notice } from '../../shared/ui/Notice';
import { PostEditor, type PostEditorProps } from './PostEditor';

const KINDS = Object.values(ThreadKind);

type ThreadContent = Omit<UpdateThreadRequest, 'identifiesNoPatient'>;

type ThreadEditorProps = Pick<PostEditorProps, 'title' | 'submitLabel' | 'mutation'> & {
  themeTitle?: string;
  draft: PostDraft<ThreadContent>;
  onSubmit: (request: UpdateThreadRequest) => void;
};

export const ThreadEditor = ({
  themeTitle,
  draft,
  onSubmit,
  ...editorProps
}: ThreadEditorProps): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, setFocus } = useDraftForm(draft);
  const { field: kindField } = useController({ control, name: 'kind' });
  const [isConfirmingCase, setIsConfirmingCase] = useState(false);

  const submitForm = handleSubmit((content) => {
    if (content.kind === 'case') {
      setIsConfirmingCase(true);
    } else {
      onSubmit({ ...content, identifiesNoPatient: false });
    }
  });

  const submitConfirmedCase = (): void => {
    setIsConfirmingCase(false);
    onSubmit({ ...getValues(), identifiesNoPatient: true });
  };

  return (
    <PostEditor {...editorProps} draft={draft} onSubmit={submitForm}>
      {themeTitle !== undefined && (
        <Notice icon={MessagesSquare} message={t('discussions.form.theme', { themeTitle })} />
      )}
      <ChoiceField
        label={t('discussions.form.kind')}
        choices={KINDS.map((value) => ({ value, label: t(`discussions.kind.${value}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="title"
        validate={(title) => validateLength(title, TEXT_LIMITS.ThreadTitle)}
        characterLimit={TEXT_LIMITS.ThreadTitle.maxLength}
        label={t('discussions.form.title')}
        placeholder={t(`discussions.form.titlePlaceholder.${kindField.value}`)}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
        style={styles.titleInput}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        validate={(body) => validateLength(body, TEXT_LIMITS.ThreadBody)}
        characterLimit={TEXT_LIMITS.ThreadBody.maxLength}
        label={t('discussions.form.body')}
        placeholder={t(`discussions.form.bodyPlaceholder.${kindField.value}`)}
        hint={t('discussions.form.privacyHint')}
        autoComplete="off"
        style={styles.bodyInput}
      />
      <ConfirmDialog
        isOpen={isConfirmingCase}
        isDestructive={false}
        title={t('discussions.caseCheck.title')}
        message={t('discussions.caseCheck.message')}
        confirmLabel={t('discussions.caseCheck.confirm')}
        cancelLabel={t('discussions.caseCheck.cancel')}
        onConfirm={submitConfirmedCase}
        onCancel={() => setIsConfirmingCase(false)}
      />
    </PostEditor>
  );
};

const styles = StyleSheet.create({
  titleInput: { minHeight: SIZES.touchTarget },
  bodyInput: { minHeight: 200 },
});
