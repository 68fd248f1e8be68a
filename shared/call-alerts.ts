// Android fixes a channel's sound and importance at creation. Changing either needs a new version in its id.
export const RING_CHANNEL_ID = "incoming_calls_v1";
export const MISSED_CALL_CHANNEL_ID = "missed_calls_v1";

/** The notification category that has the Accept and Decline actions. */
export const RING_CATEGORY_ID = "incoming_call";
