import { normalizeForSearch } from "@/shared/normalize-text";

/** A line of a call or a message, as the model receives it. */
export type TranscriptLine = { speaker: "tutor" | "learner"; text: string };

/** Whether the learner said `quote`. A claim of the model that fails this check is discarded. */
export function isLearnerQuote(transcript: TranscriptLine[], quote: string): boolean {
  const normalizedQuote = normalizeForSearch(quote);
  return (
    normalizedQuote !== "" &&
    transcript.some(({ speaker, text }) => speaker === "learner" && normalizeForSearch(text).includes(normalizedQuote))
  );
}
