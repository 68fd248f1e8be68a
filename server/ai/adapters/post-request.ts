import type { StageConfig } from "./ai-config";
import type { RequestScope } from "./retry-request";
import { readResponseError } from "./service-error";

export function buildAuthorizationHeader({ apiKey }: StageConfig): Record<string, string> {
  return apiKey === undefined ? {} : { Authorization: `Bearer ${apiKey}` };
}

/** Sends `body` as multipart or JSON, once. Rejects with `AiError` for a status outside 200–299. */
export async function postRequest(
  config: StageConfig,
  { stage, deadline, logger }: RequestScope,
  { path, body }: { path: string; body: FormData | object },
): Promise<Response> {
  const startedAtMs = performance.now();
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${config.baseUrl}${path}`, {
    method: "POST",
    headers: { ...buildAuthorizationHeader(config), ...(isMultipart ? {} : { "Content-Type": "application/json" }) },
    body: isMultipart ? body : JSON.stringify(body),
    signal: deadline.signal,
  });
  if (!response.ok) {
    throw await readResponseError(stage, response);
  }
  const latencyMs = Math.round(performance.now() - startedAtMs);
  logger.debug({ stage, requestId: response.headers.get("x-request-id"), latencyMs }, "AI service responded");
  return response;
}
