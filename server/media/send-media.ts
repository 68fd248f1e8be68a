import type { Request, Response } from "express";
import { pipeline } from "node:stream/promises";

import type { MediaRow } from "@/server/db/schema/media";
import type { MediaStore } from "@/server/storage/media-store";

const UNSATISFIABLE_RANGE = -1;

/** Sends the file, or the first range in the request's `Range` header. Audio players need ranges to seek. */
export async function sendMedia(
  mediaStore: MediaStore,
  file: MediaRow,
  request: Request,
  response: Response,
): Promise<void> {
  const ranges = request.range(file.sizeBytes);
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set("Content-Range", `bytes */${file.sizeBytes}`).end();
    return;
  }
  const range = Array.isArray(ranges) && ranges.type === "bytes" ? ranges[0] : undefined;
  const stream = await mediaStore.openReadStream(file.key, range);
  if (range) {
    response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  const contentLength = range ? range.end - range.start + 1 : file.sizeBytes;
  response.type(file.contentType).set({ "Accept-Ranges": "bytes", "Content-Length": String(contentLength) });
  await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
    // A player closes the connection whenever it seeks.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") {
      throw error;
    }
  });
}
