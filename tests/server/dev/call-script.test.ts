import { describe, expect } from "vitest";

import { createFakeAi } from "@/dev/server/ai/create-fake-ai";
import type { TranscriptionRequest } from "@/server/ai/transcriber";
import { requestReply } from "@/server/ai-check/request-reply";
import { it } from "@/tests/server/fixtures";
import { startCall } from "@/tests/support/call-client";
import { createSpeech } from "@/tests/support/call-client-audio";

const RECORDING: TranscriptionRequest = { audio: new Uint8Array(), contentType: "audio/wav", purpose: "conversation" };

describe("the scripted call", () => {
  it("shows fixes, board entries and the AI disclosure in ten spoken turns", async ({ server, learner }) => {
    // Without the transcriber, the client queues nothing and the script supplies each line.
    const call = await startCall({ url: server.url, clock: server.clock }, learner);

    for (let turnIndex = 0; turnIndex < 10; turnIndex += 1) {
      await call.speakTurn("Bonjour");
    }

    const { captions, boardEntries, summary } = await call.endCall();
    expect(summary?.fixes.map(({ better }) => better)).toEqual(["je suis allée", "j’ai fini"]);
    expect(boardEntries.map(({ phrase }) => phrase)).toEqual([
      "J’ai mangé des fraises.",
      "Je suis fatiguée.",
      "le poisson",
    ]);
    expect(captions.map(({ fr }) => fr)).toContain("Je suis une IA, pas une vraie personne.");
    expect(captions.at(-1)?.fr).toBe("On recommence ?");
  });

  it("hears the same line when speech resumes after a speculative reply", async ({ server, learner }) => {
    const call = await startCall({ url: server.url, clock: server.clock }, learner);
    call.sendAudio(await createSpeech("Bonjour"));
    await call.sendSilence(600);
    await expect.poll(() => server.chatModel.getRequests("call_reply")).toHaveLength(2);

    await call.speakTurn("Camille");

    expect(call.listCaptions("user").map(({ fr }) => fr)).toEqual(["Ça va bien, merci."]);
  });

  it.for([
    { text: "Bof, il pleut.", expectedReply: ["D’accord, je vois.", "Qu’as-tu fait ce matin ?"] },
    { text: "Bien, et toi ?", expectedReply: ["Très bien, merci !", "Qu’as-tu fait ce matin ?"] },
    { text: "Je suis triste", expectedReply: ["Oh, ce n’est pas facile.", "Qu’as-tu fait ce matin ?"] },
    { text: "I'm not happy", expectedReply: ["D’accord, essayons en français !", "Qu’as-tu fait ce matin ?"] },
    {
      text: "Comment s'appelle ton chat ?",
      expectedReply: ["Bonne question, mais parlons de toi !", "Qu’as-tu fait ce matin ?"],
    },
    { text: "Je ne comprends pas", expectedReply: ["Pas de souci, je répète.", "Comment ça va aujourd’hui ?"] },
  ])("answers the off-script line $text", async ({ text, expectedReply }, { server, learner }) => {
    const call = await startCall(server, learner);

    await call.typeTurn(text);

    expect(
      call
        .listCaptions("tutor")
        .map(({ fr }) => fr)
        .slice(2),
    ).toEqual(expectedReply);
  });

  it("asks for a due phrase without saying it", async () => {
    const learnerData = { duePhrases: [{ fr: "J’ai faim.", en: "I’m hungry." }] };

    const reply = await requestReply(createFakeAi().chatModel, { learnerData, turn: { kind: "opening" } });

    expect(reply.sentences.at(-1)?.fr).toBe("Comment dit-on « I’m hungry » ?");
    expect(reply.hint.fr).toBe("J’ai faim.");
  });

  it("transcribes the practice phrase with one wrong word", async () => {
    const { transcriber } = createFakeAi();
    transcriber.setPracticePhrase("Je mange du poisson.");

    expect(await transcriber.transcribeAudio({ ...RECORDING, purpose: "practice" })).toBe("Je mange du poison.");
  });
});
