import { addToFreeCallTotal, sumUserFreeCallSec } from "@/server/calls/call-usage";
import { deleteUnplayedLines, markLinesPlayed } from "@/server/calls/caption-lines";
import { enqueueRecordingJoin } from "@/server/calls/join-recording";
import { findOpenCall, getOwnedCall, listCaptions, updateCall } from "@/server/calls/queries";
import type { Database } from "@/server/db/database";
import type { CallRow } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { updateEntitlement } from "@/server/entitlements/queries";
import { createCallSummary } from "@/server/post-call/create-call-summary";
import { lockUser } from "@/server/users/queries";
import { FREE_CALL_LIMIT_SEC, getCallLimitSec } from "@/shared/call-limits";
import { RECONNECTION_TIMEOUT_MS } from "@/shared/call-protocol";
import { SECOND_MS } from "@/shared/durations";

export type FinishedState = "ended" | "cut_short";

/** `lastPlayedSeq` is the app's report. It covers the sentences that were not confirmed on the socket. */
type CallEnd = { state: FinishedState; lastPlayedSeq?: number };

export function hasRecentHeartbeat({ lastHeartbeatAt }: CallRow, now: Date): boolean {
  return lastHeartbeatAt !== null && now.getTime() - lastHeartbeatAt.getTime() < RECONNECTION_TIMEOUT_MS;
}

/** A call in which no tutor audio played is `failed`. */
async function buildOutcome(
  { db, clock }: Dependencies<"db" | "clock">,
  call: CallRow,
  { state, lastPlayedSeq }: CallEnd,
): Promise<Partial<CallRow>> {
  const now = clock.now();
  if (call.connectedAt === null || (lastPlayedSeq === 0 && (await listCaptions(db, call.id)).length === 0)) {
    return { state: "failed", endedAt: now };
  }
  // A hang-up without a network arrives late, so like a cut-short call it dates from the last heartbeat.
  const endedAt = state === "ended" && hasRecentHeartbeat(call, now) ? now : (call.lastHeartbeatAt ?? now);
  const elapsedSec = Math.round((endedAt.getTime() - call.connectedAt.getTime()) / SECOND_MS);
  return { state, endedAt, durationSec: Math.min(Math.max(0, elapsedSec), getCallLimitSec(call.isFreeCall)) };
}

/** Cut-short free calls consume the free call only once they add up to its length. */
async function updateFreeCallUsed(db: Database, { userId, state }: CallRow): Promise<void> {
  if (state === "ended" || (await sumUserFreeCallSec(db, userId)) >= FREE_CALL_LIMIT_SEC) {
    await updateEntitlement(db, userId, { freeCallUsed: true });
  }
}

async function finishCall(
  dependencies: Dependencies<"db" | "clock">,
  call: CallRow,
  callEnd: CallEnd,
): Promise<CallRow> {
  const { db } = dependencies;
  // This comes first, because it stops the call's session from writing.
  const finishedCall = await updateCall(db, call.id, await buildOutcome(dependencies, call, callEnd));
  await markLinesPlayed(db, call.id, callEnd.lastPlayedSeq ?? 0);
  await deleteUnplayedLines(db, call.id);
  if (finishedCall.state === "failed") {
    return finishedCall;
  }

  if (call.isFreeCall) {
    await updateFreeCallUsed(db, finishedCall);
    await addToFreeCallTotal(db, finishedCall);
  }
  await createCallSummary(dependencies, finishedCall);
  await enqueueRecordingJoin(db, call.id);
  return finishedCall;
}

type EndCallOptions = CallEnd & {
  userId: string;
  callId: string;
  /** Ends the call only if no other socket has connected since this epoch. */
  connectionEpoch?: number;
};

/** Ends the call if it is active, and returns its current row. */
export function endCall(
  { db, clock }: Dependencies<"db" | "clock">,
  { userId, callId, connectionEpoch, ...callEnd }: EndCallOptions,
): Promise<CallRow> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const call = await getOwnedCall(transaction, userId, callId);
    const isStale = connectionEpoch !== undefined && connectionEpoch !== call.connectionEpoch;
    return call.state === "active" && !isStale ? finishCall({ db: transaction, clock }, call, callEnd) : call;
  });
}

/** Ends the user's ringing or active call, if any. `db` is a transaction that holds the user's lock. */
export async function endOpenCall(dependencies: Dependencies<"db" | "clock">, userId: string): Promise<void> {
  const { db, clock } = dependencies;
  const call = await findOpenCall(db, userId);
  if (call?.state === "ringing") {
    await updateCall(db, call.id, { state: "missed", endedAt: clock.now() });
  } else if (call) {
    await finishCall(dependencies, call, { state: "cut_short" });
  }
}
