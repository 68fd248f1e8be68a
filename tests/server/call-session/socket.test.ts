import { describe, expect } from "vitest";

import { SECOND_MS } from "@/shared/durations";
import { connectToCall, startCall } from "@/tests/support/call-client";
import { createSilence } from "@/tests/support/call-client-audio";
import { openCallSocket } from "@/tests/support/call-client-socket";
import { insertActiveCall } from "@/tests/support/test-calls";
import { createLearner } from "@/tests/support/test-users";

import { it } from "./fixtures";

const UNKNOWN_CALL_ID = "00000000-0000-4000-8000-000000000000";

describe("socket authentication", () => {
  it("refuses an unknown token", async ({ server, learner }) => {
    const { id } = await insertActiveCall(server, learner.id);

    const call = await connectToCall(server, { token: "unknown" }, id);
    await call.waitForClose();

    expect(call.events).toEqual([{ type: "error", code: "unauthorized" }]);
  });

  it("refuses another user's call", async ({ server, learner, subscriber }) => {
    const { id } = await insertActiveCall(server, learner.id);

    const call = await connectToCall(server, subscriber, id);
    await call.waitForClose();

    expect(call.events).toEqual([{ type: "error", code: "not_found" }]);
  });

  it("closes a socket whose first frame is not authenticate", async ({ server }) => {
    const socket = await openCallSocket(server.url, UNKNOWN_CALL_ID);

    socket.sendAudio(createSilence(100));

    expect(await socket.waitForClose()).toBe(1008);
  });

  it("closes a socket that sends nothing for 10 s", async ({ server }) => {
    const socket = await openCallSocket(server.url, UNKNOWN_CALL_ID);

    await server.clock.advanceTime(10 * SECOND_MS);

    expect(await socket.waitForClose()).toBe(1008);
  });

  it("refuses the upgrade for a malformed call id", async ({ server }) => {
    await expect(openCallSocket(server.url, "not-a-uuid")).rejects.toThrow("socket hang up");
  });

  it("refuses a new call at capacity", async ({ startServer }) => {
    const server = await startServer({ environment: { MAX_CONCURRENT_CALLS: "1" } });
    const learner = await createLearner(server);
    const { id } = (await learner.api.post("/calls")).body.call;
    await startCall(server, await createLearner(server));

    const call = await connectToCall(server, learner, id);

    expect(await call.waitForClose()).toBe(1013);
  });

  it("accepts a resumed call at capacity", async ({ startServer }) => {
    const server = await startServer({ environment: { MAX_CONCURRENT_CALLS: "1" } });
    const learner = await createLearner(server);
    const { id } = await insertActiveCall(server, learner.id);
    await startCall(server, await createLearner(server));

    const call = await connectToCall(server, learner, id);

    expect(await call.waitForEvent("ready")).toMatchObject({ elapsedMs: 300_000 });
  });
});

describe("socket frames", () => {
  it.for([
    { description: "text that is not JSON", frame: "{" },
    { description: "a text turn of only NUL", frame: JSON.stringify({ type: "text_turn", text: "\0" }) },
    {
      description: "a text turn of 2,001 characters",
      frame: JSON.stringify({ type: "text_turn", text: "a".repeat(2_001) }),
    },
    { description: "a second authenticate", frame: JSON.stringify({ type: "authenticate", token: "" }) },
    { description: "audio of an odd length", frame: new Uint8Array(3) },
  ])("answers $description with invalid_frame, and stays open", async ({ frame }, { call }) => {
    call.sendFrame(frame);
    await call.flushFrames();

    expect(call.listEvents("error")).toEqual([{ type: "error", code: "invalid_frame" }]);
  });

  it("closes the socket for a frame over 64 KB", async ({ call }) => {
    call.sendFrame(new Uint8Array(64 * 1024 + 2));

    expect(await call.waitForClose()).toBe(1009);
  });

  it("closes the socket for audio that runs more than 30 s ahead of real time", async ({ call }) => {
    call.sendEvent({ type: "pause" });

    call.sendAudio(createSilence(31 * SECOND_MS));

    expect(await call.waitForClose()).toBe(1008);
  });

  it("closes the socket for a flood of events", async ({ call }) => {
    for (let index = 0; index < 301; index += 1) {
      call.sendEvent({ type: "pause" });
    }

    expect(await call.waitForClose()).toBe(1008);
  });
});
