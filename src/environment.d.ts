declare module '*.png' {
  const asset: number;
  export default asset;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SUPPORT_EMAIL?: string;
  }
}
