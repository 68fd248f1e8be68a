import { randomUUID } from "node:crypto";
import type { WebSocket } from "ws";

import type { SpeechSynthesizer } from "@/server/ai/speech-synthesizer";

/** Odd, so that a chunk ends in the middle of a sample, as a real service's can. */
const AUDIO_CHUNK_BYTES = 9_601;

type RealtimeClientEvent =
  | { type: "session.update"; session: { audio: { output: { voice?: string; speed?: number } } } }
  | { type: "response.create"; response: { metadata: object; input: [{ content: [{ text: string }] }] } }
  | { type: "response.cancel"; response_id: string };

/** The server's side of one `response.create`. */
export type RealtimeResponse = {
  socket: WebSocket;
  sendEvent(event: object): void;
  sendCreated(): void;
  /** Sends the audio, its transcript and `response.done`. */
  sendSpeech(samples: Int16Array, transcript: string): void;
  sendDone(status: string, statusDetails?: object): void;
};

export type RealtimeEndpoint = {
  sockets: WebSocket[];
  events: RealtimeClientEvent[];
  /** Replaces the handling of the next `response.create`. */
  queueResponse(handleResponse: (response: RealtimeResponse) => void): void;
  handleConnection(socket: WebSocket): void;
};

function createResponse(socket: WebSocket, id: string, metadata: object, onDone: () => void): RealtimeResponse {
  const sendEvent = (event: object): void => socket.send(JSON.stringify(event));

  function sendDone(status: string, statusDetails?: object): void {
    onDone();
    sendEvent({ type: "response.done", response: { id, status, status_details: statusDetails, metadata } });
  }

  return {
    socket,
    sendEvent,
    sendDone,
    sendCreated: () => sendEvent({ type: "response.created", response: { id, status: "in_progress", metadata } }),
    sendSpeech(samples, transcript) {
      const bytes = Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
      for (let offset = 0; offset < bytes.length; offset += AUDIO_CHUNK_BYTES) {
        const delta = bytes.toString("base64", offset, offset + AUDIO_CHUNK_BYTES);
        sendEvent({ type: "response.output_audio.delta", response_id: id, delta });
      }
      sendEvent({ type: "response.output_audio_transcript.done", response_id: id, transcript });
      sendDone("completed");
    },
  };
}

/** Serves the Realtime protocol from `synthesizer`. Its audio is not resampled to the protocol's 24 kHz. */
export function createRealtimeEndpoint(synthesizer: SpeechSynthesizer): RealtimeEndpoint {
  const sockets: WebSocket[] = [];
  const events: RealtimeClientEvent[] = [];
  const queuedHandlers: ((response: RealtimeResponse) => void)[] = [];
  const activeResponses = new Map<string, RealtimeResponse>();

  async function speakText(responseId: string, text: string, speed: number): Promise<void> {
    activeResponses.get(responseId)?.sendCreated();
    try {
      const { samples } = await synthesizer.openSession("camille").synthesizeSpeech({ text, language: "fr", speed });
      activeResponses.get(responseId)?.sendSpeech(samples, text);
    } catch {
      activeResponses.get(responseId)?.sendDone("failed", { error: { type: "server_error" } });
    }
  }

  function cancelResponse(socket: WebSocket, responseId: string): void {
    const response = activeResponses.get(responseId);
    if (response) {
      response.sendDone("cancelled");
    } else {
      const error = { type: "invalid_request_error", code: "response_cancel_not_active" };
      socket.send(JSON.stringify({ type: "error", error }));
    }
  }

  function handleConnection(socket: WebSocket): void {
    let speed = 1;
    sockets.push(socket);
    socket.send(JSON.stringify({ type: "session.created", session: {} }));
    socket.on("message", (data) => {
      const event: RealtimeClientEvent = JSON.parse(String(data));
      events.push(event);
      if (event.type === "session.update") {
        speed = event.session.audio.output.speed ?? speed;
      } else if (event.type === "response.cancel") {
        cancelResponse(socket, event.response_id);
      } else {
        const id = randomUUID();
        const response = createResponse(socket, id, event.response.metadata, () => activeResponses.delete(id));
        activeResponses.set(id, response);
        const { text } = event.response.input[0].content[0];
        const handleResponse = queuedHandlers.shift() ?? (() => speakText(id, text, speed));
        handleResponse(response);
      }
    });
  }

  return { sockets, events, queueResponse: (handleResponse) => queuedHandlers.push(handleResponse), handleConnection };
}
