import type { ReactElement } from "react";

import { useStartCall } from "@/hooks/use-start-call";

import { EmptyState, type EmptyStateProps } from "./empty-state";

/** The empty state of a list whose items come from calls. */
export function CallNowEmptyState(props: Omit<EmptyStateProps, "action">): ReactElement {
  const { isCallDisabled, startCall } = useStartCall();
  return (
    <EmptyState
      {...props}
      action={{ label: "Call now", icon: "call", onPress: startCall, isDisabled: isCallDisabled }}
    />
  );
}
