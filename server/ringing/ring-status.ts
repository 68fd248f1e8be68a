import { and, eq } from "drizzle-orm";

import { findOpenCall } from "@/server/calls/queries";
import { expireOverdueRings, type RingReference } from "@/server/calls/ring-transitions";
import { serializeCall } from "@/server/calls/serialize-call";
import { calls } from "@/server/db/schema/calls";
import { rings } from "@/server/db/schema/schedule";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { findNextCallAt } from "@/server/schedule/next-call";
import type { Ring, RingingStatus } from "@/shared/api/ringing";

function calculateRemainingMs(deadline: Date, now: Date): number {
  return Math.max(0, deadline.getTime() - now.getTime());
}

export async function loadRingingStatus(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
): Promise<RingingStatus> {
  const now = clock.now();
  await expireOverdueRings(db, now, userId);
  // A due ring moves from the queue to a call, so reading in that order cannot miss it.
  const nextCallAt = await findNextCallAt({ db, clock }, userId);
  const openCall = await findOpenCall(db, userId);
  return {
    call: openCall?.state === "ringing" ? serializeCall(openCall) : null,
    nextCallAt: nextCallAt?.toISOString() ?? null,
    nextCallInMs: nextCallAt && calculateRemainingMs(nextCallAt, now),
  };
}

export async function loadRing(
  { db, clock }: Dependencies<"db" | "clock">,
  { userId, callId }: RingReference,
): Promise<Ring> {
  const now = clock.now();
  await expireOverdueRings(db, now, userId);
  const [row] = await db
    .select({ call: calls, kind: rings.kind })
    .from(calls)
    .innerJoin(rings, eq(rings.callId, calls.id))
    .where(and(eq(calls.id, callId), eq(calls.userId, userId)));
  if (!row) {
    throw new ApiError("not_found", `No ring with callId=${callId}`);
  }
  const { call, kind } = row;
  const remainingMs =
    call.state === "ringing" && call.ringExpiresAt ? calculateRemainingMs(call.ringExpiresAt, now) : 0;
  return { call: serializeCall(call), kind, remainingMs };
}
