import { desc, isNull } from "drizzle-orm";
import { Router } from "express";
import { z } from "zod";

import { ringUser } from "@/dev/server/ring-user";
import { users } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { grantPlan } from "@/server/entitlements/grant-plan";
import { getEntitlement, updateEntitlement } from "@/server/entitlements/queries";
import { ApiError } from "@/server/http/api-error";
import { parseInput } from "@/server/http/parse-request";
import { findUser } from "@/server/users/queries";
import { serializeUser } from "@/server/users/serialize-user";
import { planSchema } from "@/shared/api/entitlement";
import { idSchema } from "@/shared/api/fields";

const LISTED_USER_COUNT = 12;

const ringRequestSchema = z.object({ userId: idSchema });
const planRequestSchema = z.object({ userId: idSchema, plan: planSchema });

export function createUserRouter(dependencies: Dependencies): Router {
  const { db } = dependencies;
  const router = Router();

  async function requireUser(userId: string): Promise<void> {
    if (!(await findUser(db, userId))) {
      throw new ApiError("not_found", `No user with id=${userId}`);
    }
  }

  router.get("/users", async (_request, response) => {
    const rows = await db
      .select()
      .from(users)
      .where(isNull(users.deletedAt))
      .orderBy(desc(users.createdAt), users.id)
      .limit(LISTED_USER_COUNT);
    const accounts = rows.map(async (row) => ({
      user: serializeUser(row),
      entitlement: await getEntitlement(dependencies, row.id),
    }));
    response.json(await Promise.all(accounts));
  });

  router.post("/plan", async (request, response) => {
    const { userId, plan } = parseInput(planRequestSchema, request.body);
    await requireUser(userId);
    if (plan === "none") {
      await updateEntitlement(db, userId, { plan, inTrial: false, expiresAt: null });
    } else {
      await grantPlan(dependencies, userId, plan);
    }
    response.status(204).end();
  });

  router.post("/ring", async (request, response) => {
    const { userId } = parseInput(ringRequestSchema, request.body);
    await requireUser(userId);
    await ringUser(dependencies, userId);
    response.status(204).end();
  });

  return router;
}
