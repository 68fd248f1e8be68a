import type { Request, RequestHandler, Response } from "express";

import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";

import { authenticateToken } from "./tokens";

export function getBearerToken(request: Request): string | undefined {
  return request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function createAuthenticationMiddleware(dependencies: Dependencies<"db" | "clock">): RequestHandler {
  return async (request, response, next) => {
    const token = getBearerToken(request);
    const userId = token && (await authenticateToken(dependencies, token));
    if (!userId) {
      throw new ApiError("unauthorized", "The bearer token is missing, unknown or expired");
    }
    response.locals.userId = userId;
    response.locals.token = token;
    // The phone's HTTP cache would keep a user's data after sign-out.
    response.set("Cache-Control", "no-store");
    next();
  };
}

/** Returns the id of the authenticated user in a route of `Feature.router`. */
export function getUserId(response: Response): string {
  return response.locals.userId;
}

/** Returns the token that authenticated the request in a route of `Feature.router`. */
export function getSessionToken(response: Response): string {
  return response.locals.token;
}
