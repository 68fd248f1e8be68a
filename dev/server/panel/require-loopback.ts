import type { RequestHandler } from "express";

import { ApiError } from "@/server/http/api-error";

const LOOPBACK_ADDRESS_PATTERN = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST_PATTERN = /^(https?:\/\/)?(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

type RequestSource = { address?: string; host?: string; origin?: string };

/** The dev server allows any origin, so a web page in the developer's own browser must be refused by its headers. */
export function isLoopbackRequest({ address = "", host = "", origin = host }: RequestSource): boolean {
  return (
    LOOPBACK_ADDRESS_PATTERN.test(address) && LOOPBACK_HOST_PATTERN.test(host) && LOOPBACK_HOST_PATTERN.test(origin)
  );
}

export const requireLoopback: RequestHandler = ({ socket, headers }, _response, next) => {
  if (!isLoopbackRequest({ address: socket.remoteAddress, host: headers.host, origin: headers.origin })) {
    throw new ApiError("not_found", "The /dev routes answer only requests from localhost");
  }
  next();
};
