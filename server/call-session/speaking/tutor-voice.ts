import type { SpeechSession, SynthesisRequest } from "@/server/ai/speech-synthesizer";
import type { PcmAudio } from "@/shared/audio/pcm";
import type { Level } from "@/shared/learner";
import { calculateSpeechSpeed } from "@/shared/level-rules";

export type TutorVoice = {
  synthesizeSentence(sentence: Pick<SynthesisRequest, "text" | "language">, signal: AbortSignal): Promise<PcmAudio>;
  setSlower(isSlower: boolean): void;
  close(): void;
};

export function createTutorVoice(speechSession: SpeechSession, level: Level): TutorVoice {
  let speed = calculateSpeechSpeed(level, false);

  return {
    synthesizeSentence: ({ text, language }, signal) =>
      speechSession.synthesizeSpeech({ text, language, speed, signal }),
    setSlower(isSlower) {
      speed = calculateSpeechSpeed(level, isSlower);
    },
    close: () => speechSession.close(),
  };
}
