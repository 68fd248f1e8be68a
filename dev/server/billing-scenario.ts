import { json, Router } from "express";

import { BILLING_SCENARIO_PATH, type BillingScenario, billingScenarioBodySchema } from "@/dev/fake-store-protocol";
import { parseInput } from "@/server/http/parse-request";

/** Holds the scenario that the app's fake billing reads before each operation. */
export function createBillingScenarioRouter(): Router {
  const router = Router();
  let scenario: BillingScenario = "trial_eligible";

  router.get(BILLING_SCENARIO_PATH, (_request, response) => {
    response.set("Cache-Control", "no-store").json({ scenario });
  });

  router.put(BILLING_SCENARIO_PATH, json(), (request, response) => {
    scenario = parseInput(billingScenarioBodySchema, request.body).scenario;
    response.json({ scenario });
  });

  return router;
}
