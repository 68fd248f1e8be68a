import { useStore } from "zustand";

import type { SessionState } from "@/lib/session";

import { useServices } from "./use-services";

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}
