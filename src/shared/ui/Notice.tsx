import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Tone, TONE_COLORS } from '../tokens/colors';
import { RADII, SPACING } from '../tokens/layout';
import { useColors } from '../tokens/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type NoticeProps = {
  /** A `danger` notice is announced to screen readers. */
  tone?: Tone;
  icon?: LucideIcon;
  /** An emphasised first sentence. */
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export const Notice = ({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactElement => {
  const colors = useColors();
  const { text, background } = TONE_COLORS[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={text} size={20} />
      <View style={styles.content}>
        <AppText variant="label">
          {title !== undefined && <AppText variant="labelBold">{title} </AppText>}
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={text} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
  content: { flex: 1 },
  // The margins absorb the padding of the button's 44-point target.
  action: { alignSelf: 'flex-start', marginLeft: -4, marginTop: -6, marginBottom: -12 },
});
