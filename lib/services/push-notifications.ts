import type { PushRegistration } from "@/shared/api/ringing";

import type { PermissionStatus } from "./media-audio";

/** `receive`: an alert arrived in the foreground. `open`: the learner tapped it. The others are its buttons. */
export type CallAlertEvent = { callId: string; action: "receive" | "open" | "accept" | "decline" };

export type PushNotifications = {
  /** `undetermined` means that the system's prompt can still be shown. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects while offline, and in a build without push credentials. */
  getRegistration(): Promise<PushRegistration>;
  /** Also reports the alert that launched the app, once. Returns a function that removes the listener. */
  addAlertListener(listener: (event: CallAlertEvent) => void): () => void;
  /** Removes the app's alerts from the system's list, which stops their sound. */
  dismissAlerts(): Promise<void>;
  /** Stops pushes to this phone until the next `getRegistration`, without the server. Never rejects. */
  unregisterDevice(): Promise<void>;
};

/** The length of each vibration of a ring, and of the pause between two. */
export const RING_VIBRATION_MS = 1_000;
