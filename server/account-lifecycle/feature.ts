import { Router } from "express";

import { getBearerToken, getSessionToken, getUserId } from "@/server/auth/authentication";
import { deleteExpiredCodes } from "@/server/auth/email-code-queries";
import { redeemCode } from "@/server/auth/redeem-code";
import { sendCode, type SendCodeDependencies } from "@/server/auth/send-code";
import { revokeToken } from "@/server/auth/tokens";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { getClientAddress } from "@/server/http/client-address";
import { parseInput } from "@/server/http/parse-request";
import { deleteFailedJobs } from "@/server/jobs/failed-jobs";
import { createJobHandler } from "@/server/jobs/job";
import { codeRequestSchema, verifyRequestSchema } from "@/shared/api/auth";

import { deleteAccount } from "./delete-account";
import { expireSessions } from "./expire-sessions";
import { exportAccount } from "./export-account";
import { enqueueUnfinishedPurges, PURGE_USER_JOB, purgeUser } from "./purge-user";
import { signIn } from "./sign-in";

function createSignInRouter(dependencies: SendCodeDependencies): Router {
  const router = Router();

  router.post("/auth/code", async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendCode(dependencies, { email, purpose: "sign_in", clientAddress: getClientAddress(request) });
    response.status(204).end();
  });

  router.post("/auth/verify", async (request, response) => {
    const { email, code, timezone } = parseInput(verifyRequestSchema, request.body);
    await redeemCode(dependencies, { email, purpose: "sign_in", code }, getClientAddress(request));
    response.json(await signIn(dependencies, { email, timezone, previousToken: getBearerToken(request) }));
  });

  return router;
}

function createAccountRouter({ db, clock, rateLimiter }: Dependencies<"db" | "clock" | "rateLimiter">): Router {
  const router = Router();

  router.post("/auth/sign-out", async (request, response) => {
    await revokeToken(db, getSessionToken(response));
    response.status(204).end();
  });

  router.get("/me/export", async (_request, response) => {
    const userId = getUserId(response);
    await rateLimiter.consumeQuota("exportsPerDay", userId);
    response.type("json").send(JSON.stringify(await exportAccount({ db, clock }, userId), null, 2));
  });

  router.delete("/me", async (_request, response) => {
    await deleteAccount({ db, clock }, getUserId(response));
    response.status(204).end();
  });

  return router;
}

export function createAccountLifecycleFeature(
  dependencies: SendCodeDependencies & Dependencies<"mediaStore">,
): Feature {
  return {
    publicRouter: createSignInRouter(dependencies),
    router: createAccountRouter(dependencies),
    jobHandlers: [createJobHandler(PURGE_USER_JOB, ({ userId }) => purgeUser(dependencies, userId))],
    tickTasks: [
      { name: "enqueue_unfinished_purges", runTask: () => enqueueUnfinishedPurges(dependencies.db) },
      { name: "delete_expired_codes", runTask: () => deleteExpiredCodes(dependencies) },
      { name: "expire_sessions", runTask: () => expireSessions(dependencies) },
      { name: "delete_failed_jobs", runTask: () => deleteFailedJobs(dependencies.db) },
    ],
  };
}
