/** Lets one sound play or record at a time. */
export type AudioFocus = {
  /** Stops the previous holder. `stopAudio` is called when the focus is next requested. */
  requestFocus(stopAudio: () => void): void;
};

export function createAudioFocus(): AudioFocus {
  let stopCurrentHolder: (() => void) | undefined;
  return {
    requestFocus(stopAudio) {
      stopCurrentHolder?.();
      stopCurrentHolder = stopAudio;
    },
  };
}
