import { once } from "node:events";
import { describe, expect } from "vitest";
import { WebSocket } from "ws";

import type { SpeechSession, SynthesisRequest } from "@/server/ai/speech-synthesizer";
import { synthesizeOnce } from "@/server/ai/synthesize-once";
import type { RealtimeResponse } from "@/tests/support/ai-protocol-server-realtime";

import { it as aiTest } from "./fixtures";

const REQUEST: SynthesisRequest = { text: "Tu as 20 ans ?", language: "fr", speed: 1 };
const SAMPLES = new Int16Array([1, 2, 3]);

const it = aiTest.extend<{ session: SpeechSession }>({
  session: async ({ createAdapters }, provide) => {
    const session = createAdapters().speechSynthesizer.openSession("camille");
    await provide(session);
    session.close();
  },
});

function respondWith(samples: Int16Array, transcript = REQUEST.text): (response: RealtimeResponse) => void {
  return (response) => {
    response.sendCreated();
    response.sendSpeech(samples, transcript);
  };
}

describe("a Realtime session", () => {
  it("sets the voice, then requests the text outside the conversation", async ({ aiServer, session }) => {
    await session.synthesizeSpeech(REQUEST);

    expect(aiServer.realtime.events).toMatchObject([
      { type: "session.update", session: { audio: { input: { turn_detection: null }, output: { voice: "marin" } } } },
      {
        type: "response.create",
        response: { conversation: "none", input: [{ content: [{ text: "Tu as 20 ans ?" }] }] },
      },
    ]);
  });

  it("limits the response by the length of the text", async ({ aiServer, session }) => {
    await session.synthesizeSpeech({ ...REQUEST, text: "Raconte-moi." });

    expect(aiServer.realtime.events.at(-1)).toMatchObject({ response: { max_output_tokens: 472 } });
  });

  it("joins audio chunks of odd length", async ({ aiServer, session }) => {
    const samples = Int16Array.from({ length: 12_000 }, (_value, index) => index);
    aiServer.realtime.queueResponse(respondWith(samples));

    expect(await session.synthesizeSpeech(REQUEST)).toEqual({ samples, sampleRate: 24_000 });
  });

  it("changes the speed between responses, on one socket", async ({ aiServer, session }) => {
    await Promise.all([session.synthesizeSpeech(REQUEST), session.synthesizeSpeech({ ...REQUEST, speed: 0.8 })]);

    expect(aiServer.speechSynthesizer.requests.map(({ speed }) => speed)).toEqual([1, 0.8]);
    expect(aiServer.realtime.sockets).toHaveLength(1);
  });

  it("ignores the events of another response", async ({ aiServer, session }) => {
    aiServer.realtime.queueResponse((response) => {
      response.sendCreated();
      response.sendEvent({ type: "response.created", response: { id: "other", metadata: { segment_id: "other" } } });
      response.sendEvent({ type: "response.output_audio.delta", response_id: "other", delta: "AAAA" });
      response.sendSpeech(SAMPLES, REQUEST.text);
    });

    expect((await session.synthesizeSpeech(REQUEST)).samples).toEqual(SAMPLES);
  });

  it("closes its socket", async ({ aiServer, session }) => {
    await session.synthesizeSpeech(REQUEST);

    session.close();

    await expect.poll(() => aiServer.realtime.sockets[0]?.readyState).toBe(WebSocket.CLOSED);
  });
});

describe("a reading that differs from the text", () => {
  it("is requested once more", async ({ aiServer, session }) => {
    aiServer.realtime.queueResponse(respondWith(new Int16Array(1), "Non, je suis une IA."));
    aiServer.realtime.queueResponse(respondWith(SAMPLES, "Tu as vingt ans ?"));

    expect((await session.synthesizeSpeech(REQUEST)).samples).toEqual(SAMPLES);
  });

  it("is accepted when only case and punctuation differ", async ({ aiServer, session }) => {
    aiServer.realtime.queueResponse(respondWith(SAMPLES, "tu as 20 ans"));

    expect((await session.synthesizeSpeech(REQUEST)).samples).toEqual(SAMPLES);
  });

  it("is accepted when a number is transcribed in words", async ({ aiServer, session }) => {
    aiServer.realtime.queueResponse(respondWith(SAMPLES, "En mille neuf cent quatre-vingt-dix-huit ?"));

    expect((await session.synthesizeSpeech({ ...REQUEST, text: "En 1998 ?" })).samples).toEqual(SAMPLES);
  });

  it("is used when the second reading differs more", async ({ aiServer, session }) => {
    aiServer.realtime.queueResponse(respondWith(SAMPLES, "Et tu as 20 ans ?"));
    aiServer.realtime.queueResponse(respondWith(new Int16Array(1), "Non, je suis une IA."));

    expect((await session.synthesizeSpeech(REQUEST)).samples).toEqual(SAMPLES);
  });

  it("fails when the model answers the text twice", async ({ aiServer, session }) => {
    aiServer.realtime.queueResponse(respondWith(SAMPLES, "Non, je suis une IA."));
    aiServer.realtime.queueResponse(respondWith(SAMPLES, "Je n’ai pas d’âge."));

    await expect(session.synthesizeSpeech(REQUEST)).rejects.toThrow("did not read the text");
  });
});

describe("cancelling a Realtime response", () => {
  it("cancels by id when the abort precedes response.created", async ({ aiServer, session }) => {
    const controller = new AbortController();
    aiServer.realtime.queueResponse((response) => {
      controller.abort();
      response.sendCreated();
    });

    await expect(session.synthesizeSpeech({ ...REQUEST, signal: controller.signal })).rejects.toThrow("aborted");
    await expect
      .poll(() => aiServer.realtime.events.at(-1))
      .toEqual({ type: "response.cancel", response_id: expect.any(String) });
  });

  it("keeps the socket after response_cancel_not_active", async ({ aiServer, session }) => {
    const controller = new AbortController();
    aiServer.realtime.queueResponse((response) => {
      controller.abort();
      respondWith(SAMPLES)(response);
    });
    await expect(session.synthesizeSpeech({ ...REQUEST, signal: controller.signal })).rejects.toThrow("aborted");

    await session.synthesizeSpeech(REQUEST);

    expect(aiServer.realtime.sockets).toHaveLength(1);
  });

  it("replaces a socket on which the cancelled response never ends", async ({ aiServer, session }) => {
    const controller = new AbortController();
    aiServer.realtime.queueResponse(() => controller.abort());
    await expect(session.synthesizeSpeech({ ...REQUEST, signal: controller.signal })).rejects.toThrow("aborted");

    await session.synthesizeSpeech(REQUEST);

    expect(aiServer.realtime.sockets).toHaveLength(2);
  });
});

describe("a Realtime fault", () => {
  it("is retried on a new socket after a disconnect", async ({ aiServer, session }) => {
    aiServer.realtime.queueResponse(({ socket }) => socket.terminate());
    aiServer.realtime.queueResponse(respondWith(SAMPLES));

    expect((await session.synthesizeSpeech(REQUEST)).samples).toEqual(SAMPLES);
  });

  it("closes an idle socket that does not answer a ping", async ({ aiServer, createAdapters }) => {
    createAdapters({ AI_SPEECH_TIMEOUT_MS: "1000" }).speechSynthesizer.openSession("camille");
    await expect.poll(() => aiServer.realtime.sockets).toHaveLength(1);
    const socket = aiServer.realtime.sockets[0]!;

    socket.pong = () => {};

    const [closeCode] = await once(socket, "close");
    expect(closeCode).toBe(1006);
  });

  it.for(["failed", "incomplete"])("is retried after status %s", async (status, { aiServer, session }) => {
    aiServer.realtime.queueResponse((response) => {
      response.sendCreated();
      response.sendDone(status);
    });
    aiServer.realtime.queueResponse(respondWith(SAMPLES));

    expect((await session.synthesizeSpeech(REQUEST)).samples).toEqual(SAMPLES);
  });

  it.for(["insufficient_quota", "invalid_request_error"])(
    "is not retried after %s",
    async (type, { aiServer, session }) => {
      aiServer.realtime.queueResponse(({ sendEvent }) => sendEvent({ type: "error", error: { type } }));

      await expect(session.synthesizeSpeech(REQUEST)).rejects.toThrow(`type=${type}`);
    },
  );

  it("reports a refused API key", async ({ createAdapters }) => {
    const { speechSynthesizer } = createAdapters({ AI_API_KEY: "revoked-key" });

    await expect(synthesizeOnce(speechSynthesizer, { ...REQUEST, voiceId: "awa" })).rejects.toThrow("status=401");
  });

  it("times out when no response arrives", async ({ aiServer, createAdapters }) => {
    aiServer.realtime.queueResponse(() => {});
    const { speechSynthesizer } = createAdapters({ AI_SPEECH_TIMEOUT_MS: "200" });

    await expect(synthesizeOnce(speechSynthesizer, { ...REQUEST, voiceId: "awa" })).rejects.toThrow("timeoutMs=200");
  });
});
