import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { type PlanLimits, purchaseRequestSchema, type PurchaseResponse } from "@/shared/api/entitlement";

import { getEntitlement } from "./queries";
import { redeemReceipt } from "./redeem-receipt";

export function createEntitlementsFeature(
  dependencies: Dependencies<"db" | "clock" | "config" | "purchaseVerifier">,
): Feature {
  const router = Router();

  router.get("/plan-limits", (_request, response) => {
    response.json({ callMinutesPerDay: dependencies.config.limits.callMinutesPerDay } satisfies PlanLimits);
  });

  router.post("/purchases", async (request, response) => {
    const userId = getUserId(response);
    const { receipt } = parseInput(purchaseRequestSchema, request.body);
    await redeemReceipt(dependencies, userId, receipt);
    response.json({ entitlement: await getEntitlement(dependencies, userId) } satisfies PurchaseResponse);
  });

  return { router };
}
