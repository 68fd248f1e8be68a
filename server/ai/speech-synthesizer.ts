import type { Language } from "@/shared/api/calls";
import type { PcmAudio } from "@/shared/audio/pcm";
import type { CharacterId } from "@/shared/characters";

export type SynthesisRequest = { text: string; language: Language; speed: number; signal?: AbortSignal };

/** One voice for the length of a call or a request. It can hold a connection, so the caller must close it. */
export type SpeechSession = {
  /** Rejects with `AiError`. */
  synthesizeSpeech(request: SynthesisRequest): Promise<PcmAudio>;
  close(): void;
};

export type SpeechSynthesizer = {
  openSession(voiceId: CharacterId): SpeechSession;
};
