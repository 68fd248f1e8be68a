import type { AudioPlayer, AudioSource } from "expo-audio";

/** A phone call pauses the player with the same status that can precede `didJustFinish`, so a timeout detects it. */
const STALL_TIMEOUT_MS = 3_000;

/** Plays `source` on `player` until it finishes or `signal` aborts. Rejects if it fails or stops making progress. */
export function playSource(player: AudioPlayer, source: AudioSource, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    player.replace(source);
    player.play();

    let stallTimeout = setTimeout(handleStall, STALL_TIMEOUT_MS);
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.error) {
        reject(new Error(`AudioPlayer failed with error=${status.error}`));
        stopPlayback();
      } else if (status.didJustFinish) {
        stopPlayback();
      } else if (status.playing) {
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(handleStall, STALL_TIMEOUT_MS);
      }
    });
    signal.addEventListener("abort", stopPlayback);

    function handleStall(): void {
      reject(new Error(`AudioPlayer made no progress within timeoutMs=${STALL_TIMEOUT_MS}`));
      stopPlayback();
    }

    function stopPlayback(): void {
      clearTimeout(stallTimeout);
      subscription.remove();
      signal.removeEventListener("abort", stopPlayback);
      player.pause();
      resolve();
    }
  });
}
