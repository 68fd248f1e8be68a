import type { z } from "zod";

import { errorResponseSchema } from "@/shared/api/errors";
import { uploadResponseSchema } from "@/shared/api/media";

import { readBody } from "./read-body";
import { NetworkError, ServerError } from "./request-errors";

const RESPONSE_TIMEOUT_MS = 10_000;
/** For a request that waits for AI services. The server reports a slow one first, so the app does not go offline. */
export const AI_RESPONSE_TIMEOUT_MS = 30_000;
/** `fetch` reports no upload progress, so an upload gets the time that it needs at this rate (128 kbit/s). */
const MIN_UPLOAD_BYTES_PER_MS = 16;
/** The statuses with which a proxy reports that it cannot reach the server. */
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
type RequestOptions = { body?: object; signal?: AbortSignal; timeoutMs?: number };

/** The address of a protected file, in the form that image and audio players accept. */
export type MediaSource = { uri: string; headers?: Record<string, string> };

/** Requests reject with `ServerError` or `NetworkError`. */
export type ApiClient = {
  /** Resolves when the headers of a successful response arrive. `body` is sent as JSON unless it is `FormData`. */
  sendRequest(method: HttpMethod, path: string, options?: RequestOptions): Promise<Response>;
  requestJson<Result>(
    method: HttpMethod,
    path: string,
    schema: z.ZodType<Result>,
    options?: RequestOptions,
  ): Promise<Result>;
  /** Resolves with the media key. */
  uploadMedia(file: Blob): Promise<string>;
  getMediaSource(mediaKey: string): MediaSource;
};

type ApiClientOptions = {
  apiUrl: string;
  getToken(): string | null;
  onUnauthorized(rejectedToken: string): void;
  onUnreachable(): void;
};

async function readResponseError(response: Response): Promise<ServerError | NetworkError> {
  const { status } = response;
  // A proxy in front of the server answers with its own error pages.
  const body = errorResponseSchema.safeParse(await readBody(response.json()).catch(() => null));
  if (body.success) {
    return new ServerError(status, body.data.error);
  }
  return GATEWAY_ERROR_STATUSES.includes(status)
    ? new NetworkError(`The proxy answered with status=${status}`)
    : new ServerError(status, { code: "internal_error", message: `Unrecognized error body with status=${status}` });
}

export function createApiClient({ apiUrl, getToken, onUnauthorized, onUnreachable }: ApiClientOptions): ApiClient {
  function getAuthorizationHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  function encodeBody(body: object | undefined): RequestInit {
    if (body === undefined || body instanceof FormData) {
      return { body, headers: getAuthorizationHeaders() };
    }
    return {
      body: JSON.stringify(body),
      headers: { ...getAuthorizationHeaders(), "Content-Type": "application/json" },
    };
  }

  async function fetchWithTimeout(method: HttpMethod, path: string, options: RequestOptions): Promise<Response> {
    const { body, signal, timeoutMs = RESPONSE_TIMEOUT_MS } = options;
    const controller = new AbortController();
    signal?.addEventListener("abort", () => controller.abort());
    // An abort also ends the body, so the timeout applies only until the headers arrive.
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await fetch(`${apiUrl}${path}`, { method, signal: controller.signal, ...encodeBody(body) });
    } catch (cause) {
      if (!signal?.aborted) {
        onUnreachable();
      }
      throw new NetworkError(`No response for method=${method} path=${path}`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }

  async function sendRequest(method: HttpMethod, path: string, options: RequestOptions = {}): Promise<Response> {
    const token = getToken();
    const response = await fetchWithTimeout(method, path, options);
    if (response.status === 401 && token) {
      onUnauthorized(token);
    }
    if (!response.ok) {
      const error = await readResponseError(response);
      if (error instanceof NetworkError) {
        onUnreachable();
      }
      throw error;
    }
    return response;
  }

  async function requestJson<Result>(
    method: HttpMethod,
    path: string,
    schema: z.ZodType<Result>,
    options?: RequestOptions,
  ): Promise<Result> {
    const response = await sendRequest(method, path, options);
    return schema.parse(await readBody(response.json()));
  }

  return {
    sendRequest,
    requestJson,
    async uploadMedia(file) {
      const body = new FormData();
      body.append("file", file);
      const timeoutMs = RESPONSE_TIMEOUT_MS + file.size / MIN_UPLOAD_BYTES_PER_MS;
      return (await requestJson("POST", "/media", uploadResponseSchema, { body, timeoutMs })).mediaKey;
    },
    getMediaSource: (mediaKey) => ({ uri: `${apiUrl}/media/${mediaKey}`, headers: getAuthorizationHeaders() }),
  };
}
