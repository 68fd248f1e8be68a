import { z } from "zod";

import { fixSchema } from "./api/call-summary";
import { boardEntrySchema, callStateSchema, captionSchema, languageSchema, playedSeqSchema } from "./api/calls";
import { messageTextSchema } from "./api/fields";

/** Binary frames from the app are mono PCM16 at this rate. */
export const CALL_SAMPLE_RATE = 16_000;
export const HEARTBEAT_INTERVAL_MS = 2_000;
/** The app ends a call that has had no network for this long. */
export const RECONNECTION_TIMEOUT_MS = 10_000;

export const clientEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("authenticate"), token: z.string(), lastPlayedSeq: playedSeqSchema.optional() }),
  z.object({ type: z.literal("playback_finished"), seq: playedSeqSchema }),
  z.object({ type: z.literal("interrupt"), lastPlayedSeq: playedSeqSchema }),
  z.object({ type: z.literal("finish_turn") }),
  z.object({ type: z.literal("text_turn"), text: messageTextSchema }),
  z.object({ type: z.literal("set_speed"), isSlower: z.boolean() }),
  z.object({ type: z.literal("hint_opened") }),
  z.object({ type: z.literal("pause") }),
  z.object({ type: z.literal("resume") }),
  z.object({ type: z.literal("heartbeat") }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

const turnStateSchema = z.enum(["thinking", "speaking", "listening"]);
export type TurnState = z.infer<typeof turnStateSchema>;

/** `language` says which of `fr` and `en` was spoken. A learner's line has none until it has been translated. */
const liveCaptionSchema = captionSchema.extend({ language: languageSchema.nullish() });
export type LiveCaption = z.infer<typeof liveCaptionSchema>;

export const hintSchema = z.object({ fr: z.string(), en: z.string() });
export type Hint = z.infer<typeof hintSchema>;

const callErrorCodeSchema = z.enum(["turn_failed", "ai_unavailable", "invalid_frame", "unauthorized", "not_found"]);
export type CallErrorCode = z.infer<typeof callErrorCodeSchema>;

export const serverEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready"), elapsedMs: z.number(), limitSec: z.number() }),
  liveCaptionSchema.extend({ type: z.literal("caption") }),
  boardEntrySchema.extend({ type: z.literal("board") }),
  fixSchema.extend({ type: z.literal("fix"), seq: z.number() }),
  hintSchema.extend({ type: z.literal("hint") }),
  z.object({ type: z.literal("turn_state"), state: turnStateSchema }),
  // The app runs the 6 s hint timer from the end of the learner's speech, which only the server detects.
  z.object({ type: z.literal("voice_activity"), isSpeaking: z.boolean() }),
  z.object({ type: z.literal("warning") }),
  z.object({ type: z.literal("end"), state: callStateSchema }),
  z.object({ type: z.literal("error"), code: callErrorCodeSchema }),
  z.object({ type: z.literal("heartbeat"), elapsedMs: z.number() }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
