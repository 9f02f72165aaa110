declare namespace NodeJS {
  interface ProcessEnv {
    /** Inlined by the bundler. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
