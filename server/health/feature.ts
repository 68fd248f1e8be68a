import { sql } from "drizzle-orm";
import { Router } from "express";

import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { ApiError } from "@/server/http/api-error";

export function createHealthFeature({ db }: Dependencies<"db">): Feature {
  const publicRouter = Router();

  publicRouter.get("/health", (_request, response) => {
    response.json({ status: "ok" });
  });

  publicRouter.get("/ready", async (_request, response) => {
    await db.execute(sql`SELECT 1`).catch((cause: unknown) => {
      throw new ApiError("server_busy", "The database is unreachable", { cause });
    });
    response.json({ status: "ok" });
  });

  return { publicRouter };
}
