import type { SpeechSynthesizer } from "@/server/ai/speech-synthesizer";
import type { VoicedSynthesisRequest } from "@/server/ai/synthesize-once";
import { HOST, TUTORS } from "@/shared/characters";

import { synthesizeWithEspeak } from "./espeak-voice";
import { type FakeControls, simulateLatency, throwIfFailing } from "./fake-controls";

export type FakeSpeechSynthesizer = SpeechSynthesizer & { requests: VoicedSynthesisRequest[] };

export function createFakeSpeechSynthesizer(controls: FakeControls): FakeSpeechSynthesizer {
  const requests: VoicedSynthesisRequest[] = [];

  return {
    requests,
    openSession: (voiceId) => ({
      async synthesizeSpeech(request) {
        requests.push({ ...request, voiceId });
        throwIfFailing(controls, "speech");
        const isFeminine = voiceId === HOST.id || TUTORS[voiceId].gender === "feminine";
        const [, audio] = await Promise.all([
          simulateLatency(controls.delays.speechMs, request.signal),
          synthesizeWithEspeak(request.text, { ...request, isFeminine }),
        ]);
        return audio;
      },
      close() {},
    }),
  };
}
