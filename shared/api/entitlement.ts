import { z } from "zod";

import { timestampSchema } from "./fields";

export const paidPlanSchema = z.enum(["weekly", "yearly"]);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

export const planSchema = z.enum(["none", ...paidPlanSchema.options]);
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  plan: planSchema,
  active: z.boolean(),
  inTrial: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  freeCallUsed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Whether the user may place calls, receive scheduled calls and send messages. */
export function hasTutorAccess({ active, freeCallUsed }: Entitlement): boolean {
  return active || !freeCallUsed;
}

export function hasFreeCall({ active, freeCallUsed }: Entitlement): boolean {
  return !active && !freeCallUsed;
}

export const purchaseRequestSchema = z.object({ receipt: z.string().min(1) });

export const purchaseResponseSchema = z.object({ entitlement: entitlementSchema });
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;

/** The body of `GET /plan-limits`: the configured limit that the paywall discloses. */
export const planLimitsSchema = z.object({ callMinutesPerDay: z.number() });
export type PlanLimits = z.infer<typeof planLimitsSchema>;
