import { useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { useOnLeave } from "@/hooks/use-on-leave";
import { useServices } from "@/hooks/use-services";
import { describeError } from "@/lib/api/describe-error";
import { fetchSpeech } from "@/lib/api/fetch-speech";
import type { WavBytes } from "@/lib/services/call-audio";
import type { PracticeResult } from "@/shared/api/practice";
import { calculateDurationMs } from "@/shared/audio/pcm";
import { encodeWav } from "@/shared/audio/wav";

import type { PracticeAudio } from "./practice-audio";
import { recordAttempt } from "./record-attempt";
import { useScoreAttempt } from "./use-score-attempt";

const MIN_RECORDING_MS = 400;

type Activity = "idle" | "playing_phrase" | "recording" | "playing_recording";

export type PracticeOptions = {
  phrase: string;
  audio: PracticeAudio;
  callId?: string;
  onScored?(result: PracticeResult): void;
};

export type Practice = {
  activity: Activity;
  isScoring: boolean;
  result: PracticeResult | undefined;
  errorMessage: string | null;
  /** The microphone's level while recording, from 0 to 1. */
  level: SharedValue<number>;
  playPhrase(): void;
  startRecording(): void;
  replayRecording(): void;
  /** Ends the playback or the recording. A recording is then played back and scored. */
  stopActivity(): void;
  resetAttempt(): void;
};

export function usePractice({ phrase, audio, callId, onScored }: PracticeOptions): Practice {
  const services = useServices();
  const scoring = useScoreAttempt({ callId, targetPhrase: phrase });
  const level = useSharedValue(0);
  const controllerRef = useRef<AbortController>(null);
  const [activity, setActivity] = useState<Activity>("idle");
  const [audioErrorMessage, setAudioErrorMessage] = useState<string | null>(null);

  function isCurrentActivity(signal: AbortSignal): boolean {
    return controllerRef.current?.signal === signal;
  }

  function cancelActivity(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setActivity("idle");
    setAudioErrorMessage(null);
  }

  async function runActivity(nextActivity: Activity, run: (signal: AbortSignal) => Promise<void>): Promise<void> {
    cancelActivity();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setActivity(nextActivity);
    try {
      await run(signal);
    } catch (error) {
      const isRecording = nextActivity === "recording";
      setAudioErrorMessage(isRecording ? "We can’t use the microphone. Check it in Settings." : describeError(error));
    }
    if (isCurrentActivity(signal)) {
      setActivity("idle");
    }
  }

  async function playPhrase(signal: AbortSignal): Promise<void> {
    await audio.playVoice(await fetchSpeech(services, { text: phrase, speaker: "tutor" }), "tutor", signal);
  }

  function playRecording(wav: WavBytes): void {
    void runActivity("playing_recording", (signal) => audio.playVoice(wav, "user", signal));
  }

  async function recordAndScore(signal: AbortSignal): Promise<void> {
    scoring.reset();
    const recording = await recordAttempt(audio, level, signal);
    if (!isCurrentActivity(signal)) {
      return;
    }
    if (calculateDurationMs(recording) < MIN_RECORDING_MS) {
      setAudioErrorMessage("Keep holding the button while you speak.");
      return;
    }
    const wav = encodeWav(recording);
    scoring.mutate(wav, { onSuccess: (result) => onScored?.(result) });
    playRecording(wav);
  }

  useOnLeave(cancelActivity);
  return {
    activity,
    isScoring: scoring.isPending,
    result: scoring.data,
    errorMessage: audioErrorMessage ?? (scoring.error && describeError(scoring.error)),
    level,
    playPhrase: () => void runActivity("playing_phrase", playPhrase),
    startRecording: () => void runActivity("recording", recordAndScore),
    replayRecording: () => scoring.variables && playRecording(scoring.variables),
    stopActivity: () => controllerRef.current?.abort(),
    resetAttempt() {
      cancelActivity();
      scoring.reset();
    },
  };
}
