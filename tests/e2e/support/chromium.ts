import type { LaunchOptions } from "@playwright/test";
import fs from "node:fs";
import path from "node:path";

import { synthesizeWithEspeak } from "@/dev/server/ai/espeak-voice";
import { concatenateSamples } from "@/shared/audio/pcm";
import { encodeWav } from "@/shared/audio/wav";
import { readTestVariable } from "@/tests/support/test-environment";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const LEADING_SILENCE_SEC = 0.4;
const TRAILING_SILENCE_SEC = 1;

/** What Chromium's fake microphone plays, once, each time the app opens it. */
export type MicrophoneInput = "speech" | "silence";

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath =
    readTestVariable("CHROMIUM_PATH") ?? candidatePaths.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH to the browser's executable.`,
    );
  }
  return executablePath;
}

async function writeMicrophoneFile(filePath: string, input: MicrophoneInput): Promise<void> {
  const { samples: speech, sampleRate } = await synthesizeWithEspeak("Ça va bien, merci.");
  const samples = concatenateSamples([
    new Int16Array(LEADING_SILENCE_SEC * sampleRate),
    input === "speech" ? speech : new Int16Array(),
    new Int16Array(TRAILING_SILENCE_SEC * sampleRate),
  ]);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, encodeWav({ samples, sampleRate }));
}

export async function createLaunchOptions(microphoneFilePath: string, input: MicrophoneInput): Promise<LaunchOptions> {
  await writeMicrophoneFile(microphoneFilePath, input);
  return {
    executablePath: findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${microphoneFilePath}%noloop`,
      "--autoplay-policy=no-user-gesture-required",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      "--disable-gpu",
      "--disable-quic",
    ],
  };
}
