import { inArray, lte } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { media } from "@/server/db/schema/media";
import { messages } from "@/server/db/schema/messages";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import type { Dependencies } from "@/server/dependencies";
import { DAY_MS } from "@/shared/durations";

import { deleteMedia } from "./queries";

export const UPLOAD_TTL_MS = DAY_MS;
const BATCH_SIZE = 2_000;

async function listReferencedKeys(db: Database, keys: string[]): Promise<Set<string | null>> {
  const messageKeys = db.select({ key: messages.mediaKey }).from(messages).where(inArray(messages.mediaKey, keys));
  const attemptKeys = db
    .select({ key: practiceAttempts.audioKey })
    .from(practiceAttempts)
    .where(inArray(practiceAttempts.audioKey, keys));
  const rows = await messageKeys.union(attemptKeys);
  return new Set(rows.map((row) => row.key));
}

/** Deletes the expired uploads that no message or practice attempt references, and clears `expiresAt` on the rest. */
export function deleteExpiredUploads({
  db,
  mediaStore,
  clock,
}: Dependencies<"db" | "mediaStore" | "clock">): Promise<void> {
  return db.transaction(async (transaction) => {
    // The row lock blocks a new foreign key reference between the check and the deletion.
    const expiredRows = await transaction
      .select({ key: media.key })
      .from(media)
      .where(lte(media.expiresAt, clock.now()))
      .limit(BATCH_SIZE)
      .for("update", { skipLocked: true });
    const expiredKeys = expiredRows.map((row) => row.key);
    const referencedKeys = await listReferencedKeys(transaction, expiredKeys);
    const unreferencedKeys = expiredKeys.filter((key) => !referencedKeys.has(key));
    await deleteMedia({ db: transaction, mediaStore }, unreferencedKeys);
    await transaction.update(media).set({ expiresAt: null }).where(inArray(media.key, expiredKeys));
  });
}
