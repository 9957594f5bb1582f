declare namespace NodeJS {
  interface ProcessEnv {
    /** Points the app at the stand-in, and marks everything that it shows as sample data. */
    EXPO_PUBLIC_STAND_IN_URL?: string;
    CHROMIUM_PATH?: string;
    PATH?: string;
    SEED?: string;
  }
}
