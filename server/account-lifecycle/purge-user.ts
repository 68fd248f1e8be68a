import { eq, isNotNull } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "@/server/db/database";
import { media } from "@/server/db/schema/media";
import { users } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { deleteRateLimitCounters } from "@/server/http/rate-limiter";
import { enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { deleteMedia } from "@/server/media/queries";
import { idSchema } from "@/shared/api/fields";

const FILE_BATCH_SIZE = 200;

export const PURGE_USER_JOB: JobDefinition<{ userId: string }> = {
  name: "purge_user",
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: 3,
};

export function enqueuePurge(db: Database, userId: string): Promise<void> {
  return enqueueJob(db, PURGE_USER_JOB, { userId }, userId);
}

/** Restarts each purge whose job has failed or whose worker was killed. */
export async function enqueueUnfinishedPurges(db: Database): Promise<void> {
  for (const user of await db.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt))) {
    await enqueuePurge(db, user.id);
  }
}

async function deleteFiles(dependencies: Dependencies<"db" | "mediaStore">, userId: string): Promise<void> {
  const files = await dependencies.db.select({ key: media.key }).from(media).where(eq(media.userId, userId));
  const keys = files.map((file) => file.key);
  for (let startIndex = 0; startIndex < keys.length; startIndex += FILE_BATCH_SIZE) {
    await deleteMedia(dependencies, keys.slice(startIndex, startIndex + FILE_BATCH_SIZE));
  }
}

/** Removes every file and row of a user who is marked as deleted. Every table with their data cascades from `users`. */
export function purgeUser({ db, mediaStore }: Dependencies<"db" | "mediaStore">, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    // FOR UPDATE also blocks inserts that reference the user, so no file can be added after the files are listed.
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for("update");
    if (!user?.deletedAt) {
      return;
    }
    await deleteFiles({ db: transaction, mediaStore }, userId);
    await deleteRateLimitCounters(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
