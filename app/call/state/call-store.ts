import { createStore, type StoreApi } from "zustand/vanilla";

import { INITIAL_CALL_STATE, type LiveCallState } from "./call-state";
import { type CallAction, reduceCall } from "./reduce-call";

export type CallStore = Pick<StoreApi<LiveCallState>, "getState" | "getInitialState" | "subscribe"> & {
  dispatch(action: CallAction): void;
  /** Runs `effect` whenever the selected value changes to a truthy one. Its `signal` aborts at the next change. */
  runWhile<Value>(
    selectValue: (state: LiveCallState) => Value | false | undefined,
    effect: (signal: AbortSignal, value: Value) => void,
  ): void;
};

export function createCallStore(): CallStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() => INITIAL_CALL_STATE);
  return {
    getState,
    getInitialState,
    subscribe,
    dispatch: (action) => setState((state) => reduceCall(state, action), true),
    runWhile(selectValue, effect) {
      let previousValue: unknown;
      let controller: AbortController | undefined;
      subscribe(() => {
        const value = selectValue(getState());
        if (value === previousValue) {
          return;
        }
        // An abort listener or an effect can dispatch, which re-enters this listener.
        const previousController = controller;
        previousValue = value;
        controller = new AbortController();
        const { signal } = controller;
        previousController?.abort();
        if (value && !signal.aborted) {
          effect(signal, value);
        }
      });
    },
  };
}
