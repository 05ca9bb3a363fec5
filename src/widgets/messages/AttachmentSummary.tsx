import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

type AttachmentSummaryProps = { title: string; stem?: string | null; isMuted?: boolean };

/** Names the quiz and the question that a message is about. */
export const AttachmentSummary = ({
  title,
  stem,
  isMuted = false,
}: AttachmentSummaryProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.summary, isMuted && styles.muted]}>
      <Icon icon={Paperclip} color={isMuted ? 'textSecondary' : 'accentText'} size={20} />
      <View style={styles.text}>
        <AppText variant="labelBold">{title}</AppText>
        {Boolean(stem) && <AppText variant="label">{stem}</AppText>}
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      gap: 10,
      padding: SPACING.gap,
      borderRadius: RADII.nested,
      backgroundColor: colors.accentBackground,
    },
    muted: { backgroundColor: colors.surfaceMuted },
    text: { flex: 1 },
  }),
);
