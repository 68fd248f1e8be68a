import type { PaidPlan } from "@/shared/api/entitlement";

type VerifiedPurchase = { subscriptionId: string; plan: PaidPlan; inTrial: boolean; expiresAt: Date };

export type PurchaseVerifier = {
  /** Resolves with null if the store does not accept `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
};

/** The verifier of a deployment without store billing. */
export function createRefusingPurchaseVerifier(): PurchaseVerifier {
  return { verifyReceipt: () => Promise.resolve(null) };
}
