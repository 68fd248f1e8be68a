import { z } from "zod";

import { timestampSchema } from "./fields";

const slotSchema = z.object({
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  localTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected HH:mm, from 00:00 to 23:59"),
  enabled: z.boolean(),
});
export type Slot = z.infer<typeof slotSchema>;

/** The body of `PUT /schedule`, which replaces every slot. */
export const scheduleRequestSchema = z.object({ slots: z.array(slotSchema) });

export const scheduleSchema = scheduleRequestSchema.extend({
  /** Null if no slot is enabled. It stays in the past for the moment between a call's due time and its ring. */
  nextCallAt: timestampSchema.nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
