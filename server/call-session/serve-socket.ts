import { findCall } from "@/server/calls/queries";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";

import type { CallCapacity } from "./call-capacity";
import { runCallSession } from "./call-session";
import { endCall } from "./end-call";
import type { SessionDependencies } from "./session-context";
import { authenticateSocket, type SocketAuthentication } from "./socket/authenticate-socket";
import type { CallSocket } from "./socket/call-socket";
import { acquireCallLease, LeaseLostError } from "./storage/call-lease";

/** Each connection can generate a reply, so their number is limited. */
const MAX_CONNECTIONS_PER_CALL = 100;

async function serveCall(
  dependencies: SessionDependencies,
  socket: CallSocket,
  authentication: SocketAuthentication,
): Promise<void> {
  const lease = await acquireCallLease(dependencies, authentication);
  if (!lease) {
    return;
  }
  const { id: callId, userId, connectionEpoch } = lease.call;
  try {
    const outcome =
      connectionEpoch > MAX_CONNECTIONS_PER_CALL ? "cut_short" : await runCallSession(dependencies, lease, socket);
    dependencies.logger.info({ connectionEpoch, outcome }, "call session closed");
    if (outcome === "disconnected") {
      await lease.updateCall({ socketTokenHash: null });
    } else if (outcome !== "lease_lost") {
      await endCall(dependencies, { userId, callId, connectionEpoch, state: outcome });
    }
  } catch (error) {
    if (!(error instanceof LeaseLostError)) {
      throw error;
    }
  }
}

async function closeWithCallState({ db }: Dependencies<"db">, socket: CallSocket, callId: string): Promise<void> {
  // A call that has been deleted, with or without its user, has ended.
  const state = (await findCall(db, callId))?.state ?? "ended";
  if (state === "active") {
    socket.close("superseded");
  } else {
    socket.sendEvent({ type: "end", state });
    socket.close("call_ended");
  }
}

function closeWithError({ logger }: Dependencies<"logger">, socket: CallSocket, error: unknown): void {
  if (error instanceof ApiError) {
    const code = error.code === "unauthorized" || error.code === "not_found" ? error.code : "invalid_frame";
    socket.sendEvent({ type: "error", code });
    socket.close("policy_violation");
  } else {
    logger.error({ error }, "call session failed");
    socket.close("internal_error");
  }
}

/** Serves a socket from its first frame until it is closed. It never rejects. */
export async function serveSocket(
  dependencies: SessionDependencies,
  { socket, callId, capacity }: { socket: CallSocket; callId: string; capacity: CallCapacity },
): Promise<void> {
  try {
    const authentication = await authenticateSocket(dependencies, socket, callId);
    const { userId, connectedAt } = authentication.call;
    // A call that has connected is accepted above the capacity, so that a restart of another process does not end it.
    if (connectedAt === null && !capacity.hasCapacityFor(userId)) {
      socket.close("server_busy");
      return;
    }
    await capacity.trackSession(userId, () => serveCall(dependencies, socket, authentication));
    await closeWithCallState(dependencies, socket, callId);
  } catch (error) {
    closeWithError(dependencies, socket, error);
  }
}
