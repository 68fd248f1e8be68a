import type { Dependencies } from "@/server/dependencies";
import type { PaidPlan } from "@/shared/api/entitlement";
import { DAY_MS } from "@/shared/durations";

import { updateEntitlement } from "./queries";

export const PLAN_DURATION_MS: Record<PaidPlan, number> = { weekly: 7 * DAY_MS, yearly: 365 * DAY_MS };

/** Grants one period of `plan` without a receipt. No production route may call this. */
export async function grantPlan(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  plan: PaidPlan,
): Promise<void> {
  const expiresAt = new Date(clock.now().getTime() + PLAN_DURATION_MS[plan]);
  await updateEntitlement(db, userId, { plan, inTrial: false, expiresAt });
}
