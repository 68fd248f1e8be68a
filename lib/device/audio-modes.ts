import type { AudioMode } from "expo-audio";

/** On iOS an omitted field resets to its default, so every mode starts from this complete one. */
export const PLAYBACK_AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  allowsRecording: false,
  interruptionMode: "doNotMix",
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};
