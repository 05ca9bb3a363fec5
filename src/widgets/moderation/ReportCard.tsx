import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostText, ReportedPost, ReportReason } from '../../shared/api/generated/api.schemas';
import { formatRelativeTime } from '../../shared/text/dates';
import type { Tone } from '../../shared/tokens/colors';
import { RADII, SIZES, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { MemberHeader } from '../discussions/MemberHeader';
import { DecisionButtons } from './DecisionButtons';
import { SuspensionButton } from './SuspensionButton';

const REASON_TONES: Record<ReportReason, Tone> = {
  patientData: 'danger',
  unsafeAdvice: 'warning',
  abuse: 'warning',
  spam: 'neutral',
  other: 'neutral',
};

export const ReportCard = memo(({ post }: { post: ReportedPost }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card role="article">
      <View style={styles.reasons}>
        {post.reasons.map(({ reason, count }) => (
          <Chip
            key={reason}
            tone={REASON_TONES[reason]}
            label={t('moderation.reasonCount', {
              reason: t(`discussions.report.reason.${reason}`),
              count,
            })}
          />
        ))}
      </View>
      <MemberHeader
        member={post.author}
        details={t(`moderation.stateChanged.${post.state}`, {
          time: formatRelativeTime(post.stateChangedAt),
        })}
        trailing={
          post.isAuthorSuspended && <Chip tone="danger" label={t('moderation.suspension.chip')} />
        }
      />
      {post.reportedTexts.map((text, index) => (
        <QuotedText key={index} caption={t(`moderation.asReported.${post.postType}`)} text={text} />
      ))}
      {post.editedText && (
        <QuotedText caption={t('moderation.editedSince')} text={post.editedText} />
      )}
      <ThreadLink post={post} />
      <DecisionButtons post={post} />
      {post.author && !post.author.isTrainer && (
        <SuspensionButton author={post.author} isSuspended={post.isAuthorSuspended} />
      )}
    </Card>
  );
});

const QuotedText = ({ caption, text }: { caption: string; text: PostText }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <AppText variant="footnote" color="textSecondary">
        {caption}
      </AppText>
      {text.title !== null && <AppText variant="bodyMedium">{text.title}</AppText>}
      <AppText variant="explanation">{text.body}</AppText>
    </View>
  );
};

const ThreadLink = ({ post }: { post: ReportedPost }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { threadId, threadTitle } = post;

  return (
    <Touchable style={styles.link} onPress={() => navigation.navigate('Thread', { threadId })}>
      <View style={styles.linkText}>
        <AppText variant="labelMedium" color="accentText">
          {post.postType === 'reply'
            ? t('moderation.replyTo', { threadTitle })
            : t('moderation.viewThread')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {post.themeTitle}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="iconMuted" />
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    quote: {
      gap: 2,
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: RADII.nested,
      backgroundColor: colors.surfaceMuted,
    },
    link: {
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingLeft: 4,
    },
    linkText: { flex: 1 },
  }),
);
