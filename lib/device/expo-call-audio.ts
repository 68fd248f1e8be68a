import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createSerialQueue } from "@/lib/serial-queue";
import type { CallAudio, CallSound, FrameListener } from "@/lib/services/call-audio";

import { PLAYBACK_AUDIO_MODE } from "./audio-modes";
import { captureMicrophone } from "./expo-call-microphone";
import { playSource } from "./expo-call-player";
import { createExpoMediaFiles } from "./expo-media-files";

/** There is no echo cancellation, so the microphone opens only after the last sound has decayed. */
const ECHO_DECAY_MS = 250;

export function createExpoCallAudio(): CallAudio {
  const mediaFiles = createExpoMediaFiles();
  const runInOrder = createSerialQueue();
  let player: AudioPlayer | undefined;
  let isSpeakerOn = true;
  let playbackEndedAtMs = 0;
  /** The latest audio mode change of the sound that is playing. Undefined between sounds. */
  let modeChange: Promise<unknown> | undefined;

  async function applyPlaybackMode(): Promise<void> {
    // AudioStream.start() leaves iOS in the measurement mode, and only `allowsRecording: false` resets it.
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
    if (!isSpeakerOn) {
      await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording: true, shouldRouteThroughEarpiece: true });
    }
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
    const initialModeChange = applyPlaybackMode();
    modeChange = Promise.allSettled([initialModeChange]);
    try {
      await initialModeChange;
      if (!signal.aborted) {
        await playOnPlayer(sound, signal);
      }
    } finally {
      const lastModeChange = modeChange;
      modeChange = undefined;
      playbackEndedAtMs = Date.now();
      await lastModeChange;
    }
  }

  async function captureAudio(onFrame: FrameListener, signal: AbortSignal): Promise<void> {
    const delayMs = playbackEndedAtMs + ECHO_DECAY_MS - Date.now();
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    await captureMicrophone(onFrame, signal);
  }

  return {
    captureAudio: (onFrame, signal) => runInOrder(() => captureAudio(onFrame, signal), signal),
    playSound: (sound, signal) => runInOrder(() => playSound(sound, signal), signal),
    setSpeakerOn(isOn) {
      isSpeakerOn = isOn;
      // A mode change would end a capture, so between sounds it waits for the next one, which also retries a failure.
      modeChange &&= Promise.allSettled([modeChange.then(applyPlaybackMode)]);
    },
    resetAudio: () =>
      runInOrder(async () => {
        isSpeakerOn = true;
        releasePlayer();
        await applyPlaybackMode();
      }),
  };
}
