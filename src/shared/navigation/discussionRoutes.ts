export type DiscussionRoutes = {
  Threads: { themeId: string; themeTitle: string };
};
