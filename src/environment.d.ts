declare module '*.png' {
  const asset: number;
  export default asset;
}

declare namespace NodeJS {
  interface ProcessEnv {
    [name: `EXPO_PUBLIC_${string}`]: string | undefined;
  }
}
