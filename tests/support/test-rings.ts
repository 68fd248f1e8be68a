import { ringUser } from "@/dev/server/ring-user";
import type { Slot } from "@/shared/api/schedule";
import { RING_CHANNEL_ID } from "@/shared/call-alerts";

import type { TestServer } from "./test-server";
import type { TestUser } from "./test-users";

export const PUSH_TOKEN = "ExponentPushToken[first-phone]";

/** Slots are enabled unless they say otherwise. */
export async function saveSlots(user: TestUser, slots: (Omit<Slot, "enabled"> & Partial<Slot>)[]): Promise<void> {
  await user.api
    .put("/schedule")
    .send({ slots: slots.map((slot) => ({ enabled: true, ...slot })) })
    .expect(200);
}

export async function registerDevice(user: TestUser, pushToken = PUSH_TOKEN): Promise<void> {
  await user.api.put("/push-token").send({ pushToken, platform: "ios" }).expect(204);
}

/** Rings `user` now, and returns the call's id. */
export async function startRing(server: TestServer, user: TestUser): Promise<string> {
  await ringUser(server, user.id);
  return (await user.api.get("/calls/ringing")).body.call.id;
}

/** Returns the token of each push that rang, in order. */
export function listRingPushTokens(server: TestServer): string[] {
  return server.pushSender.messages.filter(({ channelId }) => channelId === RING_CHANNEL_ID).map(({ to }) => to);
}
