import type { ErrorRequestHandler } from "express";
import { z } from "zod";

import { AiError } from "@/server/ai/ai-error";
import { isConnectionError } from "@/server/db/connection-error";
import type { Logger } from "@/server/logger";
import { MediaStoreError } from "@/server/storage/media-store";
import type { ErrorCode, ErrorResponse } from "@/shared/api/errors";

import { ApiError } from "./api-error";

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_exhausted: 400,
  receipt_refused: 400,
  slot_spacing: 400,
  slot_limit: 400,
  file_empty: 400,
  audio_too_long: 400,
  unauthorized: 401,
  plan_required: 402,
  sign_in_required: 403,
  not_found: 404,
  onboarding_required: 409,
  call_in_progress: 409,
  ring_expired: 409,
  receipt_in_use: 409,
  body_too_large: 413,
  file_too_large: 413,
  file_unsupported: 415,
  limit_reached: 429,
  internal_error: 500,
  ai_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
  server_busy: 503,
};

/** The error that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof AiError) {
    return new ApiError("ai_unavailable", `The AI service failed at stage=${error.stage}`);
  }
  if (error instanceof MediaStoreError) {
    return new ApiError("storage_unavailable", "The media store is unavailable");
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) {
    return new ApiError(clientError.status === 413 ? "body_too_large" : "invalid_request", clientError.message);
  }
  if (isConnectionError(error)) {
    return new ApiError("server_busy", "The database is unreachable");
  }
  return new ApiError("internal_error", "Unexpected server error");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.

  return (error: unknown, request, response, _next) => {
    const { code, message, limit } = convertToApiError(error);
    const status = STATUS_BY_CODE[code];
    if (status >= 500) {
      logger.error({ error, method: request.method, path: request.path }, "request failed");
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (limit) {
      response.set("Retry-After", String(limit.retryAfterSec));
    }
    response
      .status(status)
      .type("json")
      .json({ error: { code, message, limit } } satisfies ErrorResponse);
  };
}
