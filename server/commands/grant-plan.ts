import { z } from "zod";

import { createSystemClock } from "@/server/clock";
import { ConfigurationError, parseEnvironment } from "@/server/config/parse-environment";
import { runEntryPoint } from "@/server/config/run-entry-point";
import { createDatabase, createPool } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { grantPlan, PLAN_DURATION_MS } from "@/server/entitlements/grant-plan";
import { getEntitlement } from "@/server/entitlements/queries";
import { createLogger } from "@/server/logger";
import { findUserByEmail } from "@/server/users/queries";
import { emailSchema } from "@/shared/api/auth";
import { type PaidPlan, paidPlanSchema } from "@/shared/api/entitlement";

const argumentsSchema = z.tuple([emailSchema, paidPlanSchema]);

async function grantPlanToEmail(
  dependencies: Dependencies<"db" | "clock">,
  email: string,
  plan: PaidPlan,
): Promise<void> {
  const { db, clock } = dependencies;
  const user = await findUserByEmail(db, email);
  if (!user) {
    throw new ConfigurationError(`No account has email=${email}. The learner must sign in first.`);
  }

  const { expiresAt: currentExpiresAt } = await getEntitlement(dependencies, user.id);
  const remainingMs = currentExpiresAt ? Date.parse(currentExpiresAt) - clock.now().getTime() : 0;
  if (remainingMs > PLAN_DURATION_MS[plan]) {
    throw new ConfigurationError(`plan=${plan} would shorten the current plan, which ends at ${currentExpiresAt}`);
  }

  await grantPlan(dependencies, user.id, plan);
  const { expiresAt } = await getEntitlement(dependencies, user.id);
  console.log(`Granted plan=${plan} to email=${email} until ${expiresAt}`);
}

runEntryPoint(async (environment) => {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!commandArguments) {
    throw new ConfigurationError("Usage: npm run grant-plan -- EMAIL weekly|yearly");
  }
  const [email, plan] = commandArguments;
  const variables = parseEnvironment(z.object({ DATABASE_URL: z.string() }), environment);
  const pool = createPool({ databaseUrl: variables.DATABASE_URL, databasePoolSize: 1 }, createLogger("warn"));
  try {
    await grantPlanToEmail({ db: createDatabase(pool), clock: createSystemClock() }, email, plan);
  } finally {
    await pool.end();
  }
});
