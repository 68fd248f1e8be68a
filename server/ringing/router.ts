import { type Request, type Response, Router } from "express";

import { getSessionToken, getUserId } from "@/server/auth/authentication";
import { declineRing, type RingReference } from "@/server/calls/ring-transitions";
import type { Dependencies } from "@/server/dependencies";
import { parseInput, parsePathId } from "@/server/http/parse-request";
import type { PushDependencies } from "@/server/push/push-delivery";
import { savePushToken } from "@/server/push/queries";
import type { CallResponse } from "@/shared/api/calls";
import { pushRegistrationSchema } from "@/shared/api/ringing";

import { queueTestRing, snoozeRing } from "./delayed-rings";
import { startQueuedRings } from "./ring-queue";
import { loadRing, loadRingingStatus } from "./ring-status";
import type { TimerGroup } from "./timer-group";

export type RingingDependencies = PushDependencies & Dependencies<"rateLimiter">;

function parseRingReference(request: Request, response: Response): RingReference {
  return { userId: getUserId(response), callId: parsePathId(request.params.id) };
}

export function createRingingRouter(dependencies: RingingDependencies, timers: TimerGroup): Router {
  const { db, clock } = dependencies;
  const router = Router();

  // If this process stops before `dueAt`, the next minute tick starts the ring.
  function scheduleQueuedRing(userId: string, dueAt: Date): void {
    timers.scheduleTask(dueAt, () => startQueuedRings(dependencies, userId));
  }

  router.put("/push-token", async (request, response) => {
    const registration = parseInput(pushRegistrationSchema, request.body);
    await savePushToken(db, getUserId(response), getSessionToken(response), registration);
    response.status(204).end();
  });

  router.post("/test-ring", async (_request, response) => {
    const userId = getUserId(response);
    scheduleQueuedRing(userId, await queueTestRing(dependencies, userId));
    response.status(202).end();
  });

  router.get("/calls/ringing", async (_request, response) => {
    response.json(await loadRingingStatus(dependencies, getUserId(response)));
  });

  router.get("/calls/:id/ring", async (request, response) => {
    response.json(await loadRing(dependencies, parseRingReference(request, response)));
  });

  router.post("/calls/:id/decline", async (request, response) => {
    const ring = parseRingReference(request, response);
    await declineRing(db, clock.now(), ring);
    const { call } = await loadRing(dependencies, ring);
    response.json({ call } satisfies CallResponse);
  });

  router.post("/calls/:id/snooze", async (request, response) => {
    const ring = parseRingReference(request, response);
    scheduleQueuedRing(ring.userId, await snoozeRing(dependencies, ring));
    response.status(202).end();
  });

  return router;
}
