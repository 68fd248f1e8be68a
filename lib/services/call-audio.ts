export type WavBytes = Uint8Array<ArrayBuffer>;

/** A WAV file's content, or the id of a bundled asset. */
export type CallSound = WavBytes | number;

export type FrameListener = (samples: Int16Array<ArrayBuffer>) => void;

/**
 * Half-duplex audio. Captures and playbacks run one at a time, in the order of their calls, so abort a capture before
 * playing. One whose `signal` aborts while it waits does nothing.
 */
export type CallAudio = {
  /** Emits mono frames at `CALL_SAMPLE_RATE`. Resolves when `signal` aborts, and rejects if the microphone is lost. */
  captureAudio(onFrame: FrameListener, signal: AbortSignal): Promise<void>;
  /** Resolves when `sound` has finished or `signal` aborts, and rejects if it fails or the system stops it. */
  playSound(sound: CallSound, signal: AbortSignal): Promise<void>;
  /** Selects the loudspeaker, which is the default, or the earpiece. */
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Frees the player and returns to the loudspeaker, after everything that is queued. Later use is allowed. */
  resetAudio(): Promise<void>;
};
