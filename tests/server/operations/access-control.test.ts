import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";

import { DAY_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { connectToCall } from "@/tests/support/call-client";
import { startRing } from "@/tests/support/test-rings";
import type { TestServer } from "@/tests/support/test-server";
import type { TestUser } from "@/tests/support/test-users";

import { listRoutes } from "./list-routes";
import { createResources, listResourceRequests, sendRequest } from "./sample-requests";

const PUBLIC_ROUTES = [
  "GET /delete-account",
  "GET /health",
  "GET /privacy",
  "GET /ready",
  "GET /terms",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /delete-account",
  "POST /delete-account/code",
  "POST /users/guest",
];

async function listAccessibleRoutes(server: TestServer, user?: TestUser): Promise<string[]> {
  const routes = listRoutes(server);
  const statuses = await Promise.all(routes.map((route) => sendRequest(server, { route, id: randomUUID() }, user)));
  return routes.filter((_route, index) => statuses[index] !== 401);
}

describe("a token", () => {
  it("is required by every route except the public ones", async ({ server }) => {
    expect(await listAccessibleRoutes(server)).toEqual(PUBLIC_ROUTES);
  });

  it("that has expired opens only the public routes", async ({ server, learner }) => {
    await server.clock.advanceTime(90 * DAY_MS);

    expect(await listAccessibleRoutes(server, learner)).toEqual(PUBLIC_ROUTES);
  });

  it("that has expired does not open a call socket", async ({ server, learner }) => {
    await server.clock.advanceTime(90 * DAY_MS);

    const call = await connectToCall(server, learner, randomUUID());

    expect(await call.waitForEvent("error")).toEqual({ type: "error", code: "unauthorized" });
  });
});

describe("a user's resource", () => {
  it("has a sample request for every route with a path parameter", async ({ server, subscriber }) => {
    const sampledRoutes = listResourceRequests(await createResources(server, subscriber)).map(({ route }) => route);

    const missingRoutes = listRoutes(server).filter((route) => route.includes(":") && !sampledRoutes.includes(route));

    expect(missingRoutes).toEqual([]);
  });

  it("is found by its owner and by no other user", async ({ server, subscriber: owner, learner: otherUser }) => {
    for (const request of listResourceRequests(await createResources(server, owner))) {
      expect(await sendRequest(server, request, otherUser), request.route).toBe(404);
      expect(await sendRequest(server, request, owner), request.route).toBeLessThan(300);
    }
  });

  it("is in no list of another user", async ({ server, subscriber: owner, learner: otherUser }) => {
    const ids = Object.values(await createResources(server, owner));

    for (const route of listRoutes(server).filter((route) => route.startsWith("GET") && !route.includes(":"))) {
      const { text } = await otherUser.api.get(route.replace("GET ", "")).expect(200);
      expect(text, route).not.toMatch(new RegExp(ids.join("|")));
    }
  });

  it("that is ringing cannot be answered by another user", async ({ server, subscriber, learner: otherUser }) => {
    const ringingCallId = await startRing(server, subscriber);

    await otherUser.api.post("/calls").send({ ringingCallId }).expect(404);
  });
});
