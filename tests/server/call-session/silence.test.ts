import { describe, expect } from "vitest";

import { INSTRUCTIONS_BY_TURN_KIND } from "@/server/call-replies/call-prompt";
import type { CallClient } from "@/tests/support/call-client";

import { getLastTurnInstructions, hasTurnEnded, it, listStoredLines, queueReply } from "./fixtures";

async function sendSilenceUntilPrompt(call: CallClient): Promise<void> {
  await call.sendSilence(15_100);
  await call.waitForTurnState("listening");
}

/** Sends the 105 s that remain of 2 minutes after the prompt. */
async function sendSilenceUntilGoodbye(call: CallClient): Promise<void> {
  for (let index = 0; index < 5; index += 1) {
    await call.sendSilence(21_100);
  }
}

describe("a silent learner", () => {
  it("is prompted after 15 s", async ({ server, call }) => {
    await call.sendSilence(14_800);
    expect(hasTurnEnded(call)).toBe(false);
    await call.sendSilence(400);
    await call.waitForTurnState("speaking");

    expect(getLastTurnInstructions(server)).toContain(INSTRUCTIONS_BY_TURN_KIND.silence);
  });

  it("who never spoke gets one prompt, a goodbye at 2 minutes and a cut-short call", async ({ server, call }) => {
    queueReply(server, ["Tu es là ?"]);

    await sendSilenceUntilPrompt(call);
    await sendSilenceUntilGoodbye(call);

    expect(await call.waitForEvent("end")).toEqual({ type: "end", state: "cut_short" });
    expect(await listStoredLines(call)).toEqual(["Ça va ?", "Tu es là ?", "Je ne t’entends pas. À bientôt\u00A0!"]);
  });

  it("who had a turn gets an ended call at 2 minutes", async ({ call }) => {
    await call.typeTurn("Ça va bien.");

    await sendSilenceUntilPrompt(call);
    await sendSilenceUntilGoodbye(call);

    expect(await call.waitForEvent("end")).toEqual({ type: "end", state: "ended" });
  });

  it("who interrupts the goodbye keeps the call", async ({ call }) => {
    await sendSilenceUntilPrompt(call);
    call.setAutoPlay(false);
    await sendSilenceUntilGoodbye(call);
    await call.waitForTurnState("speaking");

    call.sendEvent({ type: "interrupt", lastPlayedSeq: 1 });
    await call.waitForTurnState("listening");

    expect((await call.getDetails()).call.state).toBe("active");
  });
});

describe("pause", () => {
  it("stops the silence timer", async ({ call }) => {
    call.sendEvent({ type: "pause" });

    await call.sendSilence(20_000);

    expect(hasTurnEnded(call)).toBe(false);
  });

  it("closes the speech segment", async ({ call }) => {
    await call.sendSpeech("Ça va bien.");

    call.sendEvent({ type: "pause" });

    expect(await call.waitForEvent("voice_activity", 2)).toMatchObject({ isSpeaking: false });
  });

  it("keeps what was said, and answers it after resume", async ({ call }) => {
    await call.sendSpeech("Ça va bien.");
    call.sendEvent({ type: "pause" });

    call.sendEvent({ type: "resume" });
    await call.sendSilence(2_000);
    await call.waitForTurnState("speaking");

    expect(call.listCaptions("user")).toMatchObject([{ fr: "Ça va bien." }]);
  });

  it("does not block a typed turn", async ({ call }) => {
    call.sendEvent({ type: "pause" });

    await call.typeTurn("Ça va bien.");

    expect(call.listCaptions().at(-1)?.speaker).toBe("tutor");
  });
});
