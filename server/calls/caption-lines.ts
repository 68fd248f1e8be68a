import { and, eq, inArray, lte, type SQL, sql } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { boardEntries, calls, type CaptionLineRow, captionLines } from "@/server/db/schema/calls";
import type { BoardEntry } from "@/shared/api/calls";

export type NewCaptionLine = Omit<typeof captionLines.$inferInsert, "callId" | "seq"> & {
  board?: Omit<BoardEntry, "seq"> | null;
};

/** Stores a line, and its board entry if it has one, under the call's next `seq`. */
export async function insertCaptionLine(
  transaction: Database,
  callId: string,
  { board, ...line }: NewCaptionLine,
): Promise<CaptionLineRow> {
  const { seq } = getFirstRow(
    await transaction
      .update(calls)
      .set({ lastCaptionSeq: sql`${calls.lastCaptionSeq} + 1` })
      .where(eq(calls.id, callId))
      .returning({ seq: calls.lastCaptionSeq }),
  );
  if (board) {
    await transaction.insert(boardEntries).values({ ...board, callId, seq });
  }
  const values = { ...line, callId, seq };
  return getFirstRow(await transaction.insert(captionLines).values(values).returning());
}

export async function updateCaptionLine(
  db: Database,
  { callId, seq }: Pick<CaptionLineRow, "callId" | "seq">,
  changes: Partial<CaptionLineRow>,
): Promise<void> {
  await db
    .update(captionLines)
    .set(changes)
    .where(and(eq(captionLines.callId, callId), eq(captionLines.seq, seq)));
}

function matchUnplayedLines(callId: string): SQL | undefined {
  return and(eq(captionLines.callId, callId), eq(captionLines.isAwaitingPlayback, true));
}

export async function markLinesPlayed(db: Database, callId: string, lastPlayedSeq: number): Promise<void> {
  await db
    .update(captionLines)
    .set({ isAwaitingPlayback: false })
    .where(and(matchUnplayedLines(callId), lte(captionLines.seq, lastPlayedSeq)));
}

export async function deleteUnplayedLines(transaction: Database, callId: string): Promise<void> {
  const deletedLines = await transaction.delete(captionLines).where(matchUnplayedLines(callId)).returning();
  const deletedSeqs = deletedLines.map((line) => line.seq);
  await transaction
    .delete(boardEntries)
    .where(and(eq(boardEntries.callId, callId), inArray(boardEntries.seq, deletedSeqs)));
}
