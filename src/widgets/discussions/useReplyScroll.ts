import { type RefObject, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { ListRepliesOrder, Reply } from '../../shared/api/generated/api.schemas';

/** The bottom part of the list header, which holds the reply count and the order. */
const HEADING_HEIGHT = 44;

type ReplyScroll = {
  listProps: {
    ref: RefObject<FlatList<Reply> | null>;
    onContentSizeChange: (width: number, height: number) => void;
    onTouchStart: () => void;
  };
  measureHeader: (event: LayoutChangeEvent) => void;
  scrollToNewestReply: (order: ListRepliesOrder) => void;
};

/** Scrolls a reply list to its newest reply: under the header or at the end, by the list's order. */
export function useReplyScroll(): ReplyScroll {
  const listRef = useRef<FlatList<Reply>>(null);
  const headerHeightRef = useRef(0);
  // Rows are measured in batches, so the end keeps moving until the last one is laid out.
  const isFollowingEndRef = useRef(false);

  return {
    listProps: {
      ref: listRef,
      onContentSizeChange: (_width, height) => {
        if (isFollowingEndRef.current) {
          listRef.current?.scrollToOffset({ offset: height, animated: false });
        }
      },
      onTouchStart: () => {
        isFollowingEndRef.current = false;
      },
    },
    measureHeader: (event) => {
      headerHeightRef.current = event.nativeEvent.layout.height;
    },
    scrollToNewestReply: (order) => {
      isFollowingEndRef.current = order === 'oldestFirst';
      if (order === 'newestFirst') {
        const offset = headerHeightRef.current - HEADING_HEIGHT;
        listRef.current?.scrollToOffset({ offset, animated: false });
      }
    },
  };
}
