/** Calls `onAbort` when `signal` aborts, or at once if it already has. */
export function runOnAbort(signal: AbortSignal, onAbort: () => void): void {
  if (signal.aborted) {
    onAbort();
  } else {
    signal.addEventListener("abort", () => onAbort());
  }
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => runOnAbort(signal, resolve));
}
