import { eq, ne } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "@/server/db/database";
import { type CallRow, calls, recordingParts } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { deleteMedia, saveMedia } from "@/server/media/queries";
import { findUser, lockUser } from "@/server/users/queries";
import { idSchema } from "@/shared/api/fields";

import { findCall, updateCall } from "./queries";
import { sumRecordingPartMs, listRecordingParts, RECORDING_ATTRIBUTES } from "./recording-parts";

type RecordingDependencies = Dependencies<"db" | "mediaStore" | "clock">;

export const JOIN_RECORDING_JOB: JobDefinition<{ callId: string }> = {
  name: "join_recording",
  payloadSchema: z.object({ callId: idSchema }),
  maxAttempts: 3,
};

export function enqueueRecordingJoin(db: Database, callId: string): Promise<void> {
  return enqueueJob(db, JOIN_RECORDING_JOB, { callId }, callId);
}

/** Restarts each join whose job has failed or whose worker was killed. */
export async function enqueueUnfinishedJoins(db: Database): Promise<void> {
  const unjoinedCalls = await db
    .selectDistinct({ callId: recordingParts.callId })
    .from(recordingParts)
    .innerJoin(calls, eq(calls.id, recordingParts.callId))
    .where(ne(calls.state, "active"));
  for (const { callId } of unjoinedCalls) {
    await enqueueRecordingJoin(db, callId);
  }
}

/** MP3 files with the same settings concatenate into a valid file. */
async function saveJoinedRecording(
  dependencies: RecordingDependencies,
  call: CallRow,
  partKeys: string[],
): Promise<void> {
  const { db, mediaStore } = dependencies;
  const bytes = Buffer.concat(await Promise.all(partKeys.map((key) => mediaStore.readFile(key))));
  const durationMs = await sumRecordingPartMs(db, call.id);
  const { key } = await saveMedia(dependencies, call.userId, { ...RECORDING_ATTRIBUTES, bytes, durationMs });
  await updateCall(db, call.id, { recordingKey: key });
}

/** Replaces the parts of an ended call with one recording. */
export async function joinRecording(dependencies: RecordingDependencies, callId: string): Promise<void> {
  const { db } = dependencies;
  const call = await findCall(db, callId);
  const partKeys = (await listRecordingParts(db, callId)).map((part) => part.mediaKey);
  if (!call || partKeys.length === 0 || !(await findUser(db, call.userId))) {
    return;
  }
  await db.transaction(async (transaction) => {
    await lockUser(transaction, call.userId);
    // The call can have been deleted since the first read, or joined by an earlier attempt.
    const lockedCall = await findCall(transaction, callId);
    if (lockedCall?.recordingKey === null) {
      await saveJoinedRecording({ ...dependencies, db: transaction }, lockedCall, partKeys);
    }
  });
  await deleteMedia(dependencies, partKeys);
}
