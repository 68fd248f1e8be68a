import { createContext } from "react";

import { useRequiredContext } from "./use-required-context";

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** For a transient result that the screen does not show. A sheet covers a toast, so use a banner there. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}
