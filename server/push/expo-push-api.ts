import { z } from "zod";

import { type Environment, parseEnvironment } from "@/server/config/parse-environment";

import type { PushFailure } from "./push-sender";

const REQUEST_TIMEOUT_MS = 8_000;

const pushEnvironmentSchema = z.object({
  EXPO_PUSH_URL: z.url({ protocol: /^https?$/ }).default("https://exp.host/--/api/v2/push"),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

const failureSchema = z
  .object({ status: z.literal("error"), details: z.object({ error: z.string().optional() }).nullish() })
  .transform(({ status, details }): PushFailure => ({ status, errorCode: details?.error ?? "Unknown" }));

export const ticketsResponseSchema = z.object({
  data: z.array(z.union([z.object({ status: z.literal("ok"), id: z.string() }), failureSchema])),
});

export const receiptsResponseSchema = z.object({
  data: z.record(z.string(), z.union([z.object({ status: z.literal("ok") }), failureSchema])),
});

const errorResponseSchema = z.object({
  errors: z.array(z.object({ code: z.string(), details: z.unknown().optional() })),
});

/** Expo refused a whole request. Its own message is omitted, because it can hold push tokens. */
export class ExpoPushError extends Error {
  readonly code: string | undefined;
  readonly details: unknown;
  readonly isRetryable: boolean;

  constructor(status: number, responseBody: unknown) {
    const firstError = errorResponseSchema.safeParse(responseBody).data?.errors[0];
    super(`Expo push request failed with status=${status} code=${firstError?.code ?? "none"}`);
    this.code = firstError?.code;
    this.details = firstError?.details;
    this.isRetryable = status === 429 || status >= 500;
  }
}

type ExpoPushApi = {
  postJson<Result>(path: string, body: object, responseSchema: z.ZodType<Result>): Promise<Result>;
};

export function createExpoPushApi(environment: Environment): ExpoPushApi {
  const { EXPO_PUSH_URL, EXPO_ACCESS_TOKEN } = parseEnvironment(pushEnvironmentSchema, environment);
  const baseUrl = EXPO_PUSH_URL.replace(/\/+$/, "");
  const headers = new Headers({
    "Content-Type": "application/json",
    ...(EXPO_ACCESS_TOKEN && { Authorization: `Bearer ${EXPO_ACCESS_TOKEN}` }),
  });

  return {
    async postJson(path, body, responseSchema) {
      const response = await fetch(`${baseUrl}${path}`, {
        method: "POST",
        headers,
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // A gateway's error page is not JSON, and a response with status 200 can hold errors instead of data.
      const responseBody: unknown = await response.json().catch(() => null);
      const result = responseSchema.safeParse(responseBody);
      if (!response.ok || !result.success) {
        throw new ExpoPushError(response.status, responseBody);
      }
      return result.data;
    },
  };
}
