import { z } from "zod";

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 1_600;
export const MAX_VOICE_NOTE_SEC = 60;

export const mediaKeySchema = z.uuid();

export const uploadResponseSchema = z.object({ mediaKey: mediaKeySchema });
export type UploadResponse = z.infer<typeof uploadResponseSchema>;
