import { z } from "zod";

import { paidPlanSchema } from "@/shared/api/entitlement";

export const BILLING_SCENARIO_PATH = "/dev/billing-scenario";
export const TRIAL_DAY_COUNT = 7;

export const billingScenarioSchema = z.enum(["trial_eligible", "active", "lapsed", "refused", "slow", "not_on_sale"]);
export type BillingScenario = z.infer<typeof billingScenarioSchema>;

/** The body of `GET` and `PUT /dev/billing-scenario`. */
export const billingScenarioBodySchema = z.object({ scenario: billingScenarioSchema });

const RECEIPT_PREFIX = "fake-receipt";

const fakeReceiptSchema = z.object({
  subscriptionId: z.string().regex(/^[\w-]{1,64}$/),
  plan: paidPlanSchema,
  period: z.enum(["trial", "paid", "lapsed"]),
});
export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

export function encodeFakeReceipt({ subscriptionId, plan, period }: FakeReceipt): string {
  return [RECEIPT_PREFIX, subscriptionId, plan, period].join(":");
}

export function decodeFakeReceipt(receipt: string): FakeReceipt | undefined {
  const [prefix, subscriptionId, plan, period] = receipt.split(":");
  return prefix === RECEIPT_PREFIX ? fakeReceiptSchema.safeParse({ subscriptionId, plan, period }).data : undefined;
}
