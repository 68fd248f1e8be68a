import { z } from "zod";

import { errorCodeSchema } from "@/shared/api/errors";
import { attachmentSchema } from "@/shared/api/messages";

/** A message that the server has not confirmed. This schema must accept every shape that a release has stored. */
export const outboxEntrySchema = z.object({
  id: z.string(),
  text: z.string().nullable(),
  /** `fileId` is from `MediaFiles.persistFile`. */
  media: z.object({ attachment: attachmentSchema, fileId: z.string() }).nullable(),
  /** Set once the file has been uploaded, so that a retry does not upload it again. */
  mediaKey: z.string().nullable(),
  /** Null while the message is `sending`. A refusal has the server's `code`, and its `reason` in the learner's words. */
  failure: z.object({ code: errorCodeSchema.optional(), reason: z.string().optional() }).nullable(),
  createdAt: z.string(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function isRefusedForPlan(entry: OutboxEntry): boolean {
  return entry.failure?.code === "plan_required";
}
