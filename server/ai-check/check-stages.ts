import { AiError, type AiStage } from "@/server/ai/ai-error";
import type { AiServices } from "@/server/ai/create-ai-services";
import { synthesizeOnce } from "@/server/ai/synthesize-once";
import { transcribeSpeech } from "@/server/ai/transcribe-speech";
import { calculateDurationMs, type PcmAudio } from "@/shared/audio/pcm";
import { encodeWav, WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";

import { requestReply } from "./request-reply";

const SAMPLE_TEXT = "Ce matin, je suis allée au marché.";

export type StageResult = { stage: AiStage; isSuccessful: boolean; latencyMs: number; details: string };

/** Rethrows anything but an `AiError`, because that is a defect and not a fault of the service. */
export function describeAiError(error: unknown): string {
  if (!(error instanceof AiError)) {
    throw error;
  }
  const messages: string[] = [];
  for (let cause: unknown = error; cause instanceof Error; cause = cause.cause) {
    messages.push(cause.message);
  }
  return messages.join(": ");
}

async function checkStage(stage: AiStage, runStage: () => Promise<string>): Promise<StageResult> {
  const startedAtMs = performance.now();
  const outcome = await runStage().then(
    (details) => ({ isSuccessful: true, details }),
    (error: unknown) => ({ isSuccessful: false, details: describeAiError(error) }),
  );
  return { stage, latencyMs: Math.round(performance.now() - startedAtMs), ...outcome };
}

/** Runs each stage once. The transcriber gets the synthesized speech, or a second of silence if that stage failed. */
export async function checkStages({ speechSynthesizer, transcriber, chatModel }: AiServices): Promise<StageResult[]> {
  let audio: PcmAudio = { samples: new Int16Array(CALL_SAMPLE_RATE), sampleRate: CALL_SAMPLE_RATE };
  return [
    await checkStage("speech", async () => {
      audio = await synthesizeOnce(speechSynthesizer, {
        voiceId: "camille",
        text: SAMPLE_TEXT,
        language: "fr",
        speed: 1,
      });
      return `said “${SAMPLE_TEXT}” in ${Math.round(calculateDurationMs(audio))} ms of audio`;
    }),
    await checkStage("transcription", async () => {
      const wav = { audio: encodeWav(audio), contentType: WAV_CONTENT_TYPE };
      return `heard “${await transcribeSpeech(transcriber, { ...wav, purpose: "conversation" })}”`;
    }),
    await checkStage("chat", async () => {
      const { latencyMs } = await requestReply(chatModel, { turn: { kind: "opening" } });
      return `wrote its first sentence in ${latencyMs} ms`;
    }),
  ];
}
