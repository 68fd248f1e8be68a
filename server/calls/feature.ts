import { Router } from "express";
import { z } from "zod";

import { getUserId } from "@/server/auth/authentication";
import { loadPage } from "@/server/db/load-page";
import type { CallRow } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput, parsePathId } from "@/server/http/parse-request";
import { createJobHandler } from "@/server/jobs/job";
import type { CallPage } from "@/shared/api/calls";
import { idSchema } from "@/shared/api/fields";

import { loadCallDetails } from "./call-details";
import { deleteCall } from "./delete-call";
import { enqueueUnfinishedJoins, JOIN_RECORDING_JOB, joinRecording } from "./join-recording";
import { getOwnedCall, listFinishedCalls } from "./queries";
import { expireOverdueRings } from "./ring-transitions";
import { serializeCall } from "./serialize-call";

const PAGE_SIZE = 20;

/** The cursor is the id of the previous page's last call. */
const pageQuerySchema = z.object({ cursor: idSchema.optional() });

/** A ring that has timed out is missed, even if no job has marked it yet. */
async function getCurrentCall(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  callId: string,
): Promise<CallRow> {
  const call = await getOwnedCall(db, userId, callId);
  if (call.state !== "ringing") {
    return call;
  }
  await expireOverdueRings(db, clock.now(), userId);
  return getOwnedCall(db, userId, callId);
}

export function createCallsFeature(dependencies: Dependencies<"db" | "mediaStore" | "clock">): Feature {
  const { db } = dependencies;
  const router = Router();

  router.get("/calls", async (request, response) => {
    const { cursor } = parseInput(pageQuerySchema, request.query);
    const { rows, nextCursor } = await loadPage({
      pageSize: PAGE_SIZE,
      listRows: (limit) => listFinishedCalls(db, getUserId(response), { limit, beforeCallId: cursor }),
      getCursor: (call) => call.id,
    });
    response.json({ calls: rows.map(serializeCall), nextCursor } satisfies CallPage);
  });

  router.get("/calls/:id", async (request, response) => {
    const call = await getCurrentCall(dependencies, getUserId(response), parsePathId(request.params.id));
    response.json(await loadCallDetails(db, call));
  });

  router.delete("/calls/:id", async (request, response) => {
    await deleteCall(dependencies, getUserId(response), parsePathId(request.params.id));
    response.status(204).end();
  });

  return {
    router,
    jobHandlers: [createJobHandler(JOIN_RECORDING_JOB, ({ callId }) => joinRecording(dependencies, callId))],
    tickTasks: [{ name: "enqueue_unfinished_joins", runTask: () => enqueueUnfinishedJoins(db) }],
  };
}
