import { z } from "zod";

import { idSchema } from "./fields";

export const reportReasonSchema = z.enum(["offensive", "unsafe", "incorrect", "other"]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** A tutor's message, or a tutor's line in a call's transcript. */
const reportTargetSchema = z.union([
  z.object({ messageId: idSchema }),
  z.object({ callId: idSchema, seq: z.int32().nonnegative() }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** The body of `POST /reports`. */
export const reportRequestSchema = z.object({ target: reportTargetSchema, reason: reportReasonSchema });
export type ReportRequest = z.infer<typeof reportRequestSchema>;
