import {
  BILLING_SCENARIO_PATH,
  type BillingScenario,
  billingScenarioBodySchema,
  encodeFakeReceipt,
  TRIAL_DAY_COUNT,
} from "@/dev/fake-store-protocol";
import type { Billing, PlanOffer, StorePurchase } from "@/lib/services/billing";

const SLOW_RESPONSE_MS = 8_000;

/** The subscription that the store account has before the app buys anything. */
const EXISTING_PURCHASES: Partial<Record<BillingScenario, StorePurchase>> = {
  active: { receipt: encodeFakeReceipt({ subscriptionId: "existing-active", plan: "yearly", period: "paid" }) },
  lapsed: { receipt: encodeFakeReceipt({ subscriptionId: "existing-lapsed", plan: "yearly", period: "lapsed" }) },
};

function listOffers(scenario: BillingScenario): PlanOffer[] {
  if (scenario === "not_on_sale") {
    return [];
  }
  return [
    { plan: "weekly", price: "$6.99", trialDayCount: null },
    { plan: "yearly", price: "$99.99", trialDayCount: EXISTING_PURCHASES[scenario] ? null : TRIAL_DAY_COUNT },
  ];
}

export function createFakeBilling(getScenario: () => Promise<BillingScenario>): Billing {
  let newPurchase: StorePurchase | undefined;

  async function waitForStore(): Promise<BillingScenario> {
    const scenario = await getScenario();
    if (scenario === "slow") {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return scenario;
  }

  return {
    getPlans: async () => listOffers(await waitForStore()),
    async purchase(plan) {
      const scenario = await waitForStore();
      const offer = listOffers(scenario).find((candidate) => candidate.plan === plan);
      if (!offer || scenario === "refused") {
        return { status: "refused" };
      }
      const period = offer.trialDayCount === null ? "paid" : "trial";
      newPurchase = { receipt: encodeFakeReceipt({ subscriptionId: `new-${Date.now()}`, plan, period }) };
      return { status: "purchased", ...newPurchase };
    },
    async restore() {
      const scenario = await waitForStore();
      return newPurchase ?? EXISTING_PURCHASES[scenario] ?? null;
    },
    getEntitlement: async () => newPurchase ?? null,
  };
}

/** A fake store that follows the scenario selected in the dev panel. */
export function createDevBilling(apiUrl: string): Billing {
  return createFakeBilling(async () => {
    const response = await fetch(`${apiUrl}${BILLING_SCENARIO_PATH}`);
    return billingScenarioBodySchema.parse(await response.json()).scenario;
  });
}
