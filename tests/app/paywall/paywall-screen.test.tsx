import { act, screen } from "@testing-library/react-native";

import { PaywallScreen } from "@/app/paywall/paywall-screen";
import { useEntitlementSync } from "@/app/paywall/use-entitlement-sync";
import { SignInScreen } from "@/app/sign-in/sign-in-screen";
import { createFakeBilling } from "@/dev/app/fake-billing";
import type { BillingScenario } from "@/dev/fake-store-protocol";
import type { StackParams } from "@/lib/routes";
import { type Billing, createUnavailableBilling } from "@/lib/services/billing";
import type { Account } from "@/shared/api/account";
import { enterCode, submitEmail } from "@/tests/app/sign-in/sign-in-steps";
import { buildAccount, buildSubscriberAccount } from "@/tests/app/support/build-account";
import { advanceTime, flushUpdates } from "@/tests/app/support/device-state";
import { createErrorResponse, createPendingResponse, type FakeApi } from "@/tests/app/support/fake-api";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressText } from "@/tests/app/support/user-actions";

const GUEST = buildAccount({ entitlement: { freeCallUsed: true } });
const SUBSCRIBER = buildSubscriberAccount();
const USER_WITHOUT_PLAN = { ...SUBSCRIBER, entitlement: GUEST.entitlement };

function createBilling(scenario: BillingScenario): Billing {
  return createFakeBilling(async () => scenario);
}

async function renderPaywall(
  billing: Billing,
  { account = USER_WITHOUT_PLAN, params = {} }: { account?: Account; params?: StackParams["Paywall"] } = {},
): Promise<RenderedScreen> {
  const options = { account, params, services: { billing }, screens: { SignIn: SignInScreen } };
  const rendered = await renderScreen("Paywall", PaywallScreen, {
    ...options,
    routes: { "GET /plan-limits": { callMinutesPerDay: 120 } },
  });
  rendered.api.routes["POST /purchases"] = () => {
    rendered.api.routes["GET /me"] = SUBSCRIBER;
    return { entitlement: SUBSCRIBER.entitlement };
  };
  await flushUpdates();
  return rendered;
}

async function signInAs(api: FakeApi, account: Account): Promise<void> {
  api.routes["POST /auth/code"] = {};
  await submitEmail();
  api.routes["POST /auth/verify"] = { token: "new-token", user: account.user };
  api.routes["GET /me"] = account;
  await enterCode();
  await flushUpdates();
}

describe("with a learner who is eligible for a trial", () => {
  it("discloses the limits, the billed price and the renewal", async () => {
    await renderPaywall(createBilling("trial_eligible"));

    expect(screen.getByText("Up to 20 minutes a call, 120 minutes a day")).toBeOnTheScreen();
    expect(screen.getByText(/^Free for 7 days, then \$99\.99 a year\. Renews automatically/)).toBeOnTheScreen();
  });

  it("sends the receipt of the selected plan", async () => {
    const { api } = await renderPaywall(createBilling("trial_eligible"));

    await pressText("Weekly");
    await pressText("Subscribe");

    expect(api.getRequests("POST /purchases")).toMatchObject([
      { body: { receipt: expect.stringMatching(/:weekly:paid$/) } },
    ]);
  });

  it.each([
    [{ nextAction: "call" }, "Call"],
    [{}, "Tabs"],
  ] as const)("continues from %j to %s after a purchase", async (params, expectedRoute) => {
    const { navigation } = await renderPaywall(createBilling("trial_eligible"), { params });

    await pressText("Start free trial");
    await advanceTime(2_000);

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it("shows no error when the learner cancels in the store", async () => {
    await renderPaywall({ ...createBilling("trial_eligible"), purchase: async () => ({ status: "cancelled" }) });

    await pressText("Start free trial");

    expect(screen.queryByText(/refused/)).toBeNull();
  });

  it("recovers a purchase with Restore after the server failed", async () => {
    const { api } = await renderPaywall(createBilling("trial_eligible"));
    const workingRoutes = { ...api.routes };
    api.routes["POST /purchases"] = createErrorResponse(500, "internal_error");
    await pressText("Start free trial");
    Object.assign(api.routes, workingRoutes);

    await pressText("Restore");

    expect(screen.getByText("You’re all set")).toBeOnTheScreen();
  });
});

describe("with a guest", () => {
  it("continues the purchase after sign-in", async () => {
    const { api } = await renderPaywall(createBilling("trial_eligible"), { account: GUEST });
    await pressText("Start free trial");

    await signInAs(api, USER_WITHOUT_PLAN);

    expect(api.getRequests("POST /purchases")).toMatchObject([{ token: "new-token" }]);
  });

  it("buys nothing when the account already has a plan", async () => {
    const { api } = await renderPaywall(createBilling("trial_eligible"), { account: GUEST });
    await pressText("Start free trial");

    await signInAs(api, SUBSCRIBER);

    expect(screen.getByText("Your yearly plan is active.")).toBeOnTheScreen();
    expect(api.getRequests("POST /purchases")).toEqual([]);
  });
});

describe("with a cached plan that has expired on the server", () => {
  it("confirms no plan while the account reloads", async () => {
    const { api, navigation } = await renderScreen("Tabs", () => null, {
      account: SUBSCRIBER,
      screens: { Paywall: PaywallScreen },
    });
    api.routes["GET /me"] = createPendingResponse;

    act(() => navigation.navigate("Paywall", { nextAction: "call" }));
    await flushUpdates();

    expect(screen.getByText("Keep talking with Camille")).toBeOnTheScreen();
  });

  it("confirms the store's renewal without a tap", async () => {
    const billing = { ...createBilling("active"), getEntitlement: async () => ({ receipt: "renewal" }) };
    const routes = { "POST /purchases": { entitlement: SUBSCRIBER.entitlement } };

    await renderScreen("Paywall", PaywallScreen, {
      account: USER_WITHOUT_PLAN,
      params: {},
      services: { billing },
      routes,
    });

    expect(await screen.findByText("You’re all set")).toBeOnTheScreen();
  });
});

describe("with another billing scenario", () => {
  it("restores an active subscription", async () => {
    await renderPaywall(createBilling("active"));

    await pressText("Restore");

    expect(screen.getByText("You’re all set")).toBeOnTheScreen();
  });

  it("explains a subscription that belongs to another account", async () => {
    const { api } = await renderPaywall(createBilling("active"));
    api.routes["POST /purchases"] = createErrorResponse(409, "receipt_in_use");

    await pressText("Restore");

    expect(screen.getByText("Sign in with the email that you subscribed with.")).toBeOnTheScreen();
  });

  it("says when there is nothing to restore", async () => {
    await renderPaywall(createBilling("trial_eligible"));

    await pressText("Restore");

    expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
  });

  it("offers no trial after a lapsed subscription", async () => {
    await renderPaywall(createBilling("lapsed"));

    expect(screen.getByText(/^\$99\.99 a year\./)).toBeOnTheScreen();
  });

  it("says that a restored subscription has lapsed", async () => {
    const { api } = await renderPaywall(createBilling("lapsed"));
    api.routes["POST /purchases"] = { entitlement: { ...SUBSCRIBER.entitlement, active: false } };

    await pressText("Restore");

    expect(screen.getByText("Your last plan has ended")).toBeOnTheScreen();
  });

  it("stays and shows the error when the store refuses", async () => {
    await renderPaywall(createBilling("refused"));

    await pressText("Start free trial");

    expect(screen.getByText("The store refused this purchase")).toBeOnTheScreen();
  });

  it("says when the store is slow", async () => {
    await renderPaywall(createBilling("slow"));

    await advanceTime(4_000);

    expect(screen.getByText("The store is taking longer than usual")).toBeOnTheScreen();
  });

  it("buys once when a slow purchase is tapped twice", async () => {
    const { api } = await renderPaywall(createBilling("slow"));
    await advanceTime(8_000);

    await pressText("Start free trial");
    await pressText("Start free trial");
    await advanceTime(8_000);

    expect(api.getRequests("POST /purchases")).toHaveLength(1);
  });

  it.each([
    ["the fake", createBilling("not_on_sale")],
    ["production", createUnavailableBilling()],
  ])("says that plans are not on sale with the billing of %s", async (_name, billing) => {
    await renderPaywall(billing);

    expect(screen.getByText("Plans aren’t on sale yet")).toBeOnTheScreen();
  });

  it("loads the plans again after a failure", async () => {
    const billing = createBilling("trial_eligible");
    jest.spyOn(billing, "getPlans").mockRejectedValueOnce(new Error("The store is unreachable"));
    await renderPaywall(billing);

    await pressText("Try again");

    expect(screen.getByText("$6.99")).toBeOnTheScreen();
  });
});

describe("useEntitlementSync", () => {
  function SyncingScreen(): null {
    useEntitlementSync();
    return null;
  }

  it.each([
    ["a signed-in user", 1, USER_WITHOUT_PLAN],
    ["a guest", 0, GUEST],
  ])("sends the store's subscription of %s in %i request(s)", async (_name, expectedCount, account) => {
    const billing = { ...createUnavailableBilling(), getEntitlement: async () => ({ receipt: "renewal" }) };

    const { api } = await renderScreen("Tabs", SyncingScreen, { account, services: { billing } });
    await flushUpdates();

    expect(api.getRequests("POST /purchases")).toHaveLength(expectedCount);
  });
});
