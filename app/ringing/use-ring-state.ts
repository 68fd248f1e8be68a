import { useEffect, useState } from "react";

import { useIsOffline } from "@/hooks/use-is-offline";
import { hasErrorCode } from "@/lib/api/request-errors";
import type { Ring } from "@/shared/api/ringing";

import { useRing } from "./ring-queries";

/** `ended`: answered or declined elsewhere. `unreachable`: the server did not say whether the call still rings. */
export type RingPhase = "checking" | "ringing" | "missed" | "ended" | "unreachable";

type RingState = { phase: RingPhase; ring: Ring | undefined };

/** Stops the ring on time without the network too. A later response from the server overrides it. */
function useHasTimedOut(ring: Ring | undefined): boolean {
  const [timedOutRing, setTimedOutRing] = useState<Ring>();
  useEffect(() => {
    const timeout = ring && setTimeout(() => setTimedOutRing(ring), ring.remainingMs);
    return () => clearTimeout(timeout);
  }, [ring]);
  return ring !== undefined && ring === timedOutRing;
}

function getKnownPhase({ call }: Ring, hasTimedOut: boolean): RingPhase {
  if (call.state === "ringing") {
    return hasTimedOut ? "missed" : "ringing";
  }
  return call.state === "missed" ? "missed" : "ended";
}

function getFallbackPhase(error: Error | null, isOffline: boolean): RingPhase {
  if (hasErrorCode(error, "not_found")) {
    return "ended";
  }
  return error || isOffline ? "unreachable" : "checking";
}

export function useRingState(callId: string): RingState {
  const { data: ring, error } = useRing(callId);
  const hasTimedOut = useHasTimedOut(ring);
  const isOffline = useIsOffline();
  return { ring, phase: ring ? getKnownPhase(ring, hasTimedOut) : getFallbackPhase(error, isOffline) };
}
