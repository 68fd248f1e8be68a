import type { Transcriber, TranscriptionRequest } from "@/server/ai/transcriber";

import { type FakeControls, simulateLatency, throwIfFailing } from "./fake-controls";

export type FakeTranscriber = Transcriber & {
  requests: TranscriptionRequest[];
  /** Sets the results of the next requests, in order. */
  queueTranscripts(...transcripts: string[]): void;
};

export function createFakeTranscriber(controls: FakeControls): FakeTranscriber {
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
      return queuedTranscripts.shift() ?? "Ça va bien, merci.";
    },
  };
}
