import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";

import type { ErrorCode, ReachedLimit } from "@/shared/api/errors";

export const API_URL = "http://api.test";
export const MEDIA_KEY = "44444444-4444-4444-8444-444444444444";

export type FakeRequest = { route: string; body: unknown; query: URLSearchParams; token: string | undefined };

/** A plain object is sent as JSON with status 200. */
type FakeReply = object | Response;

/** Replies keyed by method and path, such as "GET /me". */
export type FakeRoutes = Record<string, FakeReply | ((request: FakeRequest) => FakeReply | Promise<FakeReply>)>;

export type FakeApi = {
  /** Can be changed during a test. */
  routes: FakeRoutes;
  getRequests(route: string): FakeRequest[];
  /** Makes requests fail or succeed, and reports the change through NetInfo. */
  setOffline(isOffline: boolean): Promise<void>;
};

export function createErrorResponse(status: number, code: ErrorCode, limit?: ReachedLimit): Response {
  return Response.json({ error: { code, message: `Test error with code=${code}`, limit } }, { status });
}

/** The handler of a route that never responds. */
export function createPendingResponse(): Promise<Response> {
  return new Promise(() => {});
}

/** Replaces the global `fetch`. A request without a route is answered with 404. */
export function installFakeApi(routes: FakeRoutes, isInitiallyOffline = false): FakeApi {
  const requests: FakeRequest[] = [];
  let isOffline = isInitiallyOffline;

  async function handleRequest(url: URL, { method = "GET", body, headers }: RequestInit): Promise<Response> {
    if (isOffline) {
      throw new TypeError("Network request failed");
    }
    const request = {
      route: `${method} ${url.pathname}`,
      body: typeof body === "string" ? JSON.parse(body) : body,
      query: url.searchParams,
      token: new Headers(headers).get("Authorization")?.replace("Bearer ", ""),
    };
    requests.push(request);
    const route = routes[request.route] ?? createErrorResponse(404, "not_found");
    const reply = typeof route === "function" ? await route(request) : route;
    return reply instanceof Response ? reply.clone() : Response.json(reply);
  }

  globalThis.fetch = (url, options = {}) =>
    new Promise((resolve, reject) => {
      options.signal?.addEventListener("abort", () => reject(new Error("The request was aborted")));
      handleRequest(new URL(String(url)), options).then(resolve, reject);
    });

  return {
    routes,
    getRequests: (route) => requests.filter((request) => request.route === route),
    async setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
      await act(async () => listener?.({ isConnected: !isOffline } as NetInfoState));
    },
  };
}
