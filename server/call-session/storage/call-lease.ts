import { and, eq } from "drizzle-orm";

import { deleteUnplayedLines, markLinesPlayed } from "@/server/calls/caption-lines";
import { getOwnedCall, updateCall } from "@/server/calls/queries";
import type { Database } from "@/server/db/database";
import { type CallRow, calls } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { lockUser } from "@/server/users/queries";

import type { SocketAuthentication } from "../socket/authenticate-socket";

/** The call has ended, or another socket has connected to it. */
export class LeaseLostError extends Error {}

/** A session's exclusive right to write to its call, across processes. Each method can throw `LeaseLostError`. */
export type CallLease = {
  /** The row as it was when the lease was acquired. */
  call: CallRow;
  updateCall(changes: Partial<CallRow>): Promise<void>;
  runTransaction<Result>(operation: (transaction: Database) => Promise<Result>): Promise<Result>;
};

function createCallLease(db: Database, call: CallRow): CallLease {
  const matchesLease = and(
    eq(calls.id, call.id),
    eq(calls.state, "active"),
    eq(calls.connectionEpoch, call.connectionEpoch),
  );

  function requireLease(matchedRows: unknown[]): void {
    if (matchedRows.length === 0) {
      throw new LeaseLostError(`connectionEpoch=${call.connectionEpoch} no longer holds callId=${call.id}`);
    }
  }

  return {
    call,
    async updateCall(changes) {
      requireLease(await db.update(calls).set(changes).where(matchesLease).returning({ id: calls.id }));
    },
    runTransaction: (operation) =>
      db.transaction(async (transaction) => {
        requireLease(await transaction.select({ id: calls.id }).from(calls).where(matchesLease).for("no key update"));
        return operation(transaction);
      }),
  };
}

/**
 * Takes the call from any earlier socket, and discards that socket's sentences after `lastPlayedSeq`.
 * Returns undefined if the call is not active.
 */
export async function acquireCallLease(
  { db, clock }: Dependencies<"db" | "clock">,
  { call: { userId, id: callId }, tokenHash, lastPlayedSeq }: SocketAuthentication,
): Promise<CallLease | undefined> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const call = await getOwnedCall(transaction, userId, callId);
    if (call.state !== "active") {
      return undefined;
    }
    const leasedCall = await updateCall(transaction, callId, {
      connectionEpoch: call.connectionEpoch + 1,
      socketTokenHash: tokenHash,
      lastHeartbeatAt: clock.now(),
    });
    await markLinesPlayed(transaction, callId, lastPlayedSeq);
    await deleteUnplayedLines(transaction, callId);
    return createCallLease(db, leasedCall);
  });
}
