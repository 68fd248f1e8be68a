import { createContext } from "react";

import { useRequiredContext } from "@/hooks/use-required-context";

import type { Outbox } from "./outbox";

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, "OutboxContext");
}
