import { runOnAbort } from "@/lib/abort-signals";

import type { CallSender } from "./connection";
import { startTimeout } from "./timers";
import type { CallStore } from "../state/call-store";
import { selectIsAwaitingSpeech } from "../state/selectors";

const HINT_DELAY_MS = 6_000;

/** Opens "Say it like this" after a silence, and reports each opened hint so that it is not graded as recalled. */
export function manageHint(store: CallStore, sender: CallSender): void {
  store.runWhile(selectIsAwaitingSpeech, (signal) => {
    startTimeout(HINT_DELAY_MS, signal, () => store.dispatch({ type: "hint_due_changed", isHintDue: true }));
    runOnAbort(signal, () => store.dispatch({ type: "hint_due_changed", isHintDue: false }));
  });
  store.runWhile(
    ({ phase, openCard, hint }) => phase.status === "connected" && openCard === "hint" && hint,
    () => sender.sendEvent({ type: "hint_opened" }),
  );
}
