import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DRAFT_KEYS, usePostDraft } from '../../features/discussions/postDrafts';
import { useCreateThreadMutation } from '../../features/discussions/postMutations';
import type { UpdateThreadRequest } from '../../shared/api/generated/api.schemas';
import type { ScreenProps } from '../../shared/navigation/routes';
import { ThreadEditor } from '../../widgets/discussions/ThreadEditor';

export const NewThreadScreen = ({ navigation, route }: ScreenProps<'NewThread'>): ReactElement => {
  const { t } = useTranslation();
  const { themeId, themeTitle, kind } = route.params;
  const draft = usePostDraft(DRAFT_KEYS.newThread(themeId), { kind, title: '', body: '' });
  const createMutation = useCreateThreadMutation();

  const postThread = (content: UpdateThreadRequest): void =>
    createMutation.mutate(
      { ...content, id: draft.postId, themeId },
      { onSuccess: (thread) => navigation.replace('Thread', { threadId: thread.id }) },
    );

  return (
    <ThreadEditor
      title={t('discussions.threads.newPost')}
      themeTitle={themeTitle}
      submitLabel={t('discussions.form.post')}
      draft={draft}
      mutation={createMutation}
      onSubmit={postThread}
    />
  );
};
