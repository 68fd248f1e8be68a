import { describe, expect } from "vitest";

import { INSTRUCTIONS_BY_TURN_KIND } from "@/server/call-replies/call-prompt";
import { startCall } from "@/tests/support/call-client";
import { createSpeech } from "@/tests/support/call-client-audio";
import { createLearner } from "@/tests/support/test-users";

import {
  getLastTurnInstructions,
  hasTurnEnded,
  it,
  listStoredLines,
  queueReply,
  UNANSWERED_REQUEST_DELAY_MS,
} from "./fixtures";

describe("the end of a learner's turn", () => {
  it.for([
    { level: "B1", pace: "normal", timeoutMs: 1_200 },
    { level: "A0", pace: "slow", timeoutMs: 2_500 },
  ] as const)("comes $timeoutMs ms after a complete sentence at $level, $pace", async (rule, { server }) => {
    const call = await startCall(server, await createLearner(server, { level: rule.level, pace: rule.pace }));
    await call.sendSpeech("Je suis allée au marché.");

    await call.sendSilence(rule.timeoutMs - 200);
    expect(hasTurnEnded(call)).toBe(false);
    await call.sendSilence(400);
    expect(hasTurnEnded(call)).toBe(true);
  });

  it("comes 700 ms after a question", async ({ call }) => {
    await call.sendSpeech("Tu aimes le café ?");

    await call.sendSilence(500);
    expect(hasTurnEnded(call)).toBe(false);
    await call.sendSilence(400);
    expect(hasTurnEnded(call)).toBe(true);
  });

  it("makes one turn and one reply of a sentence with a 4 s pause in it", async ({ server, call }) => {
    queueReply(server, ["Super."]);

    await call.sendSpeech("Ce matin je suis allé au");
    await call.sendSilence(4_000);
    expect(hasTurnEnded(call)).toBe(false);
    await call.sendSpeech("marché", "Ce matin je suis allé au marché.");
    await call.sendSilence(2_000);
    await call.waitForTurnState("listening");

    expect(await listStoredLines(call)).toEqual(["Ça va ?", "Ce matin je suis allé au marché.", "Super."]);
  });

  it("comes at once after Done, even in an incomplete sentence", async ({ server, call }) => {
    await call.sendSpeech("Ce matin je suis allé au");

    call.sendEvent({ type: "finish_turn" });
    await call.waitForTurnState("speaking");

    expect(getLastTurnInstructions(server)).toContain(INSTRUCTIONS_BY_TURN_KIND.spoken);
  });

  it("does not come from Done before any speech", async ({ call }) => {
    call.sendEvent({ type: "finish_turn" });
    await call.flushFrames();

    expect(hasTurnEnded(call)).toBe(false);
  });

  it("does not come after a complete sentence with 'Wait until I tap Done'", async ({ server }) => {
    const call = await startCall(server, await createLearner(server, { waitsForDone: true }));

    await call.sendSpeech("Je suis allée au marché.");
    await call.sendSilence(3_000);

    expect(hasTurnEnded(call)).toBe(false);
  });

  it("is not delayed by a talker 20 dB quieter than the learner", async ({ call }) => {
    await call.sendSpeech("Je suis allée au marché.");

    call.sendAudio(await createSpeech("Et maintenant voici la météo pour demain matin sur toute la France", 0.1));
    await call.flushFrames();

    expect(hasTurnEnded(call)).toBe(true);
  });

  it("is preceded by the start and the end of voice activity", async ({ call }) => {
    await call.speakTurn("Ça va bien.");

    expect(call.listEvents("voice_activity").map((event) => event.isSpeaking)).toEqual([true, false]);
  });
});

describe("a speculative reply", () => {
  it("has only its first sentence synthesized, and nothing sent", async ({ server, call }) => {
    queueReply(server, ["Super.", "Et après ?"]);

    await call.sendSpeech("Ça va bien.");
    await call.sendSilence(1_000);

    expect(server.speechSynthesizer.requests.map((request) => request.text)).toEqual(["Ça va ?", "Super."]);
    expect(call.listCaptions()).toHaveLength(1);
  });

  it("is discarded when speech resumes", async ({ server, call }) => {
    queueReply(server, ["Tant mieux."]);
    queueReply(server, ["Repose-toi."]);
    await call.sendSpeech("Ça va bien.");
    await call.sendSilence(600);

    await call.sendSpeech("Mais je suis fatiguée.", "Ça va bien. Mais je suis fatiguée.");
    await call.sendSilence(2_000);
    await call.waitForTurnState("listening");

    expect(await listStoredLines(call)).toEqual(["Ça va ?", "Ça va bien. Mais je suis fatiguée.", "Repose-toi."]);
  });

  it("is aborted by speech that resumes after the timeout but before the first audio", async ({ server, call }) => {
    server.aiControls.delays.firstTokenMs = UNANSWERED_REQUEST_DELAY_MS;
    await call.sendSpeech("Ça va bien.");
    await call.sendSilence(2_000);
    await call.waitForTurnState("thinking");

    await call.sendSpeech("Mais je suis fatiguée.");
    await call.waitForTurnState("listening");

    expect(server.chatModel.getRequests("call_reply").at(-1)?.signal?.aborted).toBe(true);
    expect(call.listCaptions("user")).toEqual([]);
  });

  it("is not prepared after the tenth pause of a turn", async ({ server, call }) => {
    for (let pauseCount = 0; pauseCount < 11; pauseCount += 1) {
      await call.sendSpeech("Et alors", "Je suis allée au");
      await call.sendSilence(500);
    }

    expect(server.transcriber.requests).toHaveLength(10);
  });
});

describe("an incomplete utterance", () => {
  it("gets a hint that finishes it after 4 s", async ({ server, call }) => {
    const hint = { fr: "Je suis allée au marché.", en: "I went to the market." };
    server.chatModel.queueOutput("hint_completion", hint);

    await call.sendSpeech("Je suis allée au");
    await call.sendSilence(4_300);

    expect(await call.waitForEvent("hint", 2)).toEqual({ type: "hint", ...hint });
  });

  it("gets the tutor's help aloud after 15 s", async ({ server, call }) => {
    await call.sendSpeech("Je suis allée au");

    await call.sendSilence(14_500);
    expect(hasTurnEnded(call)).toBe(false);
    await call.sendSilence(1_000);
    await call.waitForTurnState("speaking");

    expect(getLastTurnInstructions(server)).toContain(INSTRUCTIONS_BY_TURN_KIND.unfinished);
  });
});

describe("a sound that is transcribed as a subtitle credit", () => {
  const SUBTITLE_CREDIT = "Sous-titres réalisés par la communauté d'Amara.org";

  it("makes no turn", async ({ call }) => {
    await call.sendSpeech("Ah la la", SUBTITLE_CREDIT);
    await call.sendSilence(3_000);

    expect(hasTurnEnded(call)).toBe(false);
    expect(await listStoredLines(call)).toEqual(["Ça va ?"]);
  });

  it("leaves the server listening after Done", async ({ call }) => {
    await call.sendSpeech("Ah la la", SUBTITLE_CREDIT);
    call.sendEvent({ type: "finish_turn" });
    await call.waitForTurnState("listening");

    await call.speakTurn("Ça va bien.");

    expect(call.listCaptions("user")).toMatchObject([{ fr: "Ça va bien." }]);
  });
});
