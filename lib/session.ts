import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionResponse } from "@/shared/api/auth";

import type { TokenStore } from "./services/token-store";

const USER_ID_KEY = "session-user-id";

export type SessionState =
  | { status: "signed_in"; token: string }
  /** `unreadable`: the token store failed, which does not mean signed out. `expired`: the server refused the token. */
  | { status: "restoring" | "unreadable" | "signed_out" | "expired"; token: null };

export type Session = {
  store: StoreApi<SessionState>;
  restoreSession(): Promise<void>;
  /** Runs `requestSession`, which creates a guest or verifies a code, and switches to the token that it returns. */
  startSession(requestSession: () => Promise<SessionResponse>): Promise<void>;
  /** Keeps the local data, in case the same user signs in again. */
  expireSession(rejectedToken: string): void;
  /** Deletes the token and all local data. */
  endSession(): Promise<void>;
};

type SessionOptions = { tokenStore: TokenStore; clearLocalData(): Promise<void>; reloadServerData(): Promise<void> };

export function createSession({ tokenStore, clearLocalData, reloadServerData }: SessionOptions): Session {
  const store = createStore<SessionState>(() => ({ status: "restoring", token: null }));
  // Sign-in revokes the guest's token before the new one arrives, so a 401 in between is not an expiry.
  let isReplacingToken = false;

  async function replaceToken(requestSession: () => Promise<SessionResponse>): Promise<void> {
    const { token, user } = await requestSession();
    // A guest who signs in is the same person, even though the user id can change.
    const isSameUser = store.getState().status === "signed_in" || (await AsyncStorage.getItem(USER_ID_KEY)) === user.id;
    if (!isSameUser) {
      await clearLocalData();
    }
    await Promise.all([tokenStore.writeToken(token), AsyncStorage.setItem(USER_ID_KEY, user.id)]);
    store.setState({ status: "signed_in", token });
  }

  return {
    store,
    async restoreSession() {
      try {
        const token = await tokenStore.readToken();
        store.setState(token === null ? { status: "signed_out", token } : { status: "signed_in", token });
      } catch {
        store.setState({ status: "unreadable", token: null });
      }
    },
    async startSession(requestSession) {
      isReplacingToken = true;
      try {
        await replaceToken(requestSession);
      } finally {
        isReplacingToken = false;
      }
      await reloadServerData();
    },
    expireSession(rejectedToken) {
      if (!isReplacingToken && store.getState().token === rejectedToken) {
        store.setState({ status: "expired", token: null });
      }
    },
    async endSession() {
      store.setState({ status: "signed_out", token: null });
      await tokenStore.deleteToken();
      await clearLocalData();
    },
  };
}
