import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type CustomBlockRenderer,
  type CustomTagRendererRecord,
  type RenderersProps,
  RenderHTML,
  TNodeChildrenRenderer,
  type TRenderEngineConfig,
} from 'react-native-render-html';

import { openLink } from '../../../shared/navigation/openLink';
import { SPACING } from '../../../shared/tokens/layout';
import { FONT_FAMILIES, TEXT_STYLES } from '../../../shared/tokens/typography';
import { createStyleHook } from '../../../shared/tokens/useColors';
import { CalloutRenderer } from './CalloutRenderer';
import { ListRenderer } from './ListRenderer';
import { ScriptRenderer } from './ScriptRenderer';
import { TableRenderer } from './TableRenderer';

const BodyRenderer: CustomBlockRenderer = ({ tnode }) => (
  <View style={styles.body}>
    <TNodeChildrenRenderer tnode={tnode} />
  </View>
);

const RENDERERS: CustomTagRendererRecord = {
  aside: CalloutRenderer,
  body: BodyRenderer,
  ol: ListRenderer,
  sub: ScriptRenderer,
  sup: ScriptRenderer,
  table: TableRenderer,
  ul: ListRenderer,
};

const RENDERERS_PROPS: Partial<RenderersProps> = { a: { onPress: (_event, url) => openLink(url) } };

/** Renders a sheet's sanitised HTML. */
export const RichText = memo(({ html }: { html: string }): ReactElement => {
  const { width } = useWindowDimensions();
  const engineConfig = useEngineConfig();
  return (
    <RenderHTML
      {...engineConfig}
      source={{ html }}
      contentWidth={width - 2 * SPACING.card}
      renderers={RENDERERS}
      renderersProps={RENDERERS_PROPS}
    />
  );
});

// Every option is explicit, because React 19 ignores the library's `defaultProps`.
const useEngineConfig = createStyleHook((colors): TRenderEngineConfig => ({
  // The library's own styles set `fontWeight`, which does not select an asset font on Android.
  enableUserAgentStyles: false,
  enableCSSInlineProcessing: false,
  emSize: TEXT_STYLES.body.fontSize,
  systemFonts: Object.values(FONT_FAMILIES),
  baseStyle: { ...TEXT_STYLES.body, lineHeight: 24, color: colors.textPrimary },
  tagsStyles: {
    a: { color: colors.accentText, textDecorationLine: 'underline' },
    aside: TEXT_STYLES.explanation,
    h2: { ...TEXT_STYLES.heading, marginTop: 8, marginBottom: -6 },
    h3: { fontFamily: FONT_FAMILIES.semiBold, marginTop: 4, marginBottom: -8 },
    strong: { fontFamily: FONT_FAMILIES.semiBold },
    td: TEXT_STYLES.label,
    th: TEXT_STYLES.labelBold,
  },
}));

const styles = StyleSheet.create({
  body: { gap: SPACING.gap },
});
