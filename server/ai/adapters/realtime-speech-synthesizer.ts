import pLimit from "p-limit";

import { AiError } from "@/server/ai/ai-error";
import type { SpeechSession, SpeechSynthesizer, SynthesisRequest } from "@/server/ai/speech-synthesizer";
import type { Logger } from "@/server/logger";

import type { SpeechConfig } from "./ai-config";
import { openRealtimeConnection } from "./realtime-connection";
import { type RealtimeSpeech, runRealtimeResponse } from "./realtime-response";
import { type RequestDeadline, startRequestDeadline } from "./request-deadline";
import { retryRequest } from "./retry-request";
import { requestVerbatimAudio } from "./verbatim-audio";

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(signal.reason), { once: true }),
  );
}

function openRealtimeSession(config: SpeechConfig, voice: string, logger: Logger): SpeechSession {
  // Responses run one at a time, because the speed is a setting of the whole socket.
  const enqueueResponse = pLimit(1);
  // The handshake overlaps the writing of the first sentence.
  let connection = openRealtimeConnection(config, voice);
  let closeReason: AiError | undefined;

  async function runResponse(request: SynthesisRequest, deadline: RequestDeadline): Promise<RealtimeSpeech> {
    if (closeReason) {
      throw closeReason;
    }
    if (connection.isClosed()) {
      connection = openRealtimeConnection(config, voice);
    }
    await connection.waitUntilOpen();
    return runRealtimeResponse(connection, request, deadline);
  }

  return {
    synthesizeSpeech(request) {
      const deadline = startRequestDeadline(config, request.signal);
      return requestVerbatimAudio(request, () =>
        retryRequest({ stage: config.stage, deadline, logger }, () =>
          Promise.race([enqueueResponse(runResponse, request, deadline), rejectOnAbort(deadline.signal)]),
        ),
      ).finally(deadline.release);
    },
    close() {
      closeReason = new AiError("speech", "The speech session is closed", { isRetryable: false });
      connection.close(closeReason);
    },
  };
}

export function createRealtimeSpeechSynthesizer(config: SpeechConfig, logger: Logger): SpeechSynthesizer {
  return { openSession: (voiceId) => openRealtimeSession(config, config.voices[voiceId], logger) };
}
