import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  type CustomBlockRenderer,
  type TNode,
  TNodeChildrenRenderer,
  useContentWidth,
} from 'react-native-render-html';

import { RADII } from '../../../shared/tokens/layout';
import { createStyleHook } from '../../../shared/tokens/useColors';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { extractText } from './extractText';
import { layOutTable } from './tableLayout';

const CELL_PADDING = 12;
/** Slightly above the mean character width of the cell font, so that words do not break. */
const CHARACTER_WIDTH = 8;
/** Text up to this length stays on one line, which keeps a dose with its unit. */
const MAX_UNWRAPPED_LENGTH = 16;
const MAX_LINE_LENGTH = 24;
const TARGET_LINE_COUNT = 3;

/** The cells of each row, across `thead` and `tbody`. */
function listRows(node: TNode): (readonly TNode[])[] {
  return node.tagName === 'tr' ? [node.children] : node.children.flatMap(listRows);
}

/** Characters per line that a cell needs. Rows are laid out separately, so widths are estimated. */
function estimateLineLength(cell: TNode | undefined): number {
  const text = cell ? extractText(cell) : '';
  return Math.max(
    ...text.split(' ').map((word) => word.length + 1),
    Math.min(text.length, MAX_UNWRAPPED_LENGTH),
    Math.min(text.length / TARGET_LINE_COUNT, MAX_LINE_LENGTH),
  );
}

/** Fills the available width. A wider table scrolls sideways under its pinned first column. */
export const TableRenderer: CustomBlockRenderer = ({ tnode }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(useContentWidth());
  const scrollX = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.value }],
  }));

  const rows = listRows(tnode);
  const preferredWidths = (rows[0] ?? []).map((_, columnIndex) => {
    const lineLength = Math.max(...rows.map((cells) => estimateLineLength(cells[columnIndex])));
    return lineLength * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
  });
  const { columnWidths, isScrollable, isPinned, snapOffsets } = layOutTable(
    preferredWidths,
    frameWidth,
  );

  const renderCell = (cell: TNode, columnIndex: number) => (
    <Animated.View
      key={columnIndex}
      role={cell.tagName === 'th' ? 'columnheader' : 'cell'}
      style={[
        styles.cell,
        cell.tagName === 'th' && styles.headerCell,
        { width: columnWidths[columnIndex] },
        isPinned && columnIndex === 0 && [styles.pinnedCell, pinnedOffsetStyle],
      ]}
    >
      <TNodeChildrenRenderer tnode={cell} />
    </Animated.View>
  );

  return (
    <View style={styles.container}>
      {isScrollable && (
        <View aria-hidden style={styles.hint}>
          <Icon icon={MoveHorizontal} color="iconMuted" size={16} />
          <AppText variant="footnote" color="textSecondary" style={styles.hintText}>
            {t('sheets.article.scrollHint')}
          </AppText>
        </View>
      )}
      <View style={styles.frame}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          decelerationRate="fast"
          snapToOffsets={snapOffsets}
          tabIndex={isScrollable ? 0 : undefined}
          contentContainerStyle={styles.fullWidth}
          onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
          onScroll={trackScrollOffset}
        >
          <View role="table" style={styles.fullWidth}>
            {rows.map((cells, rowIndex) => (
              <View key={rowIndex} role="row" style={[styles.row, rowIndex > 0 && styles.bodyRow]}>
                {cells.map(renderCell)}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: { gap: 6, paddingTop: 2 },
    frame: {
      borderWidth: 1,
      borderColor: colors.track,
      borderRadius: RADII.nested,
      overflow: 'hidden',
    },
    fullWidth: { flexGrow: 1 },
    row: { flexDirection: 'row' },
    bodyRow: { borderTopWidth: 1, borderTopColor: colors.track },
    cell: {
      flexGrow: 1,
      paddingHorizontal: CELL_PADDING,
      paddingVertical: 9,
      backgroundColor: colors.surface,
    },
    headerCell: { backgroundColor: colors.surfaceMuted },
    pinnedCell: { zIndex: 1, borderRightWidth: 1, borderRightColor: colors.track },
    hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: CELL_PADDING },
    hintText: { flex: 1 },
  }),
);
