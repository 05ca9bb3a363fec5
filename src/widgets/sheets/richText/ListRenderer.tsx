import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type CustomBlockRenderer, TNodeChildrenRenderer } from 'react-native-render-html';

import { AppText } from '../../../shared/ui/AppText';

const MARKER_CHARACTER_WIDTH = 9;

export const ListRenderer: CustomBlockRenderer = ({ tnode }) => {
  const { fontScale } = useWindowDimensions();
  const items = tnode.children.filter(({ tagName }) => tagName === 'li');
  const firstNumber = Number(tnode.attributes.start ?? 1);
  const formatMarker = (index: number): string =>
    tnode.tagName === 'ol' ? `${firstNumber + index}.` : '•';

  const { fontSize, lineHeight } = tnode.styles.nativeTextFlow;
  const minWidth = formatMarker(items.length - 1).length * MARKER_CHARACTER_WIDTH * fontScale;

  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <AppText
            variant="labelBold"
            color="accentText"
            align="right"
            style={{ fontSize, lineHeight, minWidth }}
          >
            {formatMarker(index)}
          </AppText>
          <View style={styles.content}>
            <TNodeChildrenRenderer tnode={item} />
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 8 },
  content: { flex: 1, gap: 6 },
});
