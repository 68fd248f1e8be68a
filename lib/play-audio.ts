import type { AudioSource, MediaAudio } from "./services/media-audio";

/** Plays `source` once. Resolves when it has finished, the system has paused it or `signal` aborts. */
export function playAudio(mediaAudio: MediaAudio, source: AudioSource, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const player = mediaAudio.createPlayer(source, {
      onEvent({ type }) {
        if (type === "failed") {
          reject(new Error("Audio playback failed"));
        }
        if (type !== "progress") {
          stopPlayback();
        }
      },
    });

    function stopPlayback(): void {
      signal.removeEventListener("abort", stopPlayback);
      player.release();
      resolve();
    }

    signal.addEventListener("abort", stopPlayback);
    player.play();
  });
}
