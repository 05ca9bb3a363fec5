export type EditorRoutes = {
  EditorThemes: undefined;
};
