import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { reportRequestSchema } from "@/shared/api/reports";

import { saveReport } from "./save-report";

export function createReportsFeature(dependencies: Dependencies<"db" | "clock" | "logger">): Feature {
  const router = Router();

  router.post("/reports", async (request, response) => {
    const userId = getUserId(response);
    const report = parseInput(reportRequestSchema, request.body);
    const reportId = await saveReport(dependencies, userId, report);
    dependencies.logger.warn({ reportId, userId, ...report }, "tutor content reported");
    response.status(204).end();
  });

  return { router };
}
