import { eq } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { callSummaries } from "@/server/db/schema/call-summaries";
import type { CallRow } from "@/server/db/schema/calls";
import { media } from "@/server/db/schema/media";
import type { CallSummary } from "@/shared/api/call-summary";
import type { CallDetails } from "@/shared/api/calls";

import { listBoardEntries, listCaptions } from "./queries";
import { serializeCall, serializeCaption } from "./serialize-call";

async function findSummary(db: Database, callId: string): Promise<CallSummary | null> {
  const [summary] = await db.select().from(callSummaries).where(eq(callSummaries.callId, callId));
  if (!summary) {
    return null;
  }
  const { highlights, fixes, pointsEarned, goalPoints, learnerSpeechSec, levelChange, recalledPhrases } = summary;
  const isPending = summary.completedAt === null;
  return { highlights, isPending, fixes, pointsEarned, goalPoints, learnerSpeechSec, levelChange, recalledPhrases };
}

async function findRecordingDurationMs(db: Database, { recordingKey }: CallRow): Promise<number | undefined> {
  if (recordingKey === null) {
    return undefined;
  }
  const [recording] = await db.select().from(media).where(eq(media.key, recordingKey));
  return recording?.durationMs ?? undefined;
}

export async function loadCallDetails(db: Database, call: CallRow): Promise<CallDetails> {
  const [summary, captions, boardEntries, recordingDurationMs] = await Promise.all([
    findSummary(db, call.id),
    listCaptions(db, call.id),
    listBoardEntries(db, call.id),
    findRecordingDurationMs(db, call),
  ]);
  return {
    call: serializeCall(call),
    summary,
    captions: captions.map(serializeCaption),
    boardEntries,
    recordingDurationMs,
  };
}
