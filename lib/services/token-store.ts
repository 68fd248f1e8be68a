export type TokenStore = {
  /** Resolves with null if no token is stored, and rejects if the store cannot be read. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};
