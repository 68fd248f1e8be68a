import type { z } from "zod";

import type { StoredValue } from "@/hooks/use-stored-value";
import type { ApiClient } from "@/lib/api/api-client";
import { type CallDetails, callDetailsSchema, endCallRequestSchema } from "@/shared/api/calls";
import { idSchema } from "@/shared/api/fields";

const pendingCallEndSchema = endCallRequestSchema.extend({ callId: idSchema });
export type PendingCallEnd = z.infer<typeof pendingCallEndSchema>;

/** Only one is stored, because starting a call ends the learner's abandoned one on the server. */
export const PENDING_CALL_END: StoredValue<PendingCallEnd | null> = {
  key: "pending-call-end",
  schema: pendingCallEndSchema.nullable(),
  defaultValue: null,
};

/** Idempotent: for a call that has already ended it only returns the details. */
export function requestCallEnd(api: ApiClient, { callId, ...body }: PendingCallEnd): Promise<CallDetails> {
  return api.requestJson("POST", `/calls/${callId}/end`, callDetailsSchema, { body });
}
