import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { settleApp } from './renderApp';

const VIEWPORT = { width: 390, height: 700 };
const ROW_HEIGHT = 100;

/** Scrolls the last mounted list to its end. Jest has no layout, so this reports one first. */
export async function scrollListToEnd() {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  const scrollView = list.findByType(ScrollView);
  const contentSize = { ...VIEWPORT, height: list.props.data.length * ROW_HEIGHT };

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  for (const cell of list.findAll(({ props }) => 'item' in props, { deep: false })) {
    const layout = { ...VIEWPORT, x: 0, y: cell.props.index * ROW_HEIGHT, height: ROW_HEIGHT };
    fireEvent(cell.findByType('View'), 'layout', { nativeEvent: { layout } });
  }
  fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y: contentSize.height - VIEWPORT.height },
      contentSize,
      layoutMeasurement: VIEWPORT,
    },
  });
  await settleApp();
}
