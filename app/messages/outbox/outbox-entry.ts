import { z } from "zod";

import { errorCodeSchema } from "@/shared/api/errors";
import { attachmentSchema } from "@/shared/api/messages";

/** A photo or voice note on this phone. `fileId` is from `MediaFiles.persistFile`. */
export const localMediaSchema = z.object({ attachment: attachmentSchema, fileId: z.string() });
export type LocalMedia = z.infer<typeof localMediaSchema>;

/** A refusal has the server's `code`, and its `reason` in the learner's words. Another failure has neither. */
const sendFailureSchema = z.object({ code: errorCodeSchema.optional(), reason: z.string().optional() });
export type SendFailure = z.infer<typeof sendFailureSchema>;

/** A message that the server has not confirmed. This schema must accept every shape that a release has stored. */
export const outboxEntrySchema = z.object({
  id: z.string(),
  text: z.string().nullable(),
  media: localMediaSchema.nullable(),
  /** Set once the file has been uploaded, so that a retry does not upload it again. */
  mediaKey: z.string().nullable(),
  /** Null while the message is `sending`. */
  failure: sendFailureSchema.nullable(),
  createdAt: z.string(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export type MessageContent = Pick<OutboxEntry, "text" | "media">;

export function isRefusedForPlan({ failure }: Pick<OutboxEntry, "failure">): boolean {
  return failure?.code === "plan_required";
}
