import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parsePathId } from "@/server/http/parse-request";
import type { UploadResponse } from "@/shared/api/media";

import { deleteExpiredUploads, UPLOAD_TTL_MS } from "./expired-uploads";
import { normalizeUpload } from "./normalize-upload";
import { getOwnedMedia, saveMedia } from "./queries";
import { receiveUpload } from "./receive-upload";
import { sendMedia } from "./send-media";

export function createMediaFeature(dependencies: Dependencies<"db" | "mediaStore" | "clock" | "rateLimiter">): Feature {
  const { db, mediaStore, clock, rateLimiter } = dependencies;
  const router = Router();

  router.post("/media", async (request, response) => {
    const userId = getUserId(response);
    await rateLimiter.consumeQuota("uploadsPerDay", userId);
    const content = await normalizeUpload(await receiveUpload(request, response));
    const expiresAt = new Date(clock.now().getTime() + UPLOAD_TTL_MS);
    const { key } = await saveMedia(dependencies, userId, { ...content, expiresAt });
    response.status(201).json({ mediaKey: key } satisfies UploadResponse);
  });

  router.get("/media/:key", async (request, response) => {
    const file = await getOwnedMedia(db, getUserId(response), parsePathId(request.params.key));
    await sendMedia(mediaStore, file, request, response);
  });

  return { router, tickTasks: [{ name: "delete_expired_uploads", runTask: () => deleteExpiredUploads(dependencies) }] };
}
