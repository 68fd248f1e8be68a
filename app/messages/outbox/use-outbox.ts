import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "@/hooks/use-required-context";

import type { Outbox } from "./outbox";
import type { OutboxEntry } from "./outbox-entry";

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, "OutboxContext");
}

/** The messages that are `sending` or `failed`, oldest first. */
export function useUnsentMessages(): OutboxEntry[] {
  return useStore(useOutbox().store);
}
