import type { ErrorCode, LimitName } from "@/shared/api/errors";
import { formatCount } from "@/shared/format-count";

import { NetworkError, ServerError } from "./request-errors";

const MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  invalid_request: "That didn’t look right. Check it and try again.",
  code_incorrect: "That code isn’t right. Check it and try again.",
  code_expired: "That code has expired. Ask for a new one.",
  code_exhausted: "Too many wrong tries. Ask for a new code.",
  receipt_refused: "We couldn’t confirm that purchase with the store.",
  slot_spacing: "Calls must be at least 60 minutes apart.",
  slot_limit: "You can have up to 7 call times.",
  file_empty: "That file is empty.",
  file_unsupported: "That file isn’t a photo or a voice note that we can open.",
  audio_too_long: "Voice notes can be up to 60 seconds.",
  unauthorized: "Sign in again to continue.",
  plan_required: "You need a plan to keep talking with your tutor.",
  sign_in_required: "Sign in first, so your plan stays with you.",
  not_found: "We couldn’t find that. It may have been deleted.",
  onboarding_required: "Finish meeting your tutor first.",
  call_in_progress: "You’re already on a call.",
  ring_expired: "That call has stopped ringing.",
  receipt_in_use: "That purchase belongs to another account.",
  body_too_large: "That’s too long to send.",
  file_too_large: "File too large.",
  limit_reached: "You’ve reached a limit. Try again later.",
  internal_error: "Something went wrong. Try again.",
  ai_unavailable: "The AI service isn’t answering right now. Try again in a moment.",
  mail_unavailable: "We couldn’t send the email. Try again in a moment.",
  storage_unavailable: "Audio and photos are unavailable right now. Try again in a moment.",
  server_busy: "Ouiallo is very busy right now. Try again in a moment.",
};

const MESSAGE_BY_LIMIT: Record<LimitName, string> = {
  callMinutesPerDay: "You’ve used today’s call minutes.",
  callStartsPerDay: "You’ve reached today’s limit of calls.",
  freeCallMinutesPerDay: "Today’s free calls are all taken.",
  messagesPerDay: "You’ve reached today’s limit of messages.",
  freeMessagesPerDay: "You’ve used today’s free messages.",
  uploadsPerDay: "You’ve reached today’s limit of photos and recordings.",
  aiRequestsPerDay: "You’ve reached today’s limit of listening and practice.",
  testRingsPerDay: "You’ve used today’s test rings.",
  exportsPerDay: "You’ve reached today’s limit of exports.",
  guestsPerAddressHour: "Too many people have started from this network.",
  codesPerAddressHour: "Too many codes were requested from this network.",
  codesPerEmailHour: "Too many codes were sent to this email.",
  codeResend: "We’ve just sent you a code.",
  wrongCodesPerEmailAddressDay: "Too many wrong codes today.",
  wrongCodesPerEmailDay: "Too many wrong codes for this email today.",
};

function formatDelay(delaySec: number): string {
  if (delaySec < 60) {
    return formatCount(delaySec, "second");
  }
  return delaySec < 3_600
    ? formatCount(Math.ceil(delaySec / 60), "minute")
    : formatCount(Math.ceil(delaySec / 3_600), "hour");
}

/** Returns the learner's words for `error`. A technical message is never shown. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return "We can’t reach Ouiallo. Check your connection and try again.";
  }
  if (!(error instanceof ServerError)) {
    return MESSAGE_BY_CODE.internal_error;
  }
  if (error.limit) {
    return `${MESSAGE_BY_LIMIT[error.limit.name]} Try again in ${formatDelay(error.limit.retryAfterSec)}.`;
  }
  return MESSAGE_BY_CODE[error.code];
}
