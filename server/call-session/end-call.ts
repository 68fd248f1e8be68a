import { addToFreeCallTotal, sumUserFreeCallSec } from "@/server/calls/call-usage";
import { deleteUnplayedLines } from "@/server/calls/caption-lines";
import { JOIN_RECORDING_JOB } from "@/server/calls/join-recording";
import { findOpenCall, getOwnedCall, updateCall } from "@/server/calls/queries";
import type { Database } from "@/server/db/database";
import type { CallRow } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { updateEntitlement } from "@/server/entitlements/queries";
import { enqueueJob } from "@/server/jobs/job";
import { createCallSummary } from "@/server/post-call/create-call-summary";
import { lockUser } from "@/server/users/queries";
import { FREE_CALL_LIMIT_SEC, getCallLimitSec } from "@/shared/call-limits";
import { SECOND_MS } from "@/shared/durations";

export type FinishedState = "ended" | "cut_short";

/** A call without tutor audio is `failed`. A cut-short call lasts until its last heartbeat. */
function buildOutcome(call: CallRow, state: FinishedState, now: Date): Partial<CallRow> {
  if (call.connectedAt === null) {
    return { state: "failed", endedAt: now };
  }
  const endedAt = state === "cut_short" ? (call.lastHeartbeatAt ?? now) : now;
  const elapsedSec = Math.round((endedAt.getTime() - call.connectedAt.getTime()) / SECOND_MS);
  return { state, endedAt, durationSec: Math.min(Math.max(0, elapsedSec), getCallLimitSec(call.isFreeCall)) };
}

/** Cut-short free calls consume the free call only once they add up to its length. */
async function settleFreeCall(db: Database, { userId, state }: CallRow): Promise<void> {
  if (state === "ended" || (await sumUserFreeCallSec(db, userId)) >= FREE_CALL_LIMIT_SEC) {
    await updateEntitlement(db, userId, { freeCallUsed: true });
  }
}

async function finishCall(
  dependencies: Dependencies<"db" | "clock">,
  call: CallRow,
  state: FinishedState,
): Promise<CallRow> {
  const { db, clock } = dependencies;
  // This comes first, because it stops the call's session from writing.
  const finishedCall = await updateCall(db, call.id, buildOutcome(call, state, clock.now()));
  await deleteUnplayedLines(db, call.id);
  if (finishedCall.state === "failed") {
    return finishedCall;
  }

  if (call.isFreeCall) {
    await settleFreeCall(db, finishedCall);
    await addToFreeCallTotal(db, finishedCall);
  }
  await createCallSummary(dependencies, finishedCall);
  await enqueueJob(db, JOIN_RECORDING_JOB, { callId: call.id });
  return finishedCall;
}

type EndCallOptions = {
  userId: string;
  callId: string;
  state: FinishedState;
  /** Ends the call only if no other socket has connected since this epoch. */
  connectionEpoch?: number;
};

/** Ends the call if it is active, and returns its current row. */
export function endCall(
  { db, clock }: Dependencies<"db" | "clock">,
  { userId, callId, state, connectionEpoch }: EndCallOptions,
): Promise<CallRow> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const call = await getOwnedCall(transaction, userId, callId);
    const isStale = connectionEpoch !== undefined && connectionEpoch !== call.connectionEpoch;
    return call.state === "active" && !isStale ? finishCall({ db: transaction, clock }, call, state) : call;
  });
}

/** Ends the user's ringing or active call, if any. `db` is a transaction that holds the user's lock. */
export async function endOpenCall(dependencies: Dependencies<"db" | "clock">, userId: string): Promise<void> {
  const { db, clock } = dependencies;
  const call = await findOpenCall(db, userId);
  if (call?.state === "ringing") {
    await updateCall(db, call.id, { state: "missed", endedAt: clock.now() });
  } else if (call) {
    await finishCall(dependencies, call, "cut_short");
  }
}
