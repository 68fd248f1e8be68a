import { eq } from "drizzle-orm";

import { type Database, getFirstRow, sumColumn } from "@/server/db/database";
import { recordingParts } from "@/server/db/schema/calls";

type RecordingPartRow = typeof recordingParts.$inferSelect;

export const RECORDING_ATTRIBUTES = { kind: "recording", contentType: "audio/mpeg" } as const;

export function listRecordingParts(db: Database, callId: string): Promise<RecordingPartRow[]> {
  return db.select().from(recordingParts).where(eq(recordingParts.callId, callId)).orderBy(recordingParts.offsetMs);
}

export async function sumRecordingPartMs(db: Database, callId: string): Promise<number> {
  const rows = await db
    .select({ totalMs: sumColumn(recordingParts.durationMs) })
    .from(recordingParts)
    .where(eq(recordingParts.callId, callId));
  return getFirstRow(rows).totalMs;
}

/** Adds a part after the call's other parts, and returns its offset. The caller holds the lock on the call row. */
export async function appendRecordingPart(
  transaction: Database,
  part: Omit<RecordingPartRow, "offsetMs">,
): Promise<number> {
  const offsetMs = await sumRecordingPartMs(transaction, part.callId);
  await transaction.insert(recordingParts).values({ ...part, offsetMs });
  return offsetMs;
}
