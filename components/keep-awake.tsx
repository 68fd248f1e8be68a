import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while it is mounted. The automatic screen lock would stop a call, a ring or playback. */
export function KeepAwake(): null {
  // Releasing the lock fails on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
