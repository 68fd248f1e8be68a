import { eq } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { callSummaries } from "@/server/db/schema/call-summaries";
import { boardEntries, type CallRow, captionLines } from "@/server/db/schema/calls";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { deleteMedia } from "@/server/media/queries";
import { lockUser } from "@/server/users/queries";

import { getOwnedCall, updateCall } from "./queries";
import { listRecordingParts } from "./recording-parts";

async function listMediaKeys(db: Database, call: CallRow): Promise<string[]> {
  const parts = await listRecordingParts(db, call.id);
  const attempts = await db.select().from(practiceAttempts).where(eq(practiceAttempts.callId, call.id));
  return [
    ...(call.recordingKey ? [call.recordingKey] : []),
    ...parts.map((part) => part.mediaKey),
    ...attempts.map((attempt) => attempt.audioKey),
  ];
}

/** Deletes a call's recording, practice attempts, transcript and summary. Its minutes and points stay counted. */
export function deleteCall(
  { db, mediaStore, clock }: Dependencies<"db" | "mediaStore" | "clock">,
  userId: string,
  callId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const call = await getOwnedCall(transaction, userId, callId);
    if (call.state === "ringing" || call.state === "active") {
      throw new ApiError("call_in_progress", `Cannot delete callId=${callId} in state=${call.state}`);
    }
    await deleteMedia({ db: transaction, mediaStore }, await listMediaKeys(transaction, call));
    for (const table of [captionLines, boardEntries, callSummaries]) {
      await transaction.delete(table).where(eq(table.callId, callId));
    }
    await updateCall(transaction, callId, { deletedAt: clock.now() });
  });
}
