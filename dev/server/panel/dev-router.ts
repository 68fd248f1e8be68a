import express, { Router } from "express";
import path from "node:path";
import { z } from "zod";

import { BILLING_SCENARIO_PATH } from "@/dev/fake-store-protocol";
import { createPracticePhraseRouter } from "@/dev/server/ai/practice-phrase-router";
import { createBillingScenarioRouter } from "@/dev/server/billing-scenario";
import type { StandIns } from "@/dev/server/create-stand-ins";
import type { Dependencies } from "@/server/dependencies";
import { parseInput } from "@/server/http/parse-request";
import { DAY_MS } from "@/shared/durations";

import { createAiRouter } from "./ai-routes";
import { requireLoopback } from "./require-loopback";
import { createUserRouter } from "./user-routes";

const PUBLIC_DIRECTORY = path.join(__dirname, "public");
const MAX_ADVANCE_MS = 1_000 * DAY_MS;

const clockRequestSchema = z.object({ advanceMs: z.number().nonnegative().max(MAX_ADVANCE_MS) });

function createPanelRouter({ clock, mailer, pushSender }: StandIns): Router {
  return Router()
    .get("/", (_request, response) => response.sendFile("index.html", { root: PUBLIC_DIRECTORY }))
    .get("/emails", (_request, response) => response.json(mailer.emails))
    .get("/pushes", (_request, response) => response.json(pushSender.messages))
    .get("/clock", (_request, response) => response.json({ now: clock.now() }))
    .post("/clock", async (request, response) => {
      await clock.advanceTime(parseInput(clockRequestSchema, request.body).advanceMs);
      response.json({ now: clock.now() });
    })
    .use("/assets", express.static(PUBLIC_DIRECTORY));
}

/** The dev panel and its routes. A phone reads the billing scenario, so that is the one route open to the network. */
export function createDevRouter(dependencies: Dependencies, standIns: StandIns): Router {
  return Router()
    .put(BILLING_SCENARIO_PATH, requireLoopback)
    .use(createBillingScenarioRouter(), createPracticePhraseRouter(standIns.transcriber))
    .use("/dev", requireLoopback, express.json())
    .use("/dev", createPanelRouter(standIns), createAiRouter(dependencies, standIns), createUserRouter(dependencies));
}
