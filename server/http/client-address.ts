import type { Request } from "express";

/** The subject of per-address limits. `request.ip` is undefined only after the socket has closed. */
export function getClientAddress(request: Request): string {
  return request.ip ?? "disconnected";
}
