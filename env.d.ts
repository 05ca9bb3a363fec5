/** Values that Babel inlines from `.env` or the environment; see `.env.example`. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const DEV_API_URL: string | undefined;
  export const SUPPORT_EMAIL: string | undefined;
  export const TERMS_URL: string | undefined;
  export const PRIVACY_URL: string | undefined;
}
