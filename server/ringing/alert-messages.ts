import type { PushMessage } from "@/server/push/push-sender";
import { MISSED_CALL_CHANNEL_ID, RING_CATEGORY_ID, RING_CHANNEL_ID } from "@/shared/call-alerts";
import { type TutorId, TUTORS } from "@/shared/characters";
import { HOUR_MS, SECOND_MS } from "@/shared/durations";
import { RING_TIMEOUT_MS } from "@/shared/ring-rules";

/** Bundled by app.config.ts. Android plays its channel's sound instead. */
const IOS_RING_SOUND = "incoming_call.wav";
const MISSED_CALL_TTL_MS = 12 * HOUR_MS;

export type AlertRecipient = { callId: string; tutorPersonaId: TutorId; pushToken: string };

export function buildRingMessage({ callId, tutorPersonaId, pushToken }: AlertRecipient, expiresAt: Date): PushMessage {
  const { name, city } = TUTORS[tutorPersonaId];
  return {
    to: pushToken,
    title: `${name} is calling`,
    body: `Your AI French tutor, from ${city}`,
    data: { callId, expiresAt: expiresAt.toISOString() },
    sound: IOS_RING_SOUND,
    channelId: RING_CHANNEL_ID,
    categoryId: RING_CATEGORY_ID,
    priority: "high",
    ttl: RING_TIMEOUT_MS / SECOND_MS,
    interruptionLevel: "time-sensitive",
    collapseId: callId,
    tag: callId,
  };
}

/** Silently replaces the alert of `buildRingMessage`. */
export function buildMissedCallMessage({ callId, tutorPersonaId, pushToken }: AlertRecipient): PushMessage {
  return {
    to: pushToken,
    title: "Missed call",
    body: `${TUTORS[tutorPersonaId].name}, your AI French tutor, called. Tap to call back.`,
    data: { callId },
    channelId: MISSED_CALL_CHANNEL_ID,
    priority: "high",
    ttl: MISSED_CALL_TTL_MS / SECOND_MS,
    interruptionLevel: "passive",
    collapseId: callId,
    tag: callId,
  };
}
