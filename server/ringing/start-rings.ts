import { and, eq, exists, inArray, isNull, sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { authTokens } from "@/server/db/schema/auth";
import type { CallRow } from "@/server/db/schema/calls";
import { entitlements } from "@/server/db/schema/entitlements";
import { users } from "@/server/db/schema/users";
import { serializeEntitlement } from "@/server/entitlements/queries";
import { hasTutorAccess } from "@/shared/api/entitlement";
import type { RingKind } from "@/shared/api/ringing";
import { RING_TIMEOUT_MS } from "@/shared/ring-rules";

import type { RingBatch } from "./ring-alerts";

type RingRequest = { userId: string; kind: RingKind };
type Callee = Pick<CallRow, "userId" | "tutorPersonaId" | "isFreeCall">;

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

/**
 * Creates a ringing call for each user who may be rung. The unique index calls_one_open_call_per_user skips a user
 * who is on a call. The caller holds the users' locks.
 */
export async function startRings(transaction: Database, now: Date, requests: RingRequest[]): Promise<RingBatch> {
  const expiresAt = new Date(now.getTime() + RING_TIMEOUT_MS);
  const kindByUserId = new Map(requests.map(({ userId, kind }) => [userId, kind]));
  const callees = await listCallees(transaction, now, [...kindByUserId.keys()]);
  const newRings = callees.map((callee) => ({ ...callee, kind: kindByUserId.get(callee.userId) }));

  // The query builder blocks the event loop for about 30 ms to insert 100 calls.
  const { rows } = await transaction.execute<{ callId: string }>(sql`
    WITH new_rings AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(newRings)})
        AS ("userId" uuid, "tutorPersonaId" text, "isFreeCall" boolean, kind text)
    ), new_calls AS (
      INSERT INTO calls (user_id, tutor_persona_id, is_free_call, origin, state, started_at, ring_expires_at)
      SELECT "userId", "tutorPersonaId", "isFreeCall", 'scheduled', 'ringing', ${now}, ${expiresAt} FROM new_rings
      ON CONFLICT DO NOTHING
      RETURNING id, user_id
    )
    INSERT INTO rings (call_id, kind)
    SELECT id, kind FROM new_calls JOIN new_rings ON new_rings."userId" = new_calls.user_id
    RETURNING call_id AS "callId"`);
  return { callIds: rows.map((row) => row.callId), expiresAt };
}
