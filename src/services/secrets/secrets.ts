/** Where the session token is kept. */
export interface Secrets {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}
