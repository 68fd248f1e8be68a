import { and, eq, exists, inArray, isNull } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { authTokens } from "@/server/db/schema/auth";
import { calls } from "@/server/db/schema/calls";
import { entitlements } from "@/server/db/schema/entitlements";
import { rings } from "@/server/db/schema/schedule";
import { users } from "@/server/db/schema/users";
import { serializeEntitlement } from "@/server/entitlements/queries";
import { hasTutorAccess } from "@/shared/api/entitlement";
import type { RingKind } from "@/shared/api/ringing";
import { RING_TIMEOUT_MS } from "@/shared/ring-rules";

import type { RingBatch } from "./ring-alerts";

type RingRequest = { userId: string; kind: RingKind };
type Callee = Pick<typeof calls.$inferInsert, "userId" | "tutorPersonaId" | "isFreeCall">;

/** Returns the users who may be rung: not deleted, signed in on a device, with a tutor and with access to calls. */
async function listCallees(db: Database, now: Date, userIds: string[]): Promise<Callee[]> {
  const isSignedIn = exists(db.select().from(authTokens).where(eq(authTokens.userId, users.id)));
  const rows = await db
    .select({ userId: users.id, tutorPersonaId: users.tutorPersonaId, entitlementRow: entitlements })
    .from(users)
    .innerJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(inArray(users.id, userIds), isNull(users.deletedAt), isSignedIn));
  return rows.flatMap(({ userId, tutorPersonaId, entitlementRow }) => {
    const entitlement = serializeEntitlement(entitlementRow, now);
    return tutorPersonaId && hasTutorAccess(entitlement)
      ? { userId, tutorPersonaId, isFreeCall: !entitlement.active }
      : [];
  });
}

/** Creates a ringing call for each user who may be rung and has no open call. The caller holds the users' locks. */
export async function startRings(transaction: Database, now: Date, requests: RingRequest[]): Promise<RingBatch> {
  const expiresAt = new Date(now.getTime() + RING_TIMEOUT_MS);
  const kindByUserId = new Map(requests.map(({ userId, kind }) => [userId, kind]));
  const callees = await listCallees(transaction, now, [...kindByUserId.keys()]);
  if (callees.length === 0) {
    return { callIds: [], expiresAt };
  }

  const ringingCall = { origin: "scheduled", state: "ringing", startedAt: now, ringExpiresAt: expiresAt } as const;
  const newCalls = await transaction
    .insert(calls)
    .values(callees.map((callee) => ({ ...callee, ...ringingCall })))
    // The unique index calls_one_open_call_per_user skips a user who is on a call.
    .onConflictDoNothing()
    .returning({ id: calls.id, userId: calls.userId });
  if (newCalls.length > 0) {
    await transaction
      .insert(rings)
      .values(newCalls.map(({ id, userId }) => ({ callId: id, kind: kindByUserId.get(userId) ?? "slot" })));
  }
  return { callIds: newCalls.map((call) => call.id), expiresAt };
}
