import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createSerialQueue } from "@/lib/serial-queue";
import type { CallAudio, CallSound, FrameListener } from "@/lib/services/call-audio";

import { PLAYBACK_AUDIO_MODE } from "./audio-modes";
import { captureMicrophone } from "./expo-call-microphone";
import { playSource } from "./expo-call-player";
import { createExpoMediaFiles } from "./expo-media-files";

/** There is no echo cancellation, so the microphone opens only after the last sound has decayed. */
const ECHO_DECAY_MS = 250;

type AudioRoute = "speaker" | "earpiece";

async function setPlaybackMode(route: AudioRoute): Promise<void> {
  // AudioStream.start() leaves iOS in the measurement mode, and only `allowsRecording: false` resets it.
  await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
  if (route === "earpiece") {
    await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording: true, shouldRouteThroughEarpiece: true });
  }
}

export function createExpoCallAudio(): CallAudio {
  const mediaFiles = createExpoMediaFiles();
  const runInOrder = createSerialQueue();
  // Speaker can be tapped during a sound, so changes of the audio mode have their own queue.
  const changeModeInOrder = createSerialQueue();
  let player: AudioPlayer | undefined;
  let selectedRoute: AudioRoute = "speaker";
  /** Undefined when the audio session is not known to be in a playback mode. */
  let appliedRoute: AudioRoute | undefined;
  let isPlaying = false;
  let playbackEndedAtMs = 0;

  function applyPlaybackMode(): Promise<void> {
    return changeModeInOrder(async () => {
      const route = selectedRoute;
      if (route !== appliedRoute) {
        appliedRoute = undefined;
        await setPlaybackMode(route);
        appliedRoute = route;
      }
    });
  }

  function invalidatePlaybackMode(): Promise<void> {
    return changeModeInOrder(async () => {
      appliedRoute = undefined;
    });
  }

  function releasePlayer(): void {
    player?.remove();
    player?.release();
    player = undefined;
  }

  async function playOnPlayer(sound: CallSound, signal: AbortSignal): Promise<void> {
    // Without `keepAudioSessionActive`, each stop deactivates the iOS session 100 ms later.
    player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
    const source = typeof sound === "number" ? sound : { uri: mediaFiles.writeTemporaryFile(sound, "wav") };
    let hasFinished = false;
    try {
      await playSource(player, source, signal);
      hasFinished = !signal.aborted;
    } finally {
      // expo-audio resumes an unfinished player by itself after a phone call or on return to the foreground.
      if (!hasFinished) {
        releasePlayer();
      }
      if (typeof source === "object") {
        mediaFiles.deleteFile(source.uri);
      }
    }
  }

  async function playSound(sound: CallSound, signal: AbortSignal): Promise<void> {
    isPlaying = true;
    try {
      await applyPlaybackMode();
      if (!signal.aborted) {
        await playOnPlayer(sound, signal);
      }
    } finally {
      isPlaying = false;
      playbackEndedAtMs = Date.now();
    }
  }

  async function captureAudio(onFrame: FrameListener, signal: AbortSignal): Promise<void> {
    const delayMs = playbackEndedAtMs + ECHO_DECAY_MS - Date.now();
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    await invalidatePlaybackMode();
    await captureMicrophone(onFrame, signal);
  }

  return {
    captureAudio: (onFrame, signal) => runInOrder(() => captureAudio(onFrame, signal), signal),
    playSound: (sound, signal) => runInOrder(() => playSound(sound, signal), signal),
    setSpeakerOn(isOn) {
      selectedRoute = isOn ? "speaker" : "earpiece";
      // A mode change would end a capture, so between sounds it waits for the next one, which also retries a failure.
      if (isPlaying) {
        void Promise.allSettled([applyPlaybackMode()]);
      }
    },
    resetAudio: () =>
      runInOrder(async () => {
        selectedRoute = "speaker";
        releasePlayer();
        await invalidatePlaybackMode();
        await setPlaybackMode("speaker");
      }),
  };
}
