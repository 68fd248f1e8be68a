import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "@/lib/services/token-store";

const TOKEN_KEY = "session-token";

export function createSecureTokenStore(): TokenStore {
  // A notification can launch the app while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
