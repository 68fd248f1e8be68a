import { describe, expect } from "vitest";

import type { CallClient } from "@/tests/support/call-client";
import type { TestServer } from "@/tests/support/test-server";

import { getLastHistory, it, listStoredLines, queueReply, typeUnansweredTurn } from "./fixtures";

const BOARD = { phrase: "le marché", gloss: "the market", note: null };

/** The learner's line has seq 2. "Super." (seq 3) plays, and the question (seq 4) does not. */
async function interruptBeforeQuestion(server: TestServer, call: CallClient): Promise<void> {
  queueReply(server, ["Super.", { lang: "fr", text: "Tu vas au marché ?", translation: "In English.", board: BOARD }]);
  call.setAutoPlay(false);
  call.sendEvent({ type: "text_turn", text: "Ça va bien." });
  await call.waitForEvent("hint", 2);
  call.sendEvent({ type: "interrupt", lastPlayedSeq: 3 });
  await call.waitForTurnState("listening");
  call.setAutoPlay(true);
}

describe("interrupt", () => {
  it("keeps an unplayed question out of the model's history", async ({ server, call }) => {
    await interruptBeforeQuestion(server, call);

    await call.typeTurn("Attends.");

    expect(getLastHistory(server)).toEqual(["Ça va ?", "Ça va bien.", "Super.", "Attends."]);
  });

  it("keeps an unplayed sentence and its board entry out of the stored call", async ({ server, call }) => {
    await interruptBeforeQuestion(server, call);

    const { captions, boardEntries } = await call.endCall();

    expect(captions.map((caption) => caption.fr)).toEqual(["Ça va ?", "Ça va bien.", "Super."]);
    expect(boardEntries).toEqual([]);
  });

  it("does not reuse the seq of a discarded sentence", async ({ server, call }) => {
    await interruptBeforeQuestion(server, call);

    await call.typeTurn("Attends.");

    expect(call.listCaptions("user").at(-1)).toMatchObject({ seq: 5, fr: "Attends." });
  });

  it("ignores a late playback_finished for a discarded sentence", async ({ server, call }) => {
    await interruptBeforeQuestion(server, call);

    call.sendEvent({ type: "playback_finished", seq: 4 });
    await call.flushFrames();

    expect(await listStoredLines(call)).toEqual(["Ça va ?", "Ça va bien.", "Super."]);
  });

  it("aborts a reply that has not started, without an error", async ({ server, call }) => {
    await typeUnansweredTurn(server, call, "Ça va bien.");

    call.sendEvent({ type: "interrupt", lastPlayedSeq: 1 });
    await call.waitForTurnState("listening");

    expect(server.chatModel.getRequests("call_reply").at(-1)?.signal?.aborted).toBe(true);
    expect(call.listEvents("error")).toEqual([]);
  });

  it("is answered with listening even if the reply has just finished", async ({ call }) => {
    call.sendEvent({ type: "interrupt", lastPlayedSeq: 1 });

    expect(await call.waitForEvent("turn_state", 4)).toMatchObject({ state: "listening" });
  });
});
