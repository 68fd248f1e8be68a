import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppServices } from "@/lib/app-services";
import { playHaptic } from "@/lib/haptics";
import { type ActiveRecording, type AudioClip, LEVEL_INTERVAL_MS } from "@/lib/services/media-audio";
import { MAX_VOICE_NOTE_SEC } from "@/shared/api/media";
import { calculateWaveform } from "@/shared/audio/waveform";
import { SECOND_MS } from "@/shared/durations";

export type VoiceClip = AudioClip & { waveform: number[] };

export type RecorderState = {
  status: "idle" | "starting" | "recording" | "stopped";
  elapsedMs: number;
  /** Every input level since the start, from 0 to 1. */
  levels: number[];
};

type VoiceRecorder = {
  store: StoreApi<RecorderState>;
  startRecording(): Promise<void>;
  /** Releases the microphone and keeps the clip. */
  stopRecording(): void;
  /** Returns to `idle`. The caller owns the clip's file. */
  takeClip(): Promise<VoiceClip | undefined>;
  discardClip(): Promise<void>;
};

const IDLE_STATE: RecorderState = { status: "idle", elapsedMs: 0, levels: [] };

export function createVoiceRecorder(
  { mediaAudio, mediaFiles, audioFocus }: Pick<AppServices, "mediaAudio" | "mediaFiles" | "audioFocus">,
  onError: () => void,
): VoiceRecorder {
  const store = createStore(() => IDLE_STATE);
  let recording: Promise<ActiveRecording | undefined> | undefined;
  let stoppedClip: Promise<AudioClip | undefined> | undefined;
  let isReleasingMicrophone = false;
  let timerInterval: ReturnType<typeof setInterval> | undefined;

  function handleFailure(): undefined {
    recording = undefined;
    store.setState(IDLE_STATE);
    onError();
  }

  function appendLevel(level: number): void {
    store.setState(({ levels }) => ({ levels: [...levels, level] }));
  }

  function updateTimer(elapsedMs: number): void {
    store.setState({ elapsedMs });
    if (elapsedMs >= MAX_VOICE_NOTE_SEC * SECOND_MS) {
      stopRecording();
    }
  }

  async function startRecording(): Promise<void> {
    // Stopping ends by resetting the audio mode, which on iOS would also stop a recording that started meanwhile.
    if (store.getState().status !== "idle" || isReleasingMicrophone) {
      return;
    }
    audioFocus.requestFocus(stopRecording);
    // iOS mutes haptics once the recording has started.
    playHaptic("medium");
    store.setState({ ...IDLE_STATE, status: "starting" });
    recording = mediaAudio.startRecording(appendLevel).catch(handleFailure);
    await recording;
    if (store.getState().status === "starting") {
      const startedAtMs = Date.now();
      store.setState({ status: "recording" });
      timerInterval = setInterval(() => updateTimer(Date.now() - startedAtMs), LEVEL_INTERVAL_MS);
    }
  }

  function stopRecording(): void {
    if (recording) {
      clearInterval(timerInterval);
      stoppedClip = recording.then((activeRecording) => activeRecording?.stopRecording()).catch(handleFailure);
      recording = undefined;
      store.setState({ status: "stopped" });
    }
  }

  async function takeClip(): Promise<VoiceClip | undefined> {
    stopRecording();
    const waveform = calculateWaveform(store.getState().levels);
    const pendingClip = stoppedClip;
    stoppedClip = undefined;
    store.setState(IDLE_STATE);
    isReleasingMicrophone = true;
    const clip = await pendingClip;
    isReleasingMicrophone = false;
    return clip && { ...clip, waveform };
  }

  async function discardClip(): Promise<void> {
    const clip = await takeClip();
    if (clip) {
      mediaFiles.deleteFile(clip.uri);
    }
  }

  return { store, startRecording, stopRecording, takeClip, discardClip };
}
