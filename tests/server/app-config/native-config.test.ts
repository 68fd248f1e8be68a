import { execFile } from "node:child_process";
import fs from "node:fs";
import { promisify } from "node:util";
import { beforeAll, describe, expect, it } from "vitest";

import { OFFLINE_EXPO_ENVIRONMENT } from "@/scripts/expo-environment";
import { calculateDurationMs } from "@/shared/audio/pcm";
import { decodeWav } from "@/shared/audio/wav";

type ManifestElement = { $: Record<string, string> };
type NativeConfig = {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: {
      manifest: {
        "uses-permission": ManifestElement[];
        application: [{ activity: ManifestElement[]; "meta-data": ManifestElement[] }];
      };
    };
  };
};

let nativeConfig: NativeConfig;

beforeAll(async () => {
  const cliArguments = ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"];
  const { stdout } = await promisify(execFile)(process.execPath, cliArguments, { env: OFFLINE_EXPO_ENVIRONMENT });
  nativeConfig = JSON.parse(stdout)._internal.modResults;
}, 120_000);

describe("the generated iOS project", () => {
  it("is entitled to time-sensitive pushes", () => {
    expect(nativeConfig.ios.entitlements).toEqual({
      "aps-environment": expect.any(String),
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  it.each(["NSMicrophoneUsageDescription", "NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"])(
    "explains %s in the app's own words",
    (key) => {
      expect(nativeConfig.ios.infoPlist[key]).toMatch(/^Ouiallo .* tutor/);
    },
  );

  it.each(["NSFaceIDUsageDescription", "UIBackgroundModes"])("omits %s, which the app does not use", (key) => {
    expect(nativeConfig.ios.infoPlist).not.toHaveProperty(key);
  });
});

describe("the generated Android manifest", () => {
  it("adds only the permissions that the app uses", () => {
    const permissions = nativeConfig.android.manifest.manifest["uses-permission"]
      .filter((element) => element.$["tools:node"] !== "remove")
      .map((element) => element.$["android:name"]?.replace("android.permission.", ""));

    expect(permissions.toSorted()).toEqual([
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("names the notification icon", () => {
    expect(nativeConfig.android.manifest.manifest.application[0]["meta-data"]).toContainEqual({
      $: {
        "android:name": "com.google.firebase.messaging.default_notification_icon",
        "android:resource": "@drawable/notification_icon",
      },
    });
  });

  it("does not show the app above the lock screen", () => {
    const [mainActivity] = nativeConfig.android.manifest.manifest.application[0].activity;

    expect(mainActivity?.$).not.toHaveProperty("android:showWhenLocked");
  });
});

describe("the ringtone", () => {
  function readDurationMs(fileName: string): number {
    return calculateDurationMs(decodeWav(fs.readFileSync(`assets/sounds/${fileName}`)));
  }

  it("is under the 30 s that iOS allows", () => {
    expect(readDurationMs("incoming_call.wav")).toBeLessThan(30_000);
  });

  it("lasts the whole ring on Android", () => {
    expect(readDurationMs("incoming_call_long.wav")).toBe(45_000);
  });
});
