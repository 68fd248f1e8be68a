import { describe, expect } from "vitest";

import { updateEntitlement } from "@/server/entitlements/queries";
import { MINUTE_MS, SECOND_MS } from "@/shared/durations";
import { connectToCall, dialCall, startCall } from "@/tests/support/call-client";
import { buildCallReplyOutput } from "@/tests/support/call-reply-output";
import { deferOutput } from "@/tests/support/defer-output";
import { insertActiveCall } from "@/tests/support/test-calls";

import { it, typeUnansweredTurn } from "./fixtures";

const GOODBYE = "C’est fini pour aujourd’hui. Bravo, et à bientôt\u00A0!";

describe("a call's time limit", () => {
  it("warns a paid call at minute 18", async ({ server, subscriber }) => {
    const call = await startCall(server, subscriber);

    await server.clock.advanceTime(18 * MINUTE_MS - 1);
    await call.flushFrames();
    expect(call.listEvents("warning")).toEqual([]);
    await server.clock.advanceTime(1);

    expect(await call.waitForEvent("warning")).toEqual({ type: "warning" });
  });

  it("warns the free call at minute 8, even while it is paused", async ({ server, call }) => {
    call.sendEvent({ type: "pause" });
    await call.flushFrames();

    await server.clock.advanceTime(8 * MINUTE_MS);

    expect(await call.waitForEvent("warning")).toEqual({ type: "warning" });
  });

  it("counts from the tutor's first audio", async ({ server, learner }) => {
    const opening = deferOutput(server, "call_reply");
    const call = await dialCall(server, learner);
    await call.waitForTurnState("thinking");

    await server.clock.advanceTime(5 * SECOND_MS);
    opening.resolveOutput(buildCallReplyOutput(["Ça va ?"]));

    expect(await call.waitForEvent("caption")).toMatchObject({ tMs: 0 });
  });

  it("says goodbye 10 s before the limit, and ends the call when that has played", async ({ server, call }) => {
    await server.clock.advanceTime(590 * SECOND_MS);
    await call.waitForEvent("end");

    const details = await call.getDetails();

    expect(details.captions.at(-1)?.fr).toBe(GOODBYE);
    expect(details.call).toMatchObject({ state: "ended", durationSec: 590 });
  });

  it("cancels the current turn for the goodbye", async ({ server, call }) => {
    await typeUnansweredTurn(server, call, "Ça va bien.");

    await server.clock.advanceTime(590 * SECOND_MS);
    await call.waitForEvent("end");

    expect(call.listCaptions().map((caption) => caption.fr)).toEqual(["Ça va ?", "Ça va bien.", GOODBYE]);
  });

  it("ends the call at the limit if the goodbye never plays", async ({ server, call }) => {
    call.setAutoPlay(false);
    await server.clock.advanceTime(590 * SECOND_MS);
    await call.waitForEvent("audio", 2);

    await server.clock.advanceTime(10 * SECOND_MS);
    await call.waitForEvent("end");

    expect((await call.getDetails()).call).toMatchObject({ state: "ended", durationSec: 600 });
  });

  it("ends the call if the goodbye cannot be synthesized", async ({ server, call }) => {
    server.aiControls.failingStage = "speech";

    await server.clock.advanceTime(590 * SECOND_MS);

    expect(await call.waitForEvent("end")).toEqual({ type: "end", state: "ended" });
  });

  it("is not shortened by a plan that expires during the call", async ({ server, subscriber }) => {
    const { id } = await insertActiveCall(server, subscriber.id);
    await updateEntitlement(server.db, subscriber.id, { expiresAt: server.clock.now() });

    const call = await connectToCall(server, subscriber, id);

    expect(await call.waitForEvent("ready")).toMatchObject({ limitSec: 1_200 });
  });
});

describe("a call's turn limit", () => {
  it("says goodbye after the reply to the 300th learner turn", async ({ server, learner }) => {
    const lines = Array.from({ length: 300 }, () => ({ speaker: "user" as const, fr: "Oui." }));
    const { id } = await insertActiveCall(server, learner.id, { lines });

    const call = await connectToCall(server, learner, id);
    await call.waitForEvent("end");

    expect(call.listCaptions("tutor").at(-1)?.fr).toBe(GOODBYE);
  });
});
