import type { PcmAudio } from "@/shared/audio/pcm";
import type { CharacterId } from "@/shared/characters";

import type { SpeechSynthesizer, SynthesisRequest } from "./speech-synthesizer";

export type VoicedSynthesisRequest = SynthesisRequest & { voiceId: CharacterId };

/** Synthesizes one text in a session of its own. */
export async function synthesizeOnce(
  synthesizer: SpeechSynthesizer,
  { voiceId, ...request }: VoicedSynthesisRequest,
): Promise<PcmAudio> {
  const session = synthesizer.openSession(voiceId);
  try {
    return await session.synthesizeSpeech(request);
  } finally {
    session.close();
  }
}
