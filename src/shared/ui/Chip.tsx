import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../tokens/colors';
import { RADII } from '../tokens/layout';
import { useColors } from '../tokens/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ChipProps = { label: string; tone?: Tone; icon?: LucideIcon };

export const Chip = ({ label, tone = 'accent', icon }: ChipProps): ReactElement => {
  const colors = useColors();
  const { text, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={text} size={14} strokeWidth={2.25} />}
      <AppText variant="chip" color={text} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
