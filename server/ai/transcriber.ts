export type TranscriptionRequest = {
  audio: Uint8Array;
  contentType: string;
  /** In `conversation` the learner may speak French or English. In `practice` the audio is French. */
  purpose: "conversation" | "practice";
  signal?: AbortSignal;
};

export type Transcriber = {
  /** Resolves with the service's text, which can be invented for silent audio. Rejects with `AiError`. */
  transcribeAudio(request: TranscriptionRequest): Promise<string>;
};
