import { getFreeCallTotalSec, sumUserCallSec } from "@/server/calls/call-usage";
import { findOpenCall } from "@/server/calls/queries";
import { acceptRing, expireOverdueRings } from "@/server/calls/ring-transitions";
import { getFirstRow } from "@/server/db/database";
import { type CallRow, calls } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { requireTutorAccess } from "@/server/entitlements/queries";
import { ApiError, createLimitError } from "@/server/http/api-error";
import { lockUser, requireLearner } from "@/server/users/queries";
import type { StartCallRequest } from "@/shared/api/calls";
import { DAY_MS, SECONDS_PER_MINUTE } from "@/shared/durations";

import { endOpenCall, hasRecentHeartbeat } from "./end-call";

type StartDependencies = Dependencies<"db" | "clock" | "config">;

/** `tokenHash` identifies the requesting device. */
type StartCallOptions = StartCallRequest & { userId: string; tokenHash: string };

/** A device's own call never counts, because after a crash its socket can still appear to be open. */
function isLiveOnOtherDevice(call: CallRow, tokenHash: string, now: Date): boolean {
  return call.socketTokenHash !== null && call.socketTokenHash !== tokenHash && hasRecentHeartbeat(call, now);
}

/** This has its own transaction, so that the earlier call stays ended if the new one is refused. */
function endStaleCall(
  { db, clock }: StartDependencies,
  { userId, tokenHash, ringingCallId }: StartCallOptions,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await expireOverdueRings(transaction, clock.now(), userId);
    const call = await findOpenCall(transaction, userId);
    if (call?.state === "active" && call.id !== ringingCallId && !isLiveOnOtherDevice(call, tokenHash, clock.now())) {
      await endOpenCall({ db: transaction, clock }, userId);
    }
  });
}

/** The limits count the finished calls of the UTC day, so a call that starts under a limit runs to its end. */
async function requireCallMinutes(
  { db, clock, config }: StartDependencies,
  userId: string,
  isFreeCall: boolean,
): Promise<void> {
  const { callMinutesPerDay, freeCallMinutesPerDay } = config.limits;
  const nowMs = clock.now().getTime();
  const dayStart = new Date(nowMs - (nowMs % DAY_MS));
  const retryAfterMs = DAY_MS - (nowMs % DAY_MS);
  if ((await sumUserCallSec(db, userId, dayStart)) >= callMinutesPerDay * SECONDS_PER_MINUTE) {
    throw createLimitError("callMinutesPerDay", retryAfterMs);
  }
  if (isFreeCall && (await getFreeCallTotalSec(db, dayStart)) >= freeCallMinutesPerDay * SECONDS_PER_MINUTE) {
    throw createLimitError("freeCallMinutesPerDay", retryAfterMs);
  }
}

async function activateCall(
  dependencies: StartDependencies,
  { userId, tokenHash, ringingCallId }: StartCallOptions,
): Promise<CallRow> {
  const { db: transaction, clock } = dependencies;
  const now = clock.now();
  const { tutorPersonaId } = requireLearner(await lockUser(transaction, userId));
  const openCall = await findOpenCall(transaction, userId);
  if (openCall?.state === "active") {
    const isRepeatedAccept = openCall.id === ringingCallId && !isLiveOnOtherDevice(openCall, tokenHash, now);
    if (isRepeatedAccept) {
      return openCall;
    }
    throw new ApiError("call_in_progress", `callId=${openCall.id} is active`);
  }

  const isFreeCall = !(await requireTutorAccess(dependencies, userId)).active;
  await requireCallMinutes(dependencies, userId, isFreeCall);

  // Calling while the tutor rings answers the ring.
  const callId = ringingCallId ?? openCall?.id;
  if (callId) {
    return acceptRing(transaction, now, { userId, callId, isFreeCall });
  }
  const rows = await transaction
    .insert(calls)
    .values({
      userId,
      origin: "user",
      state: "active",
      tutorPersonaId,
      isFreeCall,
      startedAt: now,
      lastHeartbeatAt: now,
    })
    .returning();
  return getFirstRow(rows);
}

/** Returns an active call, which waits for its socket. A refused request does not count as a call start. */
export async function startCall(
  dependencies: StartDependencies & Dependencies<"rateLimiter">,
  options: StartCallOptions,
): Promise<CallRow> {
  const { db, rateLimiter } = dependencies;
  await rateLimiter.consumeQuota("callStartsPerDay", options.userId);
  try {
    await endStaleCall(dependencies, options);
    return await db.transaction((transaction) => activateCall({ ...dependencies, db: transaction }, options));
  } catch (error) {
    await rateLimiter.refundQuota("callStartsPerDay", options.userId);
    throw error;
  }
}
