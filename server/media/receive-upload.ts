import type { Request, Response } from "express";
import multer from "multer";
import { promisify } from "node:util";

import { ApiError } from "@/server/http/api-error";
import { MAX_UPLOAD_BYTES } from "@/shared/api/media";

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4 } }).single("file"),
);

/** Reads the multipart field `file` into memory. */
export async function receiveUpload(request: Request, response: Response): Promise<Buffer> {
  await parseMultipartBody(request, response).catch((cause: Error) => {
    if (cause instanceof multer.MulterError && cause.code === "LIMIT_FILE_SIZE") {
      throw new ApiError("file_too_large", `File too large. It exceeds maxBytes=${MAX_UPLOAD_BYTES}`);
    }
    throw new ApiError("invalid_request", `Invalid multipart body: ${cause.message}`);
  });
  if (!request.file) {
    throw new ApiError("invalid_request", "Expected a multipart body with the field `file`");
  }
  return request.file.buffer;
}
