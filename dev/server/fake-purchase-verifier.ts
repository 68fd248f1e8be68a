import { decodeFakeReceipt, type FakeReceipt, TRIAL_DAY_COUNT } from "@/dev/fake-store-protocol";
import type { PurchaseVerifier } from "@/server/billing/purchase-verifier";
import type { Clock } from "@/server/clock";
import { PLAN_DURATION_MS } from "@/server/entitlements/grant-plan";
import { DAY_MS } from "@/shared/durations";

function getRemainingMs({ plan, period }: FakeReceipt): number {
  return { trial: TRIAL_DAY_COUNT * DAY_MS, paid: PLAN_DURATION_MS[plan], lapsed: -DAY_MS }[period];
}

/** Accepts the fake billing's receipts. A receipt's period starts when it is first verified. */
export function createFakePurchaseVerifier(clock: Clock): PurchaseVerifier {
  const expiryByReceipt = new Map<string, Date>();
  return {
    async verifyReceipt(receipt) {
      const fakeReceipt = decodeFakeReceipt(receipt);
      if (!fakeReceipt) {
        return null;
      }
      const { subscriptionId, plan, period } = fakeReceipt;
      const expiresAt = expiryByReceipt.get(receipt) ?? new Date(clock.now().getTime() + getRemainingMs(fakeReceipt));
      expiryByReceipt.set(receipt, expiresAt);
      return { subscriptionId, plan, inTrial: period === "trial", expiresAt };
    },
  };
}
