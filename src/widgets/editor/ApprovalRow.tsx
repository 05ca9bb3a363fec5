import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartStatus } from '../../features/editor/checklist';
import { useApprovalMutation } from '../../features/editor/editorMutations';
import { describeAttribution } from '../../features/editor/editorText';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { DraftPart } from '../../shared/api/generated/api.schemas';
import { ListRow } from '../../shared/ui/ListRow';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { showErrorToast } from '../../shared/ui/toast';

/** A switch only while the server has exactly the content on screen, complete and unpublished. */
export const ApprovalRow = ({
  editor,
  part,
}: {
  editor: ThemeEditor;
  part: DraftPart;
}): ReactElement => {
  const { t } = useTranslation();
  const approvalMutation = useApprovalMutation(editor.draft.theme.id, part);
  const { digest, approval } = editor.draft.states[part];
  const status = getPartStatus(editor, part);
  const title = t('editor.approval.title');

  if (status === 'unsaved' || status === 'incomplete') {
    return <ListRow icon={ShieldCheck} title={title} subtitle={t(`editor.approval.${status}`)} />;
  }
  const subtitle = approval
    ? t('editor.approval.recordedBy', { attribution: describeAttribution(approval) })
    : t('editor.approval.unapproved');
  if (status === 'published') {
    return <ListRow icon={ShieldCheck} title={title} subtitle={subtitle} />;
  }
  return (
    <SwitchRow
      icon={ShieldCheck}
      title={title}
      subtitle={subtitle}
      value={approvalMutation.isPending ? approvalMutation.variables.approved : approval !== null}
      onChange={(approved) =>
        approvalMutation.mutate({ digest, approved }, { onError: showErrorToast })
      }
    />
  );
};
