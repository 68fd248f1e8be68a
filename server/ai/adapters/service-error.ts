import { z } from "zod";

import { AiError, type AiStage } from "@/server/ai/ai-error";
import { SECOND_MS } from "@/shared/durations";

const RETRYABLE_CLIENT_STATUSES = [408, 409, 429];

/** The service's `error` object without its `message`, which can quote the request and so must not reach the logs. */
export const serviceErrorSchema = z.object({
  type: z.string().nullish(),
  code: z.union([z.string(), z.number().transform(String)]).nullish(),
  param: z.string().nullish(),
});
type ServiceError = z.infer<typeof serviceErrorSchema>;

function formatServiceError({ type, code, param }: ServiceError): string {
  return `type=${type ?? "none"} code=${code ?? "none"} param=${param ?? "none"}`;
}

function isQuotaError({ type, code }: ServiceError): boolean {
  return type === "insufficient_quota" || code === "insufficient_quota";
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number {
  const delayMs = Number.isNaN(Number(header)) ? Date.parse(header) - Date.now() : Number(header) * SECOND_MS;
  return delayMs > 0 ? delayMs : 0;
}

export function isRetryableStatus(status: number): boolean {
  return status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Returns undefined if `json` is malformed or does not match `schema`. A `SyntaxError` would quote the text. */
export function parseServiceJson<Output>(schema: z.ZodType<Output>, json: string): Output | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export async function readResponseError(stage: AiStage, response: Response): Promise<AiError> {
  const { status, headers } = response;
  const error = parseServiceJson(z.object({ error: serviceErrorSchema }), await response.text())?.error ?? {};
  const details = `${formatServiceError(error)} requestId=${headers.get("x-request-id") ?? "none"}`;
  return new AiError(stage, `The service answered status=${status} ${details}`, {
    isRetryable: isRetryableStatus(status) && !isQuotaError(error),
    serviceCode: error.code ?? undefined,
    retryAfterMs: parseRetryAfterMs(headers.get("retry-after") ?? "0"),
  });
}

/** For an error that arrives inside an event stream or a socket, and so has no HTTP status. */
export function createStreamError(stage: AiStage, error: ServiceError): AiError {
  return new AiError(stage, `The service reported an error with ${formatServiceError(error)}`, {
    isRetryable: error.type !== "invalid_request_error" && error.code !== "402" && !isQuotaError(error),
    serviceCode: error.code ?? undefined,
  });
}
