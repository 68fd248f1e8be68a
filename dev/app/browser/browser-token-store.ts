import type { TokenStore } from "@/lib/services/token-store";

export const BROWSER_TOKEN_KEY = "session-token";

export function createBrowserTokenStore(): TokenStore {
  return {
    readToken: async () => localStorage.getItem(BROWSER_TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(BROWSER_TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(BROWSER_TOKEN_KEY),
  };
}
