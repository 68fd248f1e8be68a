import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while it is mounted. A player needs it because the automatic screen lock pauses playback. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
