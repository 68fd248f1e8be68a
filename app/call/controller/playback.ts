import chimeSound from "@/assets/sounds/chime.wav";
import ringbackSound from "@/assets/sounds/ringback.wav";
import { runOnAbort } from "@/lib/abort-signals";
import { animateLoudness } from "@/lib/loudness";
import type { CallAudio } from "@/lib/services/call-audio";
import { calculateDurationMs } from "@/shared/audio/pcm";
import { decodeWav } from "@/shared/audio/wav";

import type { CallDependencies } from "./call-dependencies";
import type { CallSender } from "./connection";
import { startTimeout } from "./timers";
import type { PlaybackItem, Sentence } from "../state/call-state";
import type { CallStore } from "../state/call-store";
import { selectIsLive, selectIsRingbackPlaying, selectPlayingItem } from "../state/selectors";

/** Plays `item` after what is already queued. Resolves when it has played or was removed, as an abort of `signal` does. */
export function playInQueue(store: CallStore, item: PlaybackItem, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    store.dispatch({ type: "sound_queued", item });
    const unsubscribe = store.subscribe(() => {
      if (!store.getState().playbackQueue.includes(item)) {
        unsubscribe();
        resolve();
      }
    });
    runOnAbort(signal, () => store.dispatch({ type: "sound_removed", item }));
  });
}

async function playRingback(callAudio: CallAudio, signal: AbortSignal): Promise<void> {
  try {
    while (!signal.aborted) {
      await callAudio.playSound(ringbackSound, signal);
    }
  } catch {
    // The call connects without its ringback. If audio is still unavailable, the first sentence pauses the call.
  }
}

/** The chime closes the microphone, so it waits for the end of a turn that the learner has begun. */
function queueChimeOnWarning(store: CallStore): void {
  const unsubscribe = store.subscribe(({ isNearTimeLimit, hasPendingSpeech }) => {
    if (isNearTimeLimit && !hasPendingSpeech) {
      unsubscribe();
      store.dispatch({ type: "sound_queued", item: { kind: "other", sound: chimeSound } });
    }
  });
}

function trackSentenceProgress(store: CallStore, sentence: Sentence, signal: AbortSignal): void {
  const { seq } = sentence.caption;
  const durationMs = calculateDurationMs(decodeWav(sentence.sound));
  store.dispatch({ type: "sentence_started", sentence, nowMs: Date.now() });
  startTimeout(durationMs / 2, signal, () => store.dispatch({ type: "sentence_half_played", seq }));
}

/** Plays the ringback and then the playback queue, and tells the server when each sentence has finished. */
export function managePlayback(
  { callAudio, store, tutorLoudness }: CallDependencies<"callAudio" | "store" | "tutorLoudness">,
  sender: CallSender,
): void {
  async function playItem(item: PlaybackItem, signal: AbortSignal): Promise<void> {
    if (item.kind === "sentence") {
      trackSentenceProgress(store, item, signal);
    }
    if (item.kind !== "other") {
      runOnAbort(signal, animateLoudness(decodeWav(item.sound), tutorLoudness));
    }
    await callAudio.playSound(item.sound, signal);
    if (signal.aborted) {
      return;
    }
    if (item.kind === "sentence") {
      sender.sendEvent({ type: "playback_finished", seq: item.caption.seq });
    }
    store.dispatch({ type: "sound_removed", item });
  }

  /** A real phone call takes the audio. A sentence stays queued, and plays again on Resume. */
  function handleFailure(item: PlaybackItem): void {
    store.dispatch({ type: "audio_interrupted" });
    if (item.kind !== "sentence") {
      store.dispatch({ type: "sound_removed", item });
    }
  }

  store.runWhile(selectIsRingbackPlaying, (signal) => void playRingback(callAudio, signal));
  store.runWhile(selectPlayingItem, (signal, item) => playItem(item, signal).catch(() => handleFailure(item)));
  store.runWhile(
    (state) => selectIsLive(state) && !state.isSpeakerOn,
    (signal) => {
      callAudio.setSpeakerOn(false);
      runOnAbort(signal, () => callAudio.setSpeakerOn(true));
    },
  );
  store.runWhile(selectIsLive, (signal) => runOnAbort(signal, callAudio.resetAudio));
  queueChimeOnWarning(store);
}
