import { describe, expect } from "vitest";

import { encodeFakeReceipt } from "@/dev/fake-store-protocol";
import { it } from "@/tests/server/ai/fixtures";
import { spawnBuiltProcess } from "@/tests/support/production-server";
import { createLearner, createSubscriber, getAccount } from "@/tests/support/test-users";

async function runGrantPlan(
  databaseUrl: string,
  commandArguments: string[],
): Promise<{ exitCode: number | null; output: string }> {
  const command = await spawnBuiltProcess("commands/grant-plan.mjs", { DATABASE_URL: databaseUrl }, commandArguments);
  return { exitCode: await command.exitCode, output: command.getOutput() };
}

describe("the production server", () => {
  it("refuses the fake billing's receipt", async ({ startBuiltServer }) => {
    const buyer = await createLearner(await startBuiltServer(), { authSubject: "maya@example.com" });
    const receipt = encodeFakeReceipt({ subscriptionId: "a", plan: "yearly", period: "paid" });

    const response = await buyer.api.post("/purchases").send({ receipt });

    expect(response.body.error.code).toBe("receipt_refused");
    expect((await getAccount(buyer)).entitlement.active).toBe(false);
  });
});

describe("npm run grant-plan", () => {
  it("grants a plan to the account of an email", async ({ server, databaseUrl }) => {
    const learner = await createLearner(server, { authSubject: "maya@example.com" });

    await runGrantPlan(databaseUrl, ["Maya@Example.com", "yearly"]);

    expect((await getAccount(learner)).entitlement.plan).toBe("yearly");
  });

  it("does not shorten a longer plan", async ({ startServer, databaseUrl }) => {
    // The command reads the system clock.
    const server = await startServer({ frozenAt: new Date() });
    const subscriber = await createSubscriber(server, { authSubject: "maya@example.com" });

    await runGrantPlan(databaseUrl, ["maya@example.com", "weekly"]);

    expect((await getAccount(subscriber)).entitlement.plan).toBe("yearly");
  });

  it("fails for an email without an account", async ({ server }) => {
    const result = await runGrantPlan(server.config.databaseUrl, ["nobody@example.com", "weekly"]);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("No account has email=nobody@example.com") });
  });

  it("prints its usage for an unknown plan", async ({ databaseUrl }) => {
    const result = await runGrantPlan(databaseUrl, ["maya@example.com", "monthly"]);

    expect(result).toEqual({ exitCode: 1, output: "Usage: npm run grant-plan -- EMAIL weekly|yearly\n" });
  });
});
