import type { EspeakWorker } from "@echogarden/espeak-ng-emscripten";

import type { Language } from "@/shared/api/calls";
import { concatenateSamples, type PcmAudio } from "@/shared/audio/pcm";

const ESPEAK_SAMPLE_RATE = 22_050;
const NORMAL_WORDS_PER_MINUTE = 170;

type EspeakOptions = { language?: Language; isFeminine?: boolean; speed?: number };

// Loading the voice data takes about half a second, so it happens at most once in a process.
let workerPromise: Promise<EspeakWorker> | undefined;

async function loadWorker(): Promise<EspeakWorker> {
  const { default: loadEspeak } = await import("@echogarden/espeak-ng-emscripten");
  const { eSpeakNGWorker } = await loadEspeak();
  return new eSpeakNGWorker();
}

/** espeak-ng is GPL-3, so it must stay a dev dependency that only `dev/` imports. */
export async function synthesizeWithEspeak(
  text: string,
  { language = "fr", isFeminine = true, speed = 1 }: EspeakOptions = {},
): Promise<PcmAudio> {
  const worker = await (workerPromise ??= loadWorker());
  const chunks: Int16Array[] = [];
  worker.set_voice(isFeminine ? `${language}+f3` : language);
  worker.set_rate(Math.round(NORMAL_WORDS_PER_MINUTE * speed));
  worker.synthesize(text, (samples) => {
    if (samples) {
      chunks.push(samples.slice());
    }
  });
  return { samples: concatenateSamples(chunks), sampleRate: ESPEAK_SAMPLE_RATE };
}
