import { Router } from "express";

import { issueToken } from "@/server/auth/tokens";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { getClientAddress } from "@/server/http/client-address";
import { parseInput } from "@/server/http/parse-request";
import { guestRequestSchema, type SessionResponse } from "@/shared/api/auth";

import { insertUser } from "./queries";
import { serializeUser } from "./serialize-user";

export function createUsersFeature({ db, clock, rateLimiter }: Dependencies<"db" | "clock" | "rateLimiter">): Feature {
  const publicRouter = Router();

  publicRouter.post("/users/guest", async (request, response) => {
    const guest = parseInput(guestRequestSchema, request.body);
    await rateLimiter.consumeQuota("guestsPerAddressHour", getClientAddress(request));
    const user = await insertUser({ db, clock }, guest);
    const token = await issueToken({ db, clock }, user.id);
    response.status(201).json({ token, user: serializeUser(user) } satisfies SessionResponse);
  });

  return { publicRouter };
}
