import { normalizeListItem } from "@/server/ai/output-list";
import type { PhraseRow } from "@/server/db/schema/phrases";
import { isLearnerQuote, type TranscriptLine } from "@/server/memory/transcript";
import type { PhraseReview } from "@/server/phrasebook/save-reviews";
import { findPhrase } from "@/shared/find-phrase";

import type { AnalysisOutput } from "./analysis-prompt";

const MAX_HIGHLIGHT_LENGTH = 120;

function includesFixedError(transcript: TranscriptLine[], quote: string): boolean {
  return transcript.some(({ text, fix }) => fix && findPhrase(text, quote) && findPhrase(quote, fix.said));
}

/** Returns the texts of the highlights that quote something that the learner said correctly. */
export function validateHighlights(highlights: AnalysisOutput["highlights"], transcript: TranscriptLine[]): string[] {
  return highlights
    .filter(({ quote }) => isLearnerQuote(transcript, quote) && !includesFixedError(transcript, quote))
    .map(({ text }) => normalizeListItem(text))
    .filter((text) => text !== "" && text.length <= MAX_HIGHLIGHT_LENGTH);
}

function revealsPhrase({ speaker, text, fix, shownHint }: TranscriptLine, phrase: string): boolean {
  const helpTexts = speaker === "tutor" ? [text, shownHint] : [fix?.better];
  return helpTexts.some((helpText) => helpText && findPhrase(helpText, phrase));
}

/** Returns the reviews that quote the learner. A phrase that the call revealed before the try is never `unaided`. */
export function validateReviews(
  reviews: AnalysisOutput["phraseReviews"],
  transcript: TranscriptLine[],
  duePhrases: Pick<PhraseRow, "id" | "phrase">[],
): PhraseReview[] {
  return duePhrases.flatMap(({ id: phraseId, phrase }, phraseIndex) => {
    const review = reviews.find(({ id }) => id === phraseIndex);
    if (!review || review.outcome === "not_tried") {
      return [];
    }
    const lineIndex = transcript.findIndex((line) => isLearnerQuote([line], review.quote));
    if (lineIndex === -1) {
      return [];
    }
    const wasRevealed = transcript.slice(0, lineIndex).some((line) => revealsPhrase(line, phrase));
    return { phraseId, phrase, outcome: review.outcome === "unaided" && wasRevealed ? "after_help" : review.outcome };
  });
}
