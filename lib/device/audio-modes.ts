import type { AudioMode } from "expo-audio";

/** iOS replaces the whole mode instead of merging fields, so every mode starts from this complete one. */
export const PLAYBACK_AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  allowsRecording: false,
  interruptionMode: "doNotMix",
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};
