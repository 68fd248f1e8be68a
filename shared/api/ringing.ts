import { z } from "zod";

import { callSchema } from "./calls";
import { idSchema, timestampSchema } from "./fields";

/** The body of `PUT /push-token`. */
export const pushRegistrationSchema = z.object({
  pushToken: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, "Expected ExponentPushToken[…]"),
  platform: z.enum(["ios", "android"]),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** The part of a call alert's `data` that the app reads. */
export const callAlertDataSchema = z.object({ callId: idSchema });

/** What caused a ring: a schedule slot, "Call me in 10 minutes" or "Test the ring". */
const ringKindSchema = z.enum(["slot", "snooze", "test"]);
export type RingKind = z.infer<typeof ringKindSchema>;

/** The body of `GET /calls/ringing`. */
export const ringingStatusSchema = z.object({
  call: callSchema.nullable(),
  nextCallAt: timestampSchema.nullable(),
  /** The app's timers use durations from the server, because the phone's clock can be wrong. */
  nextCallInMs: z.number().nullable(),
});
export type RingingStatus = z.infer<typeof ringingStatusSchema>;

/** The body of `GET /calls/:id/ring`. `remainingMs` is 0 unless the call is ringing. */
export const ringSchema = z.object({ call: callSchema, kind: ringKindSchema, remainingMs: z.number() });
export type Ring = z.infer<typeof ringSchema>;
