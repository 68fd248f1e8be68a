import { diffArrays } from "diff";
import pLimit from "p-limit";

import { AiError } from "@/server/ai/ai-error";
import type { SpeechSession, SpeechSynthesizer, SynthesisRequest } from "@/server/ai/speech-synthesizer";
import type { Logger } from "@/server/logger";
import type { PcmAudio } from "@/shared/audio/pcm";
import { normalizeForSearch } from "@/shared/normalize-text";

import type { SpeechConfig } from "./ai-config";
import { openRealtimeConnection } from "./realtime-connection";
import { type RealtimeSpeech, runRealtimeResponse } from "./realtime-response";
import { type RequestDeadline, startRequestDeadline } from "./request-deadline";
import { retryRequest } from "./retry-request";

/** A correct reading can still be transcribed differently, such as "vingt" for "20". An answer shares fewer words. */
const MIN_WORD_OVERLAP_AFTER_RETRY = 0.5;

/** Returns the share of words that `text` and `transcript` have in common and in order, from 0 to 1. */
function calculateWordOverlap(text: string, transcript: string): number {
  const textWords = normalizeForSearch(text).split(" ");
  const transcriptWords = normalizeForSearch(transcript).split(" ");
  const commonWordCount = diffArrays(textWords, transcriptWords)
    .filter(({ added, removed }) => !added && !removed)
    .reduce((wordCount, { count }) => wordCount + count, 0);
  return (2 * commonWordCount) / (textWords.length + transcriptWords.length);
}

/** The model can reword or answer `text` instead of reading it, so a reading that differs is requested once more. */
async function requestVerbatimAudio(text: string, requestSpeech: () => Promise<RealtimeSpeech>): Promise<PcmAudio> {
  const firstReading = await requestSpeech();
  if (calculateWordOverlap(text, firstReading.transcript) === 1) {
    return firstReading.audio;
  }
  const { audio, transcript } = await requestSpeech();
  const wordOverlap = calculateWordOverlap(text, transcript);
  if (wordOverlap < MIN_WORD_OVERLAP_AFTER_RETRY) {
    const message = `The model did not read the text: wordOverlap=${wordOverlap.toFixed(2)}`;
    throw new AiError("speech", message, { isRetryable: false });
  }
  return audio;
}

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
      return requestVerbatimAudio(request.text, () =>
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
