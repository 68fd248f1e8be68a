import { randomUUID } from "node:crypto";

import { AiError } from "@/server/ai/ai-error";
import type { SynthesisRequest } from "@/server/ai/speech-synthesizer";
import { decodePcm, type PcmAudio } from "@/shared/audio/pcm";

import type { RealtimeConnection } from "./realtime-connection";
import { buildResponseCreateEvent, REALTIME_SAMPLE_RATE, type RealtimeEvent } from "./realtime-events";
import type { RequestDeadline } from "./request-deadline";
import { createStreamError } from "./service-error";

/** The next sentence waits for a cancelled response to end. After this time the socket is replaced instead. */
const CANCEL_TIMEOUT_MS = 1_000;

export type RealtimeSpeech = { audio: PcmAudio; transcript: string };

type FinishedResponse = Extract<RealtimeEvent, { type: "response.done" }>["response"];

/** Joins the bytes before decoding them, because a chunk can end in the middle of a sample. */
function assembleAudio({ status, status_details: details }: FinishedResponse, chunks: Buffer[]): PcmAudio {
  if (details?.error) {
    throw createStreamError("speech", details.error);
  }
  if (status !== "completed" || chunks.length === 0) {
    const message = `The response ended with status=${status} chunkCount=${chunks.length}`;
    throw new AiError("speech", message, { isRetryable: true });
  }
  return { samples: decodePcm(Buffer.concat(chunks)), sampleRate: REALTIME_SAMPLE_RATE };
}

/** Runs one response. After an abort it cancels the response, and settles once the service has ended it. */
export async function runRealtimeResponse(
  connection: RealtimeConnection,
  request: SynthesisRequest,
  deadline: RequestDeadline,
): Promise<RealtimeSpeech> {
  const segmentId = randomUUID();
  const chunks: Buffer[] = [];
  let transcript = "";
  let responseId: string | undefined;
  let cancelTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancelResponse(): void {
    cancelTimeout ??= setTimeout(() => {
      const message = `A cancelled response did not end within timeoutMs=${CANCEL_TIMEOUT_MS}`;
      connection.close(new AiError("speech", message, { isRetryable: true }));
    }, CANCEL_TIMEOUT_MS);
    if (responseId !== undefined) {
      connection.sendEvent({ type: "response.cancel", response_id: responseId });
    }
  }

  deadline.signal.throwIfAborted();
  deadline.signal.addEventListener("abort", cancelResponse);
  try {
    connection.setSpeed(request.speed);
    connection.sendEvent(buildResponseCreateEvent(request, segmentId));
    for await (const event of connection.readEvents()) {
      if (event.type === "response.created" && event.response.metadata.segment_id === segmentId) {
        responseId = event.response.id;
        if (deadline.signal.aborted) {
          cancelResponse();
        }
      } else if (event.type === "response.output_audio.delta" && event.response_id === responseId) {
        chunks.push(Buffer.from(event.delta, "base64"));
        deadline.extend();
      } else if (event.type === "response.output_audio_transcript.done" && event.response_id === responseId) {
        transcript = event.transcript;
      } else if (event.type === "response.done" && event.response.id === responseId) {
        return { audio: assembleAudio(event.response, chunks), transcript };
      }
    }
    throw new AiError("speech", "The events ended without response.done", { isRetryable: true });
  } finally {
    deadline.signal.removeEventListener("abort", cancelResponse);
    clearTimeout(cancelTimeout);
  }
}
