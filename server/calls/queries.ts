import { and, desc, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { boardEntries, type CallRow, calls, type CaptionLineRow, captionLines } from "@/server/db/schema/calls";
import { ApiError } from "@/server/http/api-error";
import type { BoardEntry } from "@/shared/api/calls";

/** Returns undefined for a deleted call. */
export async function findCall(db: Database, callId: string): Promise<CallRow | undefined> {
  const [call] = await db
    .select()
    .from(calls)
    .where(and(eq(calls.id, callId), isNull(calls.deletedAt)));
  return call;
}

export async function getOwnedCall(db: Database, userId: string, callId: string): Promise<CallRow> {
  const call = await findCall(db, callId);
  if (call?.userId !== userId) {
    throw new ApiError("not_found", `No call with id=${callId}`);
  }
  return call;
}

/** Returns the user's ringing or active call. A user has at most one. */
export async function findOpenCall(db: Database, userId: string): Promise<CallRow | undefined> {
  const [call] = await db
    .select()
    .from(calls)
    .where(and(eq(calls.userId, userId), inArray(calls.state, ["ringing", "active"])));
  return call;
}

export async function updateCall(db: Database, callId: string, changes: Partial<CallRow>): Promise<CallRow> {
  return getFirstRow(await db.update(calls).set(changes).where(eq(calls.id, callId)).returning());
}

function matchCallsBefore(callId: string): SQL {
  return sql`(${calls.startedAt}, ${calls.id}) < (SELECT started_at, id FROM calls AS cursor WHERE cursor.id = ${callId})`;
}

/** Lists the user's `ended` and `cut_short` calls, newest first. */
export function listFinishedCalls(
  db: Database,
  userId: string,
  { limit, beforeCallId }: { limit: number; beforeCallId?: string },
): Promise<CallRow[]> {
  return db
    .select()
    .from(calls)
    .where(
      and(
        eq(calls.userId, userId),
        inArray(calls.state, ["ended", "cut_short"]),
        isNull(calls.deletedAt),
        beforeCallId === undefined ? undefined : matchCallsBefore(beforeCallId),
      ),
    )
    .orderBy(desc(calls.startedAt), desc(calls.id))
    .limit(limit);
}

function matchPlayedLines(callId: string): SQL | undefined {
  return and(eq(captionLines.callId, callId), eq(captionLines.isAwaitingPlayback, false));
}

export function listCaptions(db: Database, callId: string): Promise<CaptionLineRow[]> {
  return db.select().from(captionLines).where(matchPlayedLines(callId)).orderBy(captionLines.seq);
}

export function listBoardEntries(db: Database, callId: string): Promise<BoardEntry[]> {
  const { seq, phrase, gloss, note } = boardEntries;
  const playedSeqs = db.select({ seq: captionLines.seq }).from(captionLines).where(matchPlayedLines(callId));
  return db
    .select({ seq, phrase, gloss, note })
    .from(boardEntries)
    .where(and(eq(boardEntries.callId, callId), inArray(seq, playedSeqs)))
    .orderBy(seq);
}
