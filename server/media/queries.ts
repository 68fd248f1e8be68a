import { and, eq, inArray } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import { type Database, getFirstRow } from "@/server/db/database";
import { media, type MediaRow } from "@/server/db/schema/media";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";

export type MediaContent = { bytes: Uint8Array } & Pick<
  typeof media.$inferInsert,
  "kind" | "contentType" | "durationMs" | "widthPx" | "heightPx" | "cacheKey" | "expiresAt"
>;

/** Writes the file before its row, so that a row always has a file. */
export async function saveMedia(
  { db, mediaStore, clock }: Dependencies<"db" | "mediaStore" | "clock">,
  userId: string,
  { bytes, ...attributes }: MediaContent,
): Promise<MediaRow> {
  const key = randomUUID();
  await mediaStore.writeFile(key, bytes);
  try {
    const values = { ...attributes, key, userId, sizeBytes: bytes.length, createdAt: clock.now() };
    return getFirstRow(await db.insert(media).values(values).returning());
  } catch (error) {
    await mediaStore.deleteFile(key);
    throw error;
  }
}

export async function getOwnedMedia(db: Database, userId: string, key: string): Promise<MediaRow> {
  const [row] = await db
    .select()
    .from(media)
    .where(and(eq(media.key, key), eq(media.userId, userId)));
  if (!row) {
    throw new ApiError("not_found", `No media with key=${key}`);
  }
  return row;
}

/** Deletes the files before their rows, so that an interrupted deletion can be repeated. */
export async function deleteMedia(
  { db, mediaStore }: Dependencies<"db" | "mediaStore">,
  keys: string[],
): Promise<void> {
  await Promise.all(keys.map((key) => mediaStore.deleteFile(key)));
  await db.delete(media).where(inArray(media.key, keys));
}
