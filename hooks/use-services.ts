import { createContext } from "react";

import type { AppRuntime } from "@/lib/app-runtime";

import { useRequiredContext } from "./use-required-context";

export const ServicesContext = createContext<AppRuntime | null>(null);

export function useServices(): AppRuntime {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
