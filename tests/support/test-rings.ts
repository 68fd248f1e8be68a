import { ringUser } from "@/server/ringing/ring-user";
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

/** Moves the clock forward in one step, and runs the timers and the minute tick that become due. */
export async function advanceAndRunJobs(server: TestServer, durationMs: number): Promise<void> {
  await server.clock.advanceTime(durationMs);
  await server.runPendingJobs();
}

export function advanceToTime(server: TestServer, timestamp: string): Promise<void> {
  return advanceAndRunJobs(server, Date.parse(timestamp) - server.clock.now().getTime());
}

/** Returns the token of each push that rang, in order. */
export function listRungTokens(server: TestServer): string[] {
  return server.pushSender.messages.filter(({ channelId }) => channelId === RING_CHANNEL_ID).map(({ to }) => to);
}
