import type { PaidPlan } from "@/shared/api/entitlement";

export type PlanOffer = {
  plan: PaidPlan;
  /** The billed price, formatted by the store in the learner's currency. */
  price: string;
  /** Null if the plan has no free trial or the learner is not eligible for it. */
  trialDayCount: number | null;
};

export type StorePurchase = { receipt: string };

type PurchaseResult = ({ status: "purchased" } & StorePurchase) | { status: "cancelled" | "refused" };

/** The phone's store. A receipt grants nothing until the server has verified it. */
export type Billing = {
  /** Resolves with no offers while plans are not on sale. */
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  /** Asks the store for its account's latest subscription, which can prompt for a password. */
  restore(): Promise<StorePurchase | null>;
  /** Reads the active subscription that the phone already knows about, without a prompt. */
  getEntitlement(): Promise<StorePurchase | null>;
};

/** The billing of a build without a store integration. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: "refused" }),
    restore: async () => null,
    getEntitlement: async () => null,
  };
}
