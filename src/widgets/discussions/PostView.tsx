import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMemberName, isThread, type Post } from '../../features/discussions/post';
import { formatRelativeTime } from '../../shared/text/dates';
import { joinDetails } from '../../shared/text/details';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';
import { MemberHeader } from './MemberHeader';
import { RemovedLabel } from './RemovedLabel';

type PostViewProps = { post: Post; onOpenMenu: (post: Post) => void };

/** The author and the full text of a thread or a reply. */
export const PostView = ({ post, onOpenMenu }: PostViewProps): ReactElement => {
  const { t } = useTranslation();
  const menuButton = (
    <View style={styles.menuButton}>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={
          post.isOwn
            ? t('discussions.post.ownOptions')
            : t('discussions.post.options', { name: getMemberName(post.author) })
        }
        onPress={() => onOpenMenu(post)}
      />
    </View>
  );

  if (post.hidden) {
    return (
      <View style={styles.hiddenPost}>
        <RemovedLabel />
        {post.isOwn && menuButton}
      </View>
    );
  }
  return (
    <View style={styles.post}>
      <MemberHeader
        member={post.author}
        details={joinDetails(
          formatRelativeTime(post.createdAt),
          post.editedAt && t('discussions.post.edited'),
        )}
        trailing={menuButton}
      />
      <View style={styles.text}>
        {isThread(post) && (
          <AppText selectable role="heading" variant="heading">
            {post.title}
          </AppText>
        )}
        <AppText selectable>{post.body}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  post: { gap: 10 },
  hiddenPost: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 6 },
  // The margins absorb the padding of the button's 44-point target.
  menuButton: { marginVertical: -10, marginRight: -8 },
});
