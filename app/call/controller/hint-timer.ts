import { runOnAbort } from "@/lib/abort-signals";

import type { CallStore } from "../state/call-store";
import { selectIsAwaitingSpeech } from "../state/selectors";

const HINT_DELAY_MS = 6_000;

export function manageHintTimer(store: CallStore): void {
  store.runWhile(selectIsAwaitingSpeech, (signal) => {
    const timeout = setTimeout(() => store.dispatch({ type: "hint_timer_elapsed" }), HINT_DELAY_MS);
    runOnAbort(signal, () => clearTimeout(timeout));
  });
}
