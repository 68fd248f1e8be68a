import type { Transcriber, TranscriptionRequest } from "@/server/ai/transcriber";

import { type FakeControls, simulateLatency, throwIfFailing } from "./fake-controls";
import type { ScriptCue } from "./script-cue";

export type FakeTranscriber = Transcriber & {
  requests: TranscriptionRequest[];
  /** Sets the results of the next requests, in order. */
  queueTranscripts(...transcripts: string[]): void;
};

/** Returns `phrase` with one word mispronounced, so that the practice card has a word to mark. */
function createNearMiss(phrase: string): string {
  return phrase.includes("poisson")
    ? phrase.replace("poisson", "poison")
    : phrase.replace(/\p{L}+(?=\P{L}*$)/u, "$&ka");
}

/** The fake cannot hear. Without a queued transcript, it returns what the script expects the learner to say. */
export function createFakeTranscriber(controls: FakeControls, getCue: () => ScriptCue): FakeTranscriber {
  const requests: TranscriptionRequest[] = [];
  const queuedTranscripts: string[] = [];

  return {
    requests,
    queueTranscripts(...transcripts) {
      queuedTranscripts.push(...transcripts);
    },
    async transcribeAudio(request) {
      requests.push(request);
      throwIfFailing(controls, "transcription");
      await simulateLatency(controls.delays.transcriptionMs, request.signal);
      const { learnerLine, hint } = getCue();
      return queuedTranscripts.shift() ?? (request.purpose === "practice" ? createNearMiss(hint) : learnerLine);
    },
  };
}
