// Synthesizes the sounds in assets/sounds. Run it with `npm run build:sounds`.
import fs from "node:fs";

import { concatenateSamples, PCM_FULL_SCALE } from "@/shared/audio/pcm";
import { encodeWav } from "@/shared/audio/wav";

const OUTPUT_DIRECTORY = "assets/sounds";
/** A notification sound must be uncompressed, so the rate is the lowest that holds every partial. */
const SAMPLE_RATE = 16_000;
const ATTACK_SEC = 0.004;
const FADE_SEC = 0.04;

type Waveform = (timeSec: number) => number;
type Note = [step: number, midiPitch: number];

/** The partials of a struck bar. The higher ones decay faster. */
const MALLET_PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decayPerSec: 4.5 },
  { frequencyRatio: 2, amplitude: 0.22, decayPerSec: 7 },
  { frequencyRatio: 4, amplitude: 0.28, decayPerSec: 20 },
];

const STEP_SEC = 0.15;
const RINGTONE_PHRASE_SEC = 4.5;
// prettier-ignore
const RINGTONE_NOTES: Note[] = [
  [0, 76], [1, 81], [2, 85], [3, 88], [5, 85], [6, 90], [8, 88], // Rising phrase in A major
  [12, 78], [13, 83], [14, 86], [15, 85], [17, 83], [18, 81], // Its resolution
  [0, 57], [3, 64], [6, 62], [8, 69], [12, 59], [15, 64], [18, 57], [18, 73], // Accompaniment
];
const CHIME_NOTES: Note[] = [
  [0, 88],
  [1, 81],
];

/** The French ringback tone is 440 Hz for 1.5 s. */
const RINGBACK_FREQUENCY_HZ = 440;
const RINGBACK_TONE_SEC = 1.5;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function clampGain(gain: number): number {
  return Math.min(1, Math.max(0, gain));
}

function sampleSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

function sampleMallet(midiPitch: number, elapsedSec: number): number {
  if (elapsedSec < 0) {
    return 0;
  }
  const frequencyHz = 440 * 2 ** ((midiPitch - 69) / 12);
  const partials = MALLET_PARTIALS.map(
    ({ frequencyRatio, amplitude, decayPerSec }) =>
      amplitude * Math.exp(-decayPerSec * elapsedSec) * sampleSine(frequencyHz * frequencyRatio, elapsedSec),
  );
  return clampGain(elapsedSec / ATTACK_SEC) * sumValues(partials);
}

function createMelody(notes: Note[]): Waveform {
  return (timeSec) => sumValues(notes.map(([step, midiPitch]) => sampleMallet(midiPitch, timeSec - step * STEP_SEC)));
}

function sampleRingback(timeSec: number): number {
  const gain = clampGain(Math.min(timeSec, RINGBACK_TONE_SEC - timeSec) / FADE_SEC);
  return gain * sampleSine(RINGBACK_FREQUENCY_HZ, timeSec);
}

/** Scales the result to `peakLevel`, from 0 to 1, and fades its end so that it loops without a click. */
function renderWaveform(
  waveform: Waveform,
  { durationSec, peakLevel }: { durationSec: number; peakLevel: number },
): Int16Array {
  const values = Array.from({ length: durationSec * SAMPLE_RATE }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    return waveform(timeSec) * clampGain((durationSec - timeSec) / FADE_SEC);
  });
  const peakValue = values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
  return Int16Array.from(values, (value) => Math.round((value / peakValue) * peakLevel * PCM_FULL_SCALE));
}

function repeatSamples(samples: Int16Array, repeatCount: number): Int16Array {
  return concatenateSamples(Array.from({ length: repeatCount }, () => samples));
}

function writeSound(fileName: string, samples: Int16Array): void {
  fs.writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, encodeWav({ samples, sampleRate: SAMPLE_RATE }));
}

const phrase = renderWaveform(createMelody(RINGTONE_NOTES), { durationSec: RINGTONE_PHRASE_SEC, peakLevel: 0.9 });

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// 27 s stays within the 30 s limit of an iOS notification sound. The Android channel plays all 45 s.
writeSound("incoming_call.wav", repeatSamples(phrase, 6));
writeSound("incoming_call_long.wav", repeatSamples(phrase, 10));
writeSound("ringback.wav", renderWaveform(sampleRingback, { durationSec: 4, peakLevel: 0.18 }));
writeSound("chime.wav", renderWaveform(createMelody(CHIME_NOTES), { durationSec: 1, peakLevel: 0.45 }));
