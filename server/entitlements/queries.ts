import { eq } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { type EntitlementRow, entitlements, storeSubscriptions } from "@/server/db/schema/entitlements";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { type Entitlement, hasTutorAccess } from "@/shared/api/entitlement";

export function serializeEntitlement(
  { plan, inTrial, expiresAt, freeCallUsed }: EntitlementRow,
  now: Date,
): Entitlement {
  const active = plan !== "none" && expiresAt !== null && expiresAt > now;
  return { plan, active, inTrial: active && inTrial, expiresAt: expiresAt?.toISOString() ?? null, freeCallUsed };
}

export async function getEntitlement(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
): Promise<Entitlement> {
  const row = getFirstRow(await db.select().from(entitlements).where(eq(entitlements.userId, userId)));
  return serializeEntitlement(row, clock.now());
}

/** Returns the user's entitlement, or throws `plan_required` if it allows neither calls nor messages. */
export async function requireTutorAccess(
  dependencies: Dependencies<"db" | "clock">,
  userId: string,
): Promise<Entitlement> {
  const entitlement = await getEntitlement(dependencies, userId);
  if (!hasTutorAccess(entitlement)) {
    throw new ApiError("plan_required", `userId=${userId} has used the free call and has no active plan`);
  }
  return entitlement;
}

export async function updateEntitlement(db: Database, userId: string, changes: Partial<EntitlementRow>): Promise<void> {
  await db.update(entitlements).set(changes).where(eq(entitlements.userId, userId));
}

export async function unbindStoreSubscriptions(db: Database, userId: string): Promise<void> {
  await db.delete(storeSubscriptions).where(eq(storeSubscriptions.userId, userId));
}
