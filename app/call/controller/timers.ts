import { runOnAbort } from "@/lib/abort-signals";

export function startTimeout(delayMs: number, signal: AbortSignal, callback: () => void): void {
  const timeout = setTimeout(callback, delayMs);
  runOnAbort(signal, () => clearTimeout(timeout));
}

export function startInterval(intervalMs: number, signal: AbortSignal, callback: () => void): void {
  const interval = setInterval(callback, intervalMs);
  runOnAbort(signal, () => clearInterval(interval));
}
