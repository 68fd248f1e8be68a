import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "@/hooks/use-required-context";

import type { CallController } from "./controller/call-controller";
import type { CallSettings, LiveCallState } from "./state/call-state";

export const CallContext = createContext<CallController | null>(null);

export function useCallController(): CallController {
  return useRequiredContext(CallContext, "CallContext");
}

/** Re-renders the caller only when the selected value changes. */
export function useCallState<Value>(selectValue: (state: LiveCallState) => Value): Value {
  return useStore(useCallController().store, selectValue);
}

export function useCallSetting(name: keyof CallSettings): [isOn: boolean, toggleSetting: () => void] {
  const { store } = useCallController();
  const isOn = useCallState((state) => state[name]);
  return [isOn, () => store.dispatch({ type: "settings_changed", settings: { [name]: !isOn } })];
}
