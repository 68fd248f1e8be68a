import { createRefusingPurchaseVerifier, type PurchaseVerifier } from "@/server/billing/purchase-verifier";
import type { Clock } from "@/server/clock";

export function createFakePurchaseVerifier(_clock: Clock): PurchaseVerifier {
  return createRefusingPurchaseVerifier();
}
