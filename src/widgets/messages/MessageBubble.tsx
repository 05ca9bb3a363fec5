import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildMessageCaption, isOutgoing } from '../../features/messages/messageText';
import type { TrainerMessage } from '../../shared/api/generated/api.schemas';
import type { ConversationSide } from '../../shared/navigation/messageRoutes';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';

type MessageBubbleProps = { message: TrainerMessage; side: ConversationSide };

export const MessageBubble = ({ message, side }: MessageBubbleProps): ReactElement => {
  const styles = useStyles();
  const isOwn = isOutgoing(message, side);
  return (
    <View style={[styles.message, isOwn ? styles.outgoing : styles.incoming]}>
      <View style={[styles.bubble, isOwn ? styles.outgoingBubble : styles.incomingBubble]}>
        <AppText selectable color={isOwn ? 'onBrand' : 'textPrimary'}>
          {message.body}
        </AppText>
      </View>
      <AppText variant="footnote" color="textSecondary" style={styles.caption}>
        {buildMessageCaption(message, side)}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    message: { gap: 4 },
    incoming: { alignItems: 'flex-start', paddingRight: 40 },
    outgoing: { alignItems: 'flex-end', paddingLeft: 40 },
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: SPACING.card,
      paddingVertical: 11,
      borderRadius: RADII.nested,
    },
    incomingBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surface },
    outgoingBubble: { borderBottomRightRadius: 6, backgroundColor: colors.accentSolid },
    caption: { paddingHorizontal: 6 },
  }),
);
