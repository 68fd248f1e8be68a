import { useCallback, useEffect, useRef, useState } from "react";

import type { MediaSource } from "@/lib/api/api-client";
import type { MediaPlayer, PlayerEvent } from "@/lib/services/media-audio";

import { useOnLeave } from "./use-on-leave";
import { useServices } from "./use-services";

type PlaybackState = { status: "paused" | "loading" | "playing" | "failed"; positionMs: number };

export type Playback = PlaybackState & {
  /** True while loading too, so that the button offers Pause at once. */
  isPlaying: boolean;
  /** Plays from `positionMs`, or else from the current position. */
  startPlayback(positionMs?: number): void;
  pausePlayback(): void;
};

function applyPlayerEvent(state: PlaybackState, event: PlayerEvent): PlaybackState {
  switch (event.type) {
    case "progress":
      // An event that was sent before the pause can arrive after it.
      return state.status === "paused" ? state : { status: "playing", positionMs: event.positionMs };
    case "paused":
      return state.status === "playing" ? { ...state, status: "paused" } : state;
    case "finished":
      return { ...state, status: "paused", positionMs: 0 };
    case "failed":
      return { ...state, status: "failed", positionMs: 0 };
  }
}

/**
 * A seekable player for one file, created at the first `startPlayback`. It pauses when another sound starts or the
 * learner leaves. `startPlayback` changes only when `getSource` or `rate` does.
 */
export function usePlayback(getSource: () => MediaSource, rate = 1): Playback {
  const { mediaAudio, audioFocus } = useServices();
  const playerRef = useRef<MediaPlayer>(null);
  const [state, setState] = useState<PlaybackState>({ status: "paused", positionMs: 0 });

  const releasePlayer = useCallback(() => {
    playerRef.current?.release();
    playerRef.current = null;
  }, []);

  const pausePlayback = useCallback(() => {
    playerRef.current?.pause();
    setState((current) => ({ ...current, status: "paused" }));
  }, []);

  const startPlayback = useCallback(
    (positionMs?: number) => {
      audioFocus.requestFocus(pausePlayback);
      playerRef.current ??= mediaAudio.createPlayer(getSource(), {
        onEvent(event) {
          if (event.type === "finished" || event.type === "failed") {
            releasePlayer();
          }
          setState((current) => applyPlayerEvent(current, event));
        },
      });
      if (positionMs !== undefined) {
        playerRef.current.seekTo(positionMs);
      }
      playerRef.current.setRate(rate);
      playerRef.current.play();
      setState((current) => ({ ...current, status: "loading", positionMs: positionMs ?? current.positionMs }));
    },
    [audioFocus, getSource, mediaAudio, pausePlayback, rate, releasePlayer],
  );

  useEffect(() => void playerRef.current?.setRate(rate), [rate]);
  useEffect(() => releasePlayer, [releasePlayer]);
  useOnLeave(pausePlayback);
  const isPlaying = state.status === "loading" || state.status === "playing";
  return { ...state, isPlaying, startPlayback, pausePlayback };
}
