import { z } from "zod";

import { sanitizeLine, sanitizeText } from "../sanitize-text";

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_REASON_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 2_000;
/** The longest phrase that can be saved or practiced. It keeps the phrasebook's unique index within its row size. */
export const MAX_PHRASE_LENGTH = 300;

// Forms show these messages beside the field, so they are in the learner's words.
export const displayNameSchema = z
  .string()
  .overwrite(sanitizeLine)
  .min(1, "Enter a name.")
  .max(MAX_DISPLAY_NAME_LENGTH, `Keep your name to ${MAX_DISPLAY_NAME_LENGTH} characters.`);

export const reasonSchema = z
  .string()
  .overwrite(sanitizeLine)
  .min(1, "Say why you want to speak French.")
  .max(MAX_REASON_LENGTH, `Keep your goal to ${MAX_REASON_LENGTH} characters.`);

export const messageTextSchema = z
  .string()
  .overwrite(sanitizeText)
  .min(1, "Write something first.")
  .max(MAX_MESSAGE_LENGTH, "Keep it to 2,000 characters.");

function isKnownTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** `Intl` accepts abbreviations such as "PST", for which `Temporal` throws. */
function expandTimezoneAbbreviation(timeZone: string): string {
  return timeZone.length === 3 ? new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone : timeZone;
}

export const timezoneSchema = z
  .string()
  .trim()
  .max(64)
  .refine(isKnownTimezone, "Expected an IANA time zone name")
  .transform(expandTimezoneAbbreviation);
export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();

/** The `seq` of the previous page's last row. */
export const seqCursorSchema = z.coerce.number().int().positive();
