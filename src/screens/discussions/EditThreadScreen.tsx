import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DRAFT_KEYS, usePostDraft } from '../../features/discussions/postDrafts';
import { useUpdateThreadMutation } from '../../features/discussions/postMutations';
import type { ScreenProps } from '../../shared/navigation/routes';
import { ThreadEditor } from '../../widgets/discussions/ThreadEditor';

export const EditThreadScreen = ({
  navigation,
  route,
}: ScreenProps<'EditThread'>): ReactElement => {
  const { t } = useTranslation();
  const { threadId, ...content } = route.params;
  const draft = usePostDraft(DRAFT_KEYS.edit(threadId), content);
  const updateMutation = useUpdateThreadMutation(threadId);

  return (
    <ThreadEditor
      title={t('discussions.form.editThread')}
      submitLabel={t('common.save')}
      draft={draft}
      mutation={updateMutation}
      onSubmit={(request) =>
        updateMutation.mutate(request, { onSuccess: () => navigation.goBack() })
      }
    />
  );
};
