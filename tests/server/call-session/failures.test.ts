import { sql } from "drizzle-orm";
import { describe, expect } from "vitest";

import { connectToCall, dialCall } from "@/tests/support/call-client";
import { getAccount } from "@/tests/support/test-users";

import { it, listStoredLines } from "./fixtures";

describe("an AI failure before the tutor's first audio", () => {
  it.for(["chat", "speech"] as const)("at the %s stage fails the call", async (stage, { server, learner }) => {
    server.aiControls.failingStage = stage;

    const call = await dialCall(server, learner);
    await call.waitForClose();

    expect(call.events.slice(-2)).toEqual([
      { type: "error", code: "ai_unavailable" },
      { type: "end", state: "failed" },
    ]);
  });

  it("leaves no summary", async ({ server, learner }) => {
    server.aiControls.failingStage = "chat";

    const call = await dialCall(server, learner);
    await call.waitForEvent("end");

    expect((await call.getDetails()).summary).toBeNull();
  });

  it("leaves the free call unused", async ({ server, learner }) => {
    server.aiControls.failingStage = "chat";

    const call = await dialCall(server, learner);
    await call.waitForEvent("end");

    expect((await getAccount(learner)).entitlement.freeCallUsed).toBe(false);
  });

  it("ends a call whose earlier opening was lost with its socket", async ({ server, learner }) => {
    const call = await dialCall(server, learner, { isAutoPlaying: false });
    await call.waitForEvent("hint");
    server.aiControls.failingStage = "chat";

    const resumedCall = await connectToCall(server, learner, call.callId, { lastPlayedSeq: 0 });

    expect(await resumedCall.waitForEvent("end")).toEqual({ type: "end", state: "cut_short" });
  });
});

describe("an AI failure in a turn", () => {
  it.for(["transcription", "chat", "speech"] as const)(
    "at the %s stage is reported",
    async (stage, { server, call }) => {
      server.aiControls.failingStage = stage;

      await call.speakTurn("Ça va bien.");

      expect(call.listEvents("error")).toEqual([{ type: "error", code: "turn_failed" }]);
    },
  );

  it("keeps the learner's line", async ({ server, call }) => {
    server.aiControls.failingStage = "chat";

    await call.speakTurn("Ça va bien.");

    expect(await listStoredLines(call)).toEqual(["Ça va ?", "Ça va bien."]);
  });

  it("does not speak a reply that is not JSON", async ({ server, call }) => {
    server.chatModel.queueOutput("call_reply", '{"say":[{"lang":"fr","te');

    await call.typeTurn("Ça va bien.");

    expect(call.listEvents("error")).toEqual([{ type: "error", code: "turn_failed" }]);
    expect(call.listCaptions("tutor")).toHaveLength(1);
  });

  it("is not reported for a pause after which speech resumes", async ({ server, call }) => {
    server.aiControls.failingStage = "transcription";
    await call.sendSpeech("Ça va bien.");
    await call.sendSilence(600);
    server.aiControls.failingStage = null;

    await call.speakTurn("Merci beaucoup.");

    expect(call.listEvents("error")).toEqual([]);
  });

  it("cuts the call short when it is the third in a row", async ({ server, call }) => {
    server.aiControls.failingStage = "chat";
    await call.typeTurn("Un.");
    await call.typeTurn("Deux.");

    call.sendEvent({ type: "text_turn", text: "Trois." });

    expect(await call.waitForEvent("end")).toEqual({ type: "end", state: "cut_short" });
  });

  it("no longer counts after a turn has succeeded", async ({ server, call }) => {
    for (const failingStage of ["chat", "chat", null, "chat"] as const) {
      server.aiControls.failingStage = failingStage;
      await call.typeTurn("Ça va bien.");
    }

    expect((await call.getDetails()).call.state).toBe("active");
  });
});

describe("a database failure in a turn", () => {
  it("closes the socket, and the call resumes on a new one", async ({ server, learner, call }) => {
    await server.db.execute(sql`ALTER TABLE caption_lines RENAME TO unavailable_lines`);
    call.sendEvent({ type: "text_turn", text: "Ça va bien." });
    const closeCode = await call.waitForClose();
    await server.db.execute(sql`ALTER TABLE unavailable_lines RENAME TO caption_lines`);

    const resumedCall = await connectToCall(server, learner, call.callId, { lastPlayedSeq: 1 });

    expect(closeCode).toBe(1011);
    expect(await resumedCall.waitForEvent("turn_state")).toMatchObject({ state: "listening" });
  });
});
