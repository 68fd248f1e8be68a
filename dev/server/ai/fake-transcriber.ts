import type { Transcriber, TranscriptionRequest } from "@/server/ai/transcriber";

import type { ExpectedAnswer } from "./expected-answer";
import { type FakeControls, simulateLatency, throwIfFailing } from "./fake-controls";

export type FakeTranscriber = Transcriber & {
  requests: TranscriptionRequest[];
  /** Sets the results of the next requests, in order. */
  queueTranscripts(...transcripts: string[]): void;
  /** Sets the phrase that the next practice attempts mispronounce. */
  setPracticePhrase(phrase: string): void;
};

/** Returns `phrase` with one word mispronounced, so that the practice card has a word to mark. */
function mispronouncePhrase(phrase: string): string {
  return phrase.includes("poisson")
    ? phrase.replace("poisson", "poison")
    : phrase.replace(/\p{L}+(?=\P{L}*$)/u, "$&ka");
}

/** The fake cannot hear. Without a queued transcript, it returns what the script expects the learner to say. */
export function createFakeTranscriber(controls: FakeControls, getAnswer: () => ExpectedAnswer): FakeTranscriber {
  const requests: TranscriptionRequest[] = [];
  const queuedTranscripts: string[] = [];
  let practicePhrase = "";

  return {
    requests,
    queueTranscripts(...transcripts) {
      queuedTranscripts.push(...transcripts);
    },
    setPracticePhrase(phrase) {
      practicePhrase = phrase;
    },
    async transcribeAudio(request) {
      requests.push(request);
      throwIfFailing(controls, "transcription");
      await simulateLatency(controls.delays.transcriptionMs, request.signal);
      const scriptedTranscript =
        request.purpose === "practice" ? mispronouncePhrase(practicePhrase) : getAnswer().learnerLine;
      return queuedTranscripts.shift() ?? scriptedTranscript;
    },
  };
}
