export type MessageRoutes = {
  Messages: undefined;
};
