import { useEffect, useEffectEvent, useState } from "react";

/** Shows the selection, and keeps the second tap of a double tap from answering the next question. */
const CONFIRMATION_DELAY_MS = 350;

/** Returns the last tapped value and its setter. `onConfirm` receives the value after the delay. */
export function useDelayedConfirmation<Value = void>(
  onConfirm: (value: Value) => void,
): [Value | undefined, (value: Value) => void] {
  const [tap, setTap] = useState<{ value: Value }>();
  const confirmValue = useEffectEvent(onConfirm);

  useEffect(() => {
    const timeout = tap && setTimeout(() => confirmValue(tap.value), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [tap]);

  return [tap?.value, (value) => setTap({ value })];
}
