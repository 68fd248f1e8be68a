import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { readTutorRequest, type TutorRequest } from "@/dev/server/ai/read-tutor-request";
import { parsePartialText } from "@/server/message-replies/stream-reply";
import { it } from "@/tests/server/fixtures";
import { uploadPhoto, uploadVoiceNote } from "@/tests/support/test-media";
import { exchangeMessage, listMessages, postMessage, requestReply } from "@/tests/support/test-messages";
import type { TestServer } from "@/tests/support/test-server";

const REPLY = { fr: "Tu as passé un bel été ?", en: "Did you have a nice summer?", fix: null };

function getLastRequest(server: TestServer): TutorRequest | undefined {
  return server.chatModel.getRequests("message_reply").map(readTutorRequest).at(-1);
}

describe("the reply to a text", () => {
  it("streams the French and then the English", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", { fr: "Ça va ?", en: "OK?", fix: null });

    const events = await exchangeMessage(server, learner, { text: "Salut" });

    expect(events).toMatchObject([
      { type: "text", fr: "Ç", en: "" },
      { type: "text", fr: "Ça va", en: "" },
      { type: "text", fr: "Ça va ?", en: "" },
      { type: "text", fr: "Ça va ?", en: "OK" },
      { type: "text", fr: "Ça va ?", en: "OK?" },
      { type: "done", reply: { sender: "tutor", text: "Ça va ?", translation: "OK?" } },
    ]);
  });

  it("stores a fix on the learner's message", async ({ server, learner }) => {
    await exchangeMessage(server, learner, { text: "Hier j'ai allé au parc" });

    expect((await listMessages(learner))[0]?.fix).toEqual({ said: "j'ai allé", better: "je suis allée" });
  });

  it("drops a fix for words that the learner did not write", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", { ...REPLY, fix: { said: "je suis faim", better: "j’ai faim" } });

    await exchangeMessage(server, learner, { text: "J’ai soif" });

    expect((await listMessages(learner))[0]?.fix).toBeNull();
  });

  it("sends the model the earlier exchanges and no later message", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", REPLY);
    await postMessage(learner, { text: "Un" });
    const { id } = await postMessage(learner, { text: "Deux" });
    await postMessage(learner, { text: "Trois" });

    await requestReply(server, learner, id);

    expect(getLastRequest(server)?.conversation).toEqual([
      { role: "user", text: "Un" },
      { role: "assistant", text: REPLY.fr },
      { role: "user", text: "Deux" },
    ]);
  });

  it("adds what the learner wrote to the tutor's memory", async ({ server, learner }) => {
    await exchangeMessage(server, learner, { text: "Ma sœur s’appelle Léa." });
    await server.runPendingJobs();

    await exchangeMessage(server, learner, { text: "Salut" });

    expect(getLastRequest(server)?.learnerData.memory).toContainEqual({
      kind: "person",
      text: expect.stringContaining("Léa"),
    });
  });
});

describe("the reply to a voice note", () => {
  it("starts with the transcript", async ({ server, learner }) => {
    server.transcriber.queueTranscripts("On part samedi.");

    const [firstEvent] = await exchangeMessage(server, learner, { mediaKey: await uploadVoiceNote(learner) });

    expect(firstEvent).toMatchObject({ type: "transcript", message: { text: "On part samedi." } });
  });

  it("answers what was said", async ({ server, learner }) => {
    server.transcriber.queueTranscripts("On part samedi.");

    await exchangeMessage(server, learner, { mediaKey: await uploadVoiceNote(learner) });

    expect(getLastRequest(server)?.conversation).toEqual([{ role: "user", text: "[Voice note] On part samedi." }]);
  });

  it("drops a fix that sounds the same", async ({ server, learner }) => {
    server.transcriber.queueTranscripts("Je suis allé au parc.");
    server.chatModel.queueOutput("message_reply", { ...REPLY, fix: { said: "suis allé", better: "suis allée" } });

    await exchangeMessage(server, learner, { mediaKey: await uploadVoiceNote(learner) });

    expect((await listMessages(learner))[0]?.fix).toBeNull();
  });

  it("says that it heard nothing when the transcriber invents subtitle credits", async ({ server, learner }) => {
    server.transcriber.queueTranscripts("Sous-titres réalisés par la communauté d'Amara.org");

    await exchangeMessage(server, learner, { mediaKey: await uploadVoiceNote(learner) });

    expect(await listMessages(learner)).toMatchObject([
      { text: "" },
      { text: "Je n’ai rien entendu. Tu peux réessayer ?" },
    ]);
  });

  it("is not transcribed again by a retry", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", "not JSON");
    const { id } = await postMessage(learner, { mediaKey: await uploadVoiceNote(learner) });
    await requestReply(server, learner, id);

    await requestReply(server, learner, id);

    expect(server.transcriber.requests).toMatchObject([{ contentType: "audio/mp4" }]);
  });
});

describe("the reply to a photo", () => {
  it("sends the model the image and its caption", async ({ server, learner }) => {
    const mediaKey = await uploadPhoto(learner);

    await exchangeMessage(server, learner, { mediaKey, text: "La mer" });

    const jpegImage = await server.mediaStore.readFile(mediaKey);
    expect(getLastRequest(server)?.conversation).toEqual([{ role: "user", text: "[Photo] La mer", jpegImage }]);
  });

  it("keeps the image for a follow-up question", async ({ server, learner }) => {
    await exchangeMessage(server, learner, { mediaKey: await uploadPhoto(learner) });

    await exchangeMessage(server, learner, { text: "Et à gauche ?" });

    expect(getLastRequest(server)?.conversation[0]?.jpegImage).toBeDefined();
  });
});

describe("parsePartialText", () => {
  test("returns a prefix of the French for every prefix of the output", () => {
    const frenchArbitrary = fc.string({ unit: fc.constantFrom("a", "é", " ", '"', "\\", "\n", "{", "}", "🥐") });
    fc.assert(
      fc.property(frenchArbitrary, fc.nat(), (fr, offset) => {
        const json = JSON.stringify({ ...REPLY, fr, fix: { said: "a", better: "b" } });

        const text = parsePartialText(json.slice(0, offset % (json.length + 1)));

        expect(fr.trim().startsWith(text.fr)).toBe(true);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});
