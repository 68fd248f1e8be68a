import { Router } from "express";

import { getSessionToken, getUserId } from "@/server/auth/authentication";
import { hashToken } from "@/server/auth/tokens";
import { loadCallDetails } from "@/server/calls/call-details";
import { serializeCall } from "@/server/calls/serialize-call";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { ApiError } from "@/server/http/api-error";
import { parseInput, parsePathId } from "@/server/http/parse-request";
import { type CallResponse, endCallRequestSchema, startCallRequestSchema } from "@/shared/api/calls";

import { endAbandonedCalls } from "./abandoned-calls";
import { createCallCapacity } from "./call-capacity";
import { endCall } from "./end-call";
import { openSileroStream } from "./listening/silero-model";
import type { SessionDependencies } from "./session-context";
import { createSocketServer } from "./socket-server";
import { startCall } from "./start-call";
import { warmUpMp3Encoder } from "./storage/mp3-encoder";

export function createCallSessionFeature(
  dependencies: SessionDependencies & Dependencies<"config" | "rateLimiter">,
): Feature {
  const { maxConcurrentCalls } = dependencies.config;
  const capacity = createCallCapacity(maxConcurrentCalls);
  const router = Router();

  router.post("/calls", async (request, response) => {
    const userId = getUserId(response);
    const startRequest = parseInput(startCallRequestSchema, request.body);
    if (!capacity.hasCapacityFor(userId)) {
      throw new ApiError("server_busy", `This process is at maxConcurrentCalls=${maxConcurrentCalls}`);
    }
    const tokenHash = hashToken(getSessionToken(response));
    const call = await startCall(dependencies, { ...startRequest, userId, tokenHash });
    response.status(201).json({ call: serializeCall(call) } satisfies CallResponse);
  });

  router.post("/calls/:id/end", async (request, response) => {
    const callId = parsePathId(request.params.id);
    const { reason, lastPlayedSeq } = parseInput(endCallRequestSchema, request.body);
    const state = reason === "network_loss" ? "cut_short" : "ended";
    const call = await endCall(dependencies, { userId: getUserId(response), callId, state, lastPlayedSeq });
    response.json(await loadCallDetails(dependencies.db, call));
  });

  return {
    router,
    tickTasks: [{ name: "end_abandoned_calls", runTask: () => endAbandonedCalls(dependencies) }],
    async start() {
      await Promise.all([openSileroStream(), warmUpMp3Encoder()]);
    },
    ...createSocketServer(dependencies, capacity),
  };
}
