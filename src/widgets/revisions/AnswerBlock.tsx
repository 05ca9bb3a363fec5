import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../shared/tokens/layout';
import { useColors } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

const KIND_STYLES = {
  earlierAnswer: {
    icon: RotateCcwClock,
    background: 'surfaceMuted',
    label: 'textSecondary',
    text: 'textSecondary',
  },
  currentAnswer: {
    icon: CircleCheck,
    background: 'successBackground',
    label: 'successText',
    text: 'textPrimary',
  },
} as const;

type AnswerBlockProps = {
  kind: keyof typeof KIND_STYLES;
  optionTexts: string[];
  /** The other version's options. Those that it lacks are emphasised. */
  comparedTexts?: string[];
};

/** The correct options of one version of a question. */
export const AnswerBlock = ({
  kind,
  optionTexts,
  comparedTexts = [],
}: AnswerBlockProps): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, background, label, text } = KIND_STYLES[kind];

  return (
    <View accessible style={[styles.block, { backgroundColor: colors[background] }]}>
      <View style={styles.labelRow}>
        <Icon icon={icon} color={label} size={16} strokeWidth={2} />
        <AppText variant="chip" color={label} style={styles.label}>
          {t(`revisions.${kind}`)}
        </AppText>
      </View>
      {optionTexts.map((optionText, index) => (
        <AppText
          key={index}
          variant={comparedTexts.includes(optionText) ? 'label' : 'labelBold'}
          color={text}
        >
          {optionText}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  block: { flexGrow: 1, gap: 8, padding: 12, borderRadius: RADII.nested },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
