import { describe, expect } from "vitest";

import { listCaptions } from "@/server/calls/queries";
import { createLogger } from "@/server/logger";
import { calculateRms } from "@/shared/audio/pcm";
import { decodeWav } from "@/shared/audio/wav";
import { dialCall, startCall } from "@/tests/support/call-client";
import { buildCallReplyOutput } from "@/tests/support/call-reply-output";
import { createLearner } from "@/tests/support/test-users";

import { getLastHistory, it, queueReply } from "./fixtures";

const BOARD = { phrase: "Je suis fatiguée.", gloss: "I’m tired.", note: null };
const FIX = { said: "j’ai allé", better: "je suis allée", gloss: "I went" };

describe("a call's conversation", () => {
  it("sends each sentence of the opening as a caption and a WAV, then a hint", async ({ server, learner }) => {
    queueReply(server, ["Bonjour Maya.", "Ça va ?"]);

    const call = await startCall(server, learner);

    expect(call.events).toMatchObject([
      { type: "ready", elapsedMs: 0, limitSec: 600 },
      { type: "turn_state", state: "thinking" },
      { type: "turn_state", state: "speaking" },
      { type: "caption", seq: 1, speaker: "tutor", fr: "Bonjour Maya.", en: "In English." },
      { type: "audio" },
      { type: "caption", seq: 2, speaker: "tutor", fr: "Ça va ?", en: "In English." },
      { type: "audio" },
      { type: "hint", fr: "Oui, bien sûr.", en: "Yes, of course." },
      { type: "turn_state", state: "listening" },
    ]);
  });

  it("sends audible speech", async ({ call }) => {
    const { wav } = await call.waitForEvent("audio");

    expect(calculateRms(decodeWav(wav).samples)).toBeGreaterThan(0.01);
  });

  it("does not listen until the last sentence has played", async ({ server, learner }) => {
    queueReply(server, ["Bonjour Maya.", "Ça va ?"]);
    const call = await dialCall(server, learner, { isAutoPlaying: false });
    await call.waitForEvent("hint");

    call.sendEvent({ type: "playback_finished", seq: 1 });
    await call.flushFrames();

    expect(call.listEvents("turn_state").at(-1)?.state).toBe("speaking");
  });

  it("stores a spoken line verbatim, with its translation", async ({ server, call }) => {
    queueReply(server, ["Super."]);

    await call.speakTurn("Ça va bien.");

    expect((await call.getDetails()).captions).toMatchObject([
      { speaker: "tutor", fr: "Ça va ?" },
      { speaker: "user", fr: "Ça va bien.", en: "The learner’s line in English." },
      { speaker: "tutor", fr: "Super." },
    ]);
  });

  it("answers a typed turn", async ({ server, call }) => {
    queueReply(server, ["Super."]);

    await call.typeTurn("  Ça va bien.  ");

    expect(call.listCaptions().map((caption) => caption.fr)).toEqual(["Ça va ?", "Ça va bien.", "Super."]);
  });

  it("answers two typed turns that arrive together, in order", async ({ call }) => {
    call.sendEvent({ type: "text_turn", text: "Bonjour." });
    call.sendEvent({ type: "text_turn", text: "Ça va bien." });
    await call.waitForEvent("hint", 3);

    expect(call.listCaptions("user").map((caption) => caption.fr)).toEqual(["Bonjour.", "Ça va bien."]);
  });

  it("sends a board entry with the seq of its sentence", async ({ server, call }) => {
    queueReply(server, [{ lang: "fr", text: "On dit je suis fatiguée.", translation: "You say…", board: BOARD }]);

    await call.typeTurn("How do I say I’m tired?");

    expect(call.listEvents("board")).toEqual([{ type: "board", seq: 3, ...BOARD }]);
    expect((await call.getDetails()).boardEntries).toEqual([{ seq: 3, ...BOARD }]);
  });

  it("sends a fix with the seq of the learner's line", async ({ server, call }) => {
    const learnerLine = { language: "fr" as const, translation: "I went to the market.", fix: FIX };
    server.chatModel.queueOutput("call_reply", buildCallReplyOutput(["Super."], { learnerLine }));

    await call.speakTurn("Hier j’ai allé au marché.");

    expect(call.listEvents("fix")).toEqual([{ type: "fix", seq: 2, said: "j’ai allé", better: "je suis allée" }]);
  });

  it("counts a spoken turn and its fix in the summary", async ({ server, call }) => {
    const learnerLine = { language: "fr" as const, translation: "I went to the market.", fix: FIX };
    server.chatModel.queueOutput("call_reply", buildCallReplyOutput(["Super."], { learnerLine }));

    await call.speakTurn("Hier j’ai allé au marché.");

    expect((await call.endCall()).summary).toMatchObject({ pointsEarned: 12, learnerSpeechSec: 1 });
  });

  it("drops a fix for words that the learner did not say", async ({ server, call }) => {
    const learnerLine = { language: "fr" as const, translation: "I’m fine.", fix: FIX };
    server.chatModel.queueOutput("call_reply", buildCallReplyOutput(["Super."], { learnerLine }));

    await call.typeTurn("Ça va bien.");

    expect(call.listEvents("fix")).toEqual([]);
  });

  it("gives the model an English sentence of the tutor in English", async ({ server, call }) => {
    queueReply(server, [{ lang: "en", text: "No problem.", translation: "Pas de problème.", board: null }]);
    await call.typeTurn("I’m lost.");

    await call.typeTurn("Merci.");

    expect(getLastHistory(server)).toEqual(["Ça va ?", "I’m lost.", "No problem.", "Merci."]);
  });

  it("stores which hint the learner opened", async ({ server, call }) => {
    call.sendEvent({ type: "hint_opened" });
    await call.flushFrames();

    expect(await listCaptions(server.db, call.callId)).toMatchObject([{ shownHint: { fr: "Oui, bien sûr." } }]);
  });

  it("speaks more slowly after set_speed", async ({ server, call }) => {
    queueReply(server, ["Super."]);

    call.sendEvent({ type: "set_speed", isSlower: true });
    await call.typeTurn("Ça va bien.");

    expect(server.speechSynthesizer.requests.map((request) => request.speed)).toEqual([0.9, 0.72]);
  });

  it("logs the stage timings of a turn", async ({ startServer }) => {
    const logLines: string[] = [];
    const logger = createLogger("info", { write: (line) => logLines.push(line) });
    const server = await startServer({ services: { logger } });
    const call = await startCall(server, await createLearner(server));

    await call.speakTurn("Ça va bien.");

    expect(logLines.map((line) => JSON.parse(line)).find((entry) => entry.turnKind === "spoken")).toMatchObject({
      callId: call.callId,
      transcriptionMs: expect.any(Number),
      chatMs: expect.any(Number),
      speechMs: expect.any(Number),
    });
  });
});
