/** The build settings, which .env.example describes. */
declare namespace NodeJS {
  interface ProcessEnv {
    APP_ID?: string;
    BUILD_NUMBER?: string;
    SENTRY_ORG?: string;
    SENTRY_PROJECT?: string;
    EXPO_PUBLIC_MAP_PROVIDER?: string;
    EXPO_PUBLIC_MAPBOX_TOKEN?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    EXPO_PUBLIC_WAHOO_CLIENT_ID?: string;
    EXPO_PUBLIC_WAHOO_REDIRECT_URI?: string;
    EXPO_PUBLIC_WAHOO_API_URL?: string;
    EXPO_PUBLIC_TERMS_URL?: string;
    EXPO_PUBLIC_PRIVACY_URL?: string;
  }
}
