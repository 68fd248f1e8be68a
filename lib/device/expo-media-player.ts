import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AudioSource, MediaPlayer, PlayerOptions } from "@/lib/services/media-audio";
import { SECOND_MS } from "@/shared/durations";

import { PLAYBACK_AUDIO_MODE } from "./audio-modes";

const PROGRESS_INTERVAL_MS = 200;

export function createExpoMediaPlayer(
  source: AudioSource,
  { isLooping = false, playsInSilentMode = true, onEvent }: PlayerOptions = {},
): MediaPlayer {
  // Without `keepAudioSessionActive`, stopping deactivates the iOS session 100 ms later and silences what started since.
  const player = createAudioPlayer(source, { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true });
  player.loop = isLooping;
  let shouldPlay = false;
  let wasPlaying = false;

  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    const hasStopped = wasPlaying && !status.playing && !status.isBuffering;
    wasPlaying = status.playing;
    if (status.error) {
      onEvent?.({ type: "failed" });
    } else if (status.didJustFinish && !isLooping) {
      onEvent?.({ type: "finished" });
    } else if (status.playing) {
      onEvent?.({ type: "progress", positionMs: status.currentTime * SECOND_MS });
    } else if (hasStopped) {
      onEvent?.({ type: "paused" });
    }
  });

  async function startPlayback(): Promise<void> {
    shouldPlay = true;
    await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, playsInSilentMode });
    if (shouldPlay) {
      player.play();
    }
  }

  function pausePlayback(): void {
    shouldPlay = false;
    player.pause();
  }

  function reportFailure(): void {
    if (shouldPlay) {
      onEvent?.({ type: "failed" });
    }
  }

  return {
    play: () => void startPlayback().catch(reportFailure),
    pause: pausePlayback,
    seekTo: (positionMs) => void player.seekTo(positionMs / SECOND_MS, 0, 0).catch(reportFailure),
    setRate: (rate) => player.setPlaybackRate(rate, "high"),
    release() {
      subscription.remove();
      pausePlayback();
      player.remove();
      player.release();
      // The audio mode applies to the whole app, and the next sound can be a call's.
      if (!playsInSilentMode) {
        void setAudioModeAsync(PLAYBACK_AUDIO_MODE).catch(reportFailure);
      }
    },
  };
}
