import { NetworkError } from "./request-errors";

const BODY_TIMEOUT_MS = 30_000;

/** Awaits a read such as `response.json()`. A body that breaks off or stalls rejects with `NetworkError`. */
export function readBody<Body>(pendingBody: Promise<Body>, timeoutMs = BODY_TIMEOUT_MS): Promise<Body> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new NetworkError(`The body exceeded timeoutMs=${timeoutMs}`)), timeoutMs);
    pendingBody
      .then(resolve, (cause: unknown) => reject(new NetworkError("The body is incomplete", { cause })))
      .finally(() => clearTimeout(timeout));
  });
}
