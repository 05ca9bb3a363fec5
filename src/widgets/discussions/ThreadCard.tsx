import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMemberName, getProfessionLabel } from '../../features/discussions/post';
import type { Thread, ThreadKind } from '../../shared/api/generated/api.schemas';
import { formatRelativeTime } from '../../shared/text/dates';
import { joinDetails } from '../../shared/text/details';
import type { Tone } from '../../shared/tokens/colors';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { RemovedLabel } from './RemovedLabel';

const KIND_TONES: Record<ThreadKind, Tone> = { case: 'accent', question: 'warning' };

export const ThreadCard = memo(({ thread }: { thread: Thread }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, hidden } = thread;
  const kindLabel = t(`discussions.kind.${thread.kind}`);
  const time = formatRelativeTime(thread.createdAt);
  const byline = hidden ? null : joinDetails(getMemberName(author), getProfessionLabel(author));
  const label = joinDetails(
    kindLabel,
    thread.title ?? t('discussions.post.removed'),
    byline,
    author?.isTrainer && t('discussions.post.trainer'),
    time,
    t('discussions.replies.count', { count: thread.replyCount }),
  );

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Chip label={kindLabel} tone={hidden ? 'neutral' : KIND_TONES[thread.kind]} />
          {author?.isTrainer && <Chip label={t('discussions.post.trainer')} />}
          <AppText variant="caption" color="textSecondary" style={styles.time}>
            {time}
          </AppText>
        </View>
        {!hidden && (
          <View style={styles.text}>
            <AppText variant="bodyMedium">{thread.title}</AppText>
            <AppText variant="label" color="textSecondary" numberOfLines={2}>
              {thread.body?.replace(/\n+/g, ' ')}
            </AppText>
          </View>
        )}
        <View style={styles.footer}>
          {hidden ? (
            <RemovedLabel />
          ) : (
            <AppText variant="caption" color="textSecondary" style={styles.byline}>
              {byline}
            </AppText>
          )}
          <Icon icon={MessageCircle} color="textSecondary" size={18} />
          <AppText variant="caption" color="textSecondary">
            {thread.replyCount}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  time: { marginLeft: 'auto' },
  text: { gap: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  byline: { flex: 1 },
});
