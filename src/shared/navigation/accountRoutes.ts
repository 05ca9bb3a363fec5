export type AccountRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  AccountLoad: undefined;
};
