import { z } from "zod";

import { WAVEFORM_BAR_COUNT } from "../audio/waveform";
import { sanitizeText } from "../sanitize-text";
import { fixSchema } from "./call-summary";
import { errorCodeSchema } from "./errors";
import { idSchema, MAX_MESSAGE_LENGTH, timestampSchema } from "./fields";
import { mediaKeySchema } from "./media";

const waveformSchema = z.array(z.number().min(0).max(1)).max(WAVEFORM_BAR_COUNT);

/** What the app needs to lay out a photo or voice note before its file has loaded. */
export const attachmentSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("photo"), widthPx: z.number(), heightPx: z.number() }),
  z.object({ kind: z.literal("voice"), durationMs: z.number(), waveform: waveformSchema }),
]);
export type Attachment = z.infer<typeof attachmentSchema>;

const messageSchema = z.object({
  id: idSchema,
  /** Increases along the thread. */
  seq: z.number(),
  sender: z.enum(["user", "tutor"]),
  /** For a voice note, the transcript: null until it is transcribed, and empty if nothing was said. */
  text: z.string().nullable(),
  translation: z.string().nullable(),
  fix: fixSchema.nullable(),
  mediaKind: z.enum(["none", "voice", "photo"]),
  mediaKey: mediaKeySchema.nullable(),
  attachment: attachmentSchema.nullable(),
  /** `sending` and `failed` messages exist only in the app's outbox. */
  status: z.literal("sent"),
  isAwaitingReply: z.boolean(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The body of `POST /messages`. The app generates `id`, so that a repeated request stores one message. */
export const sendMessageRequestSchema = z
  .object({
    id: idSchema,
    text: z.string().overwrite(sanitizeText).max(MAX_MESSAGE_LENGTH).nullish(),
    mediaKey: mediaKeySchema.nullish(),
    waveform: waveformSchema.optional(),
  })
  .refine(({ text, mediaKey }) => Boolean(text || mediaKey), "Expected text or mediaKey");
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

export const messageResponseSchema = z.object({ message: messageSchema });
export type MessageResponse = z.infer<typeof messageResponseSchema>;

/** The body of `GET /messages`, newest first. */
export const messagePageSchema = z.object({ messages: z.array(messageSchema), nextCursor: z.string().nullable() });
export type MessagePage = z.infer<typeof messagePageSchema>;

export const REPLY_HEARTBEAT_INTERVAL_MS = 5_000;

const replyTextSchema = z.object({ fr: z.string(), en: z.string() });
export type ReplyText = z.infer<typeof replyTextSchema>;

/** The data of a server-sent event of `POST /messages/:id/reply`. The stream ends with `done` or `error`. */
export const replyEventSchema = z.discriminatedUnion("type", [
  /** The learner's voice note, with its transcript. */
  z.object({ type: z.literal("transcript"), message: messageSchema }),
  /** The cumulative text, so the app needs no earlier event. */
  replyTextSchema.extend({ type: z.literal("text") }),
  /** The learner's message with its fix, and the stored reply. */
  z.object({ type: z.literal("done"), message: messageSchema, reply: messageSchema }),
  z.object({ type: z.literal("error"), code: errorCodeSchema }),
]);
export type ReplyEvent = z.infer<typeof replyEventSchema>;
