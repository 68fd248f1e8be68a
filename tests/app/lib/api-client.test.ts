import { z } from "zod";

import { type ApiClient, createApiClient } from "@/lib/api/api-client";
import { describeError } from "@/lib/api/describe-error";
import { NetworkError, ServerError } from "@/lib/api/request-errors";
import { API_URL, createErrorResponse, createPendingResponse, installFakeApi } from "@/tests/app/support/fake-api";

const onUnauthorized = jest.fn();
const onUnreachable = jest.fn();

function createClient(): ApiClient {
  return createApiClient({ apiUrl: API_URL, getToken: () => "test-token", onUnauthorized, onUnreachable });
}

describe("createApiClient", () => {
  it("sends the token as a bearer header", async () => {
    const server = installFakeApi({ "GET /me": {} });

    await createClient().sendRequest("GET", "/me");

    expect(server.getRequests("GET /me")).toMatchObject([{ token: "test-token" }]);
  });

  it("reports the server as unreachable after 10 s without headers", async () => {
    installFakeApi({ "GET /me": createPendingResponse });
    const result = createClient()
      .sendRequest("GET", "/me")
      .catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toBeInstanceOf(NetworkError);
    expect(onUnreachable).toHaveBeenCalledTimes(1);
  });

  it("fails a request whose body stalls after the headers", async () => {
    installFakeApi({ "GET /me": () => new Response(new ReadableStream()) });
    const result = createClient()
      .requestJson("GET", "/me", z.object({}))
      .catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toEqual(new NetworkError("The body exceeded timeoutMs=30000"));
  });

  it("gives a large upload more than 10 s", async () => {
    installFakeApi({ "POST /media": createPendingResponse });
    createClient()
      .uploadMedia(new Blob([new Uint8Array(500_000)]))
      .catch(jest.fn());

    await jest.advanceTimersByTimeAsync(30_000);

    expect(onUnreachable).not.toHaveBeenCalled();
  });

  it("does not report a request that its caller aborted", async () => {
    installFakeApi({ "GET /me": createPendingResponse });
    const controller = new AbortController();
    const result = createClient().sendRequest("GET", "/me", { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toThrow();
    expect(onUnreachable).not.toHaveBeenCalled();
  });

  it("reports the token that the server refused", async () => {
    installFakeApi({ "GET /me": createErrorResponse(401, "unauthorized") });

    await expect(createClient().sendRequest("GET", "/me")).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalledWith("test-token");
  });

  it("reports the server as unreachable when a proxy answers 502", async () => {
    installFakeApi({ "GET /me": new Response("<h1>Bad Gateway</h1>", { status: 502 }) });

    await expect(createClient().sendRequest("GET", "/me")).rejects.toBeInstanceOf(NetworkError);

    expect(onUnreachable).toHaveBeenCalledTimes(1);
  });

  it("keeps the error code of the server's own 503", async () => {
    installFakeApi({ "POST /speech": createErrorResponse(503, "ai_unavailable") });

    await expect(createClient().sendRequest("POST", "/speech")).rejects.toMatchObject({ code: "ai_unavailable" });
  });

  it("converts any other error page to a server error", async () => {
    installFakeApi({ "GET /me": new Response("<h1>Forbidden</h1>", { status: 403 }) });

    await expect(createClient().sendRequest("GET", "/me")).rejects.toMatchObject({ code: "internal_error" });
  });
});

describe("describeError", () => {
  it("names the limit and when it resets", () => {
    const error = new ServerError(429, {
      code: "limit_reached",
      message: "",
      limit: { name: "callMinutesPerDay", retryAfterSec: 7_000 },
    });

    expect(describeError(error)).toBe("You’ve used today’s call minutes. Try again in 2 hours.");
  });

  it("hides the message of an unexpected error", () => {
    expect(describeError(new TypeError("undefined is not a function"))).toBe("Something went wrong. Try again.");
  });
});
