import { createUnavailableBilling } from "@/lib/services/billing";
import type { MediaFiles } from "@/lib/services/media-files";
import type { PlatformServices } from "@/lib/services/platform-services";
import type { TokenStore } from "@/lib/services/token-store";

import { API_URL } from "./fake-api";
import { createFakeCallAudio, type FakeCallAudio } from "./fake-call-audio";
import { createFakeMediaAudio, type FakeMediaAudio } from "./fake-media-audio";
import { createFakePushNotifications, type FakePushNotifications } from "./fake-push-notifications";

export type FakeServices = PlatformServices & {
  callAudio: FakeCallAudio;
  mediaAudio: FakeMediaAudio;
  pushNotifications: FakePushNotifications;
};

export function createFakeTokenStore(initialToken: string | null): TokenStore {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export function createFakeMediaFiles(): MediaFiles {
  return {
    writeTemporaryFile: jest.fn((_bytes, extension) => `file:///cache/temporary.${extension}`),
    persistFile: jest.fn(async (uri) => uri.replace("file:///cache/", "")),
    getPersistedUri: (fileId) => `file:///documents/${fileId}`,
    pickPhoto: jest.fn(async () => ({
      status: "picked" as const,
      photo: { uri: "file:///cache/picked.heic", mimeType: "image/heic" },
    })),
    recoverPickedPhoto: jest.fn(async () => ({ status: "cancelled" as const })),
    downscalePhoto: jest.fn(async (_uri, format) => ({
      uri: `file:///cache/photo.${format}`,
      widthPx: 1_600,
      heightPx: 1_200,
    })),
    openFile: jest.fn(async () => new Blob(["file content"])),
    deleteFile: jest.fn(),
    deleteAllFiles: jest.fn(async () => {}),
    shareJsonFile: jest.fn(async () => {}),
  };
}

export function createFakeServices(token: string | null): FakeServices {
  return {
    apiUrl: API_URL,
    billing: createUnavailableBilling(),
    callAudio: createFakeCallAudio(),
    mediaAudio: createFakeMediaAudio(),
    mediaFiles: createFakeMediaFiles(),
    pushNotifications: createFakePushNotifications(),
    tokenStore: createFakeTokenStore(token),
    openCallConnection: jest.fn(),
    openSystemSettings: jest.fn(),
  };
}
