export type SheetRoutes = {
  Sheet: { themeId: string };
};
