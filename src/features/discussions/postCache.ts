import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  ListRepliesOrder,
  Reply,
  Thread,
  ThreadKind,
} from '../../shared/api/generated/api.schemas';
import { type Page, updatePageItems } from '../../shared/api/queries';
import type { Post } from './post';

export type ThreadFilter = 'all' | ThreadKind;

type PostPages = InfiniteData<Page<Post>, string | null>;

const POST_LISTS_KEY = ['discussions', 'postLists'];
const THREAD_LISTS_KEY = [...POST_LISTS_KEY, 'threads'];

export const DISCUSSION_KEYS = {
  all: ['discussions'],
  themes: ['discussions', 'themes'],
  blocks: ['discussions', 'blocks'],
  thread: (threadId: string): QueryKey => ['discussions', 'thread', threadId],
  threads: (themeId: string, filter: ThreadFilter): QueryKey => [
    ...THREAD_LISTS_KEY,
    themeId,
    filter,
  ],
  replies: (threadId: string, order: ListRepliesOrder): QueryKey => [
    ...POST_LISTS_KEY,
    'replies',
    threadId,
    order,
  ],
};

export function findListedThread(queryClient: QueryClient, threadId: string): Thread | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Thread>>>({ queryKey: THREAD_LISTS_KEY })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((thread) => thread.id === threadId);
}

function updatePostLists(queryClient: QueryClient, updateItems: (posts: Post[]) => Post[]): void {
  queryClient.setQueriesData<PostPages>(
    { queryKey: POST_LISTS_KEY },
    (data) => data && updatePageItems(data, updateItems),
  );
}

export function replaceListedPost(queryClient: QueryClient, newPost: Post): void {
  updatePostLists(queryClient, (posts) =>
    posts.map((post) => (post.id === newPost.id ? newPost : post)),
  );
}

export function removeListedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): void {
  updatePostLists(queryClient, (posts) => posts.filter((post) => !isRemoved(post)));
}

/**
 * Adds the author's new reply to a cached list, and returns the order of that list. The end of
 * `oldestFirst` is within reach only if the list has one page; otherwise `newestFirst` is used.
 */
export function insertListedReply(queryClient: QueryClient, reply: Reply): ListRepliesOrder {
  const getFirstPage = (order: ListRepliesOrder): Page<Post> | undefined =>
    queryClient.getQueryData<PostPages>(DISCUSSION_KEYS.replies(reply.threadId, order))?.pages[0];

  const order = getFirstPage('oldestFirst')?.nextCursor === null ? 'oldestFirst' : 'newestFirst';
  const page = getFirstPage(order) ?? { items: [], nextCursor: null };
  const otherReplies = page.items.filter(({ id }) => id !== reply.id);
  const items = order === 'oldestFirst' ? [...otherReplies, reply] : [reply, ...otherReplies];

  const queryKey = DISCUSSION_KEYS.replies(reply.threadId, order);
  queryClient.setQueryData<PostPages>(queryKey, {
    pages: [{ ...page, items }],
    pageParams: [null],
  });
  queryClient.invalidateQueries({ queryKey });
  return order;
}
