import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager, type QueryClient } from "@tanstack/react-query";

import { type ApiClient, createApiClient } from "./api/api-client";
import { type AudioFocus, createAudioFocus } from "./audio-focus";
import { createQueryClient } from "./query-client";
import type { PlatformServices } from "./services/platform-services";
import { createSession, type Session } from "./session";

/** The entry point's services, and the objects built on them that live as long as the app. */
export type AppServices = PlatformServices & {
  api: ApiClient;
  session: Session;
  queryClient: QueryClient;
  audioFocus: AudioFocus;
};

export function createAppServices(platformServices: PlatformServices): AppServices {
  const queryClient = createQueryClient();
  const session = createSession({
    tokenStore: platformServices.tokenStore,
    async clearLocalData() {
      queryClient.clear();
      // `AsyncStorage.clear()` rejects on iOS when nothing has been stored yet.
      await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
      await platformServices.mediaFiles.deleteAllFiles();
    },
    reloadServerData: () => queryClient.invalidateQueries(),
  });
  const api = createApiClient({
    apiUrl: platformServices.apiUrl,
    getToken: () => session.store.getState().token,
    onUnauthorized: session.expireSession,
    onUnreachable: () => onlineManager.setOnline(false),
  });
  return { ...platformServices, api, session, queryClient, audioFocus: createAudioFocus() };
}
