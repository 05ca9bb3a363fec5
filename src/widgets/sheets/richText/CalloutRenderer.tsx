import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type CustomBlockRenderer, TNodeChildrenRenderer } from 'react-native-render-html';

import { TONE_COLORS } from '../../../shared/tokens/colors';
import { RADII, SPACING } from '../../../shared/tokens/layout';
import { useColors } from '../../../shared/tokens/useColors';
import { Icon } from '../../../shared/ui/Icon';

const CALLOUT_STYLES = {
  warning: { icon: TriangleAlert, ...TONE_COLORS.warning },
  note: { icon: Info, ...TONE_COLORS.accent },
};

export const CalloutRenderer: CustomBlockRenderer = ({ tnode }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const kind = tnode.hasClass('warning') ? 'warning' : 'note';
  const { icon, text, background } = CALLOUT_STYLES[kind];

  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      <View accessible role="img" aria-label={t(`sheets.article.${kind}`)}>
        <Icon icon={icon} color={text} size={20} />
      </View>
      <View style={styles.content}>
        <TNodeChildrenRenderer tnode={tnode} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: 14,
    borderRadius: RADII.control,
  },
  content: { flex: 1, gap: 8 },
});
