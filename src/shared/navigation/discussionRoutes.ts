import type { ThreadKind } from '../api/generated/api.schemas';

type ThemeParams = { themeId: string; themeTitle: string };

export type DiscussionRoutes = {
  DiscussionThemes: undefined;
  Threads: ThemeParams;
  Thread: { threadId: string };
  NewThread: ThemeParams & { kind: ThreadKind };
  EditThread: { threadId: string; kind: ThreadKind; title: string; body: string };
  EditReply: { replyId: string; body: string };
  BlockedMembers: undefined;
  Reports: undefined;
  SuspendedMembers: undefined;
};
