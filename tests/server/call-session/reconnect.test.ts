import { describe, expect } from "vitest";

import { updateCall } from "@/server/calls/queries";
import { MINUTE_MS, SECOND_MS } from "@/shared/durations";
import { type CallClient, connectToCall } from "@/tests/support/call-client";
import type { TestServer } from "@/tests/support/test-server";

import { getLastHistory, it, listStoredLines, queueReply, typeUnansweredTurn } from "./fixtures";

/** The learner's line has seq 2. The reply's sentences, seq 3 and 4, arrive but are not confirmed. */
async function disconnectDuringReply(server: TestServer, call: CallClient): Promise<void> {
  queueReply(server, ["Super.", "Et après ?"]);
  call.setAutoPlay(false);
  call.sendEvent({ type: "text_turn", text: "Ça va bien." });
  await call.waitForEvent("hint", 2);
  call.disconnect();
}

describe("reconnecting", () => {
  it("resumes listening, with the elapsed time and the last hint", async ({ server, learner, call }) => {
    call.disconnect();
    await server.clock.advanceTime(9 * SECOND_MS);

    const resumedCall = await connectToCall(server, learner, call.callId, { lastPlayedSeq: 1 });
    await resumedCall.waitForTurnState("listening");

    expect(resumedCall.events).toEqual([
      { type: "ready", elapsedMs: 9_000, limitSec: 600 },
      { type: "hint", fr: "Oui, bien sûr.", en: "Yes, of course." },
      { type: "turn_state", state: "listening" },
    ]);
  });

  it.for([
    { lastPlayedSeq: 4, expectedReply: ["Super.", "Et après ?"] },
    { lastPlayedSeq: 3, expectedReply: ["Super."] },
    { lastPlayedSeq: 1, expectedReply: ["Tant mieux."] },
  ])(
    "to another process with lastPlayedSeq=$lastPlayedSeq leaves the reply $expectedReply",
    async ({ lastPlayedSeq, expectedReply }, { server, startServer, learner, call }) => {
      await disconnectDuringReply(server, call);
      const otherServer = await startServer();
      queueReply(otherServer, ["Tant mieux."]);

      const resumedCall = await connectToCall(otherServer, learner, call.callId, { lastPlayedSeq });
      await resumedCall.waitForTurnState("listening");

      expect(await listStoredLines(resumedCall)).toEqual(["Ça va ?", "Ça va bien.", ...expectedReply]);
    },
  );

  it("after a restart answers the unanswered turn once", async ({ server, startServer, learner, call }) => {
    await typeUnansweredTurn(server, call, "Ça va bien.");
    await server.stop();
    const restartedServer = await startServer();

    const resumedCall = await connectToCall(restartedServer, learner, call.callId, { lastPlayedSeq: 1 });
    await resumedCall.waitForTurnState("listening");

    expect(getLastHistory(restartedServer)).toEqual(["Ça va ?", "Ça va bien."]);
  });

  it("is requested by a server that stops", async ({ server, call }) => {
    await server.stop();

    expect(await call.waitForClose()).toBe(1012);
    expect(call.listEvents("end")).toEqual([]);
  });

  it("delivers a warning that fell due meanwhile", async ({ server, learner, call }) => {
    await server.clock.advanceTime(8 * MINUTE_MS - SECOND_MS);
    call.disconnect();
    await server.clock.advanceTime(5 * SECOND_MS);

    const resumedCall = await connectToCall(server, learner, call.callId, { lastPlayedSeq: 1 });

    expect(await resumedCall.waitForEvent("warning")).toEqual({ type: "warning" });
  });

  it("to an ended call answers with its state", async ({ server, learner, call }) => {
    await call.endCall("network_loss");

    const resumedCall = await connectToCall(server, learner, call.callId);
    await resumedCall.waitForClose();

    expect(resumedCall.events).toEqual([{ type: "end", state: "cut_short" }]);
  });

  it("for the 101st time cuts the call short", async ({ server, learner, call }) => {
    await updateCall(server.db, call.callId, { connectionEpoch: 100 });

    const resumedCall = await connectToCall(server, learner, call.callId);

    expect(await resumedCall.waitForEvent("end")).toEqual({ type: "end", state: "cut_short" });
  });
});

describe("a socket that another has replaced", () => {
  it("cannot write to the call", async ({ server, learner, call }) => {
    const resumedCall = await connectToCall(server, learner, call.callId, { lastPlayedSeq: 1 });
    await resumedCall.waitForTurnState("listening");

    call.sendEvent({ type: "text_turn", text: "Ça va bien." });

    expect(await call.waitForClose()).toBe(4000);
    expect(await listStoredLines(call)).toEqual(["Ça va ?"]);
  });

  it("cannot end the call", async ({ server, learner, call }) => {
    server.aiControls.failingStage = "transcription";
    await call.speakTurn("Bonjour.");
    await call.speakTurn("Bonjour.");
    await call.sendSpeech("Bonjour.");
    await (await connectToCall(server, learner, call.callId, { lastPlayedSeq: 1 })).waitForEvent("ready");

    call.sendEvent({ type: "finish_turn" });
    await call.waitForClose();

    expect((await call.getDetails()).call.state).toBe("active");
  });
});
