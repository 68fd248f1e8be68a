import type { ErrorCode, ErrorResponse, ReachedLimit } from "@/shared/api/errors";

/** The server answered with an error. */
export class ServerError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly limit: ReachedLimit | undefined;

  constructor(status: number, { code, message, limit }: ErrorResponse["error"]) {
    super(message);
    this.status = status;
    this.code = code;
    this.limit = limit;
  }
}

/** The server was unreachable or too slow. It can still have processed the request. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ServerError && error.code === code;
}

/** The server refused the request with a 4xx status, so repeating it would fail too. */
export function isClientError(error: unknown): error is ServerError {
  return error instanceof ServerError && error.status < 500;
}
