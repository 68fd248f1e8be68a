import type { AudioSource, MediaPlayer, PlayerEvent, PlayerOptions } from "@/lib/services/media-audio";
import { SECOND_MS } from "@/shared/durations";
import { Asset } from "expo-asset";

/** An audio element cannot send headers, so the file is downloaded first. */
async function downloadAudio(source: AudioSource): Promise<Blob> {
  const response = await (typeof source === "object"
    ? fetch(source.uri, { headers: source.headers })
    : fetch(Asset.fromModule(source).uri));
  if (!response.ok) {
    throw new Error(`Audio download failed with status=${response.status}`);
  }
  return response.blob();
}

export function createBrowserMediaPlayer(
  source: AudioSource,
  { isLooping = false, onEvent }: PlayerOptions = {},
): MediaPlayer {
  const audio = new Audio();
  let shouldPlay = false;
  let isReleased = false;

  function emitEvent(event: PlayerEvent): void {
    if (!isReleased) {
      onEvent?.(event);
    }
  }

  function emitProgress(): void {
    if (!audio.paused) {
      emitEvent({ type: "progress", positionMs: audio.currentTime * SECOND_MS });
    }
  }

  function playIfReady(): void {
    if (shouldPlay && audio.src) {
      // `play()` rejects with AbortError when `pause()` follows it, which is not a failure.
      audio.play().catch((error: Error) => error.name !== "AbortError" && emitEvent({ type: "failed" }));
    }
  }

  function pausePlayback(): void {
    shouldPlay = false;
    audio.pause();
  }

  audio.loop = isLooping;
  audio.onplaying = emitProgress;
  audio.ontimeupdate = emitProgress;
  audio.onended = () => emitEvent({ type: "finished" });
  downloadAudio(source).then(
    (blob) => {
      audio.src = URL.createObjectURL(blob);
      playIfReady();
    },
    () => emitEvent({ type: "failed" }),
  );

  return {
    play() {
      shouldPlay = true;
      playIfReady();
    },
    pause: pausePlayback,
    seekTo(positionMs) {
      audio.currentTime = positionMs / SECOND_MS;
    },
    setRate(rate) {
      audio.defaultPlaybackRate = rate;
      audio.playbackRate = rate;
    },
    release() {
      isReleased = true;
      pausePlayback();
      URL.revokeObjectURL(audio.src);
      // Loading without a source cancels a pending request for the revoked URL.
      audio.removeAttribute("src");
      audio.load();
    },
  };
}
