import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../features/account/accountQuery';
import type { Post } from '../../features/discussions/post';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';

export type PostAction = 'edit' | 'delete' | 'report' | 'block';

type PostMenuProps = { post: Post; onSelect: (action: PostAction) => void };

export const PostMenu = ({ post, onSelect }: PostMenuProps): ReactElement => {
  const { t } = useTranslation();
  // Trainers moderate every post, and their corrections must reach every member.
  const canBlock = useAccount().role !== 'trainer' && post.author?.isTrainer === false;

  if (post.isOwn) {
    return (
      <RowGroup>
        {!post.hidden && (
          <ListRow icon={Pencil} title={t('common.edit')} onPress={() => onSelect('edit')} />
        )}
        <ListRow icon={Trash} title={t('common.delete')} onPress={() => onSelect('delete')} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon={Flag}
        title={t('discussions.report.action')}
        subtitle={t('discussions.report.actionHint')}
        onPress={() => onSelect('report')}
      />
      {canBlock && (
        <ListRow
          icon={Ban}
          title={t('discussions.block.action')}
          subtitle={t('discussions.block.actionHint')}
          onPress={() => onSelect('block')}
        />
      )}
    </RowGroup>
  );
};
