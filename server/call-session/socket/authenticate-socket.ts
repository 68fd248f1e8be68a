import { authenticateToken, hashToken } from "@/server/auth/tokens";
import { getOwnedCall } from "@/server/calls/queries";
import type { CallRow } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";

import type { CallSocket } from "./call-socket";

const AUTHENTICATION_TIMEOUT_MS = 10_000;

export type SocketAuthentication = { call: CallRow; tokenHash: string; lastPlayedSeq: number };

/** Reads the socket's first frame. Throws `invalid_request`, `unauthorized` or `not_found`. */
export async function authenticateSocket(
  { db, clock }: Dependencies<"db" | "clock">,
  socket: CallSocket,
  callId: string,
): Promise<SocketAuthentication> {
  const cancelTimeout = clock.setTimer(AUTHENTICATION_TIMEOUT_MS, () => socket.close("policy_violation"));
  const { value: frame } = await socket.frames.next();
  cancelTimeout();
  if (frame?.type !== "authenticate") {
    throw new ApiError("invalid_request", `Expected a first frame of type=authenticate, received type=${frame?.type}`);
  }
  const userId = await authenticateToken({ db, clock }, frame.token);
  if (!userId) {
    throw new ApiError("unauthorized", "The token is unknown or expired");
  }
  const call = await getOwnedCall(db, userId, callId);
  return { call, tokenHash: hashToken(frame.token), lastPlayedSeq: frame.lastPlayedSeq ?? 0 };
}
