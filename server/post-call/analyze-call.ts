import { generateOutput } from "@/server/ai/generate-output";
import type { CallRow, CaptionLineRow } from "@/server/db/schema/calls";
import type { PhraseRow } from "@/server/db/schema/phrases";
import type { UserRow } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { formatPromptDate, getLocalDate } from "@/server/local-time";
import { convertToKnownItem, type KnownItem } from "@/server/memory/extraction-prompt";
import { listMemoryItems } from "@/server/memory/queries";
import { isLearnerQuote } from "@/server/memory/transcript";
import { type ValidItem, validateExtractedItems } from "@/server/memory/validate-extracted-items";
import { listPhrasesById } from "@/server/phrasebook/queries";
import type { PhraseReview } from "@/server/phrasebook/save-reviews";
import { sanitizeLine } from "@/shared/api/fields";
import { normalizePhrase } from "@/shared/normalize-text";

import { type AnalysisInput, type AnalysisOutput, buildAnalysisRequest } from "./analysis-prompt";
import { listPracticedPhrases } from "./collect-phrases";

const MAX_HIGHLIGHT_LENGTH = 120;

export type FinishedCall = { user: UserRow; call: CallRow; lines: CaptionLineRow[]; duePhraseIds: string[] };

/** The parts of the model's output that the transcript supports. */
export type CallAnalysis = {
  highlights: string[];
  phraseReviews: PhraseReview[];
  memory: { items: ValidItem[]; knownItems: KnownItem[] };
};

type Transcript = AnalysisInput["transcript"];

/** A learner line's `fr` is verbatim in either language. */
function buildTranscript(lines: CaptionLineRow[]): Transcript {
  return lines.map(({ speaker, language, fr, en, fix }) =>
    speaker === "user"
      ? { speaker: "learner", text: fr, fix: fix ?? undefined }
      : { speaker: "tutor", text: language === "en" ? en : fr },
  );
}

function validateHighlights({ highlights }: AnalysisOutput, transcript: Transcript): string[] {
  return highlights
    .filter(({ quote }) => isLearnerQuote(transcript, quote))
    .map(({ text }) => sanitizeLine(text))
    .filter((text) => text !== "" && text.length <= MAX_HIGHLIGHT_LENGTH);
}

function validateReviews(output: AnalysisOutput, transcript: Transcript, duePhrases: PhraseRow[]): PhraseReview[] {
  const reviews = output.phraseReviews.filter(({ quote }) => isLearnerQuote(transcript, quote));
  return duePhrases.flatMap(({ id, phrase, normalizedPhrase }) => {
    const review = reviews.find((candidate) => normalizePhrase(candidate.phrase) === normalizedPhrase);
    return review ? { phraseId: id, phrase, outcome: review.outcome } : [];
  });
}

export async function analyzeCall(
  { db, chatModel }: Dependencies<"db" | "chatModel">,
  { user, call, lines, duePhraseIds }: FinishedCall,
): Promise<CallAnalysis> {
  const [memoryItems, duePhrases, practicedPhrases] = await Promise.all([
    listMemoryItems(db, user.id),
    listPhrasesById(db, duePhraseIds),
    listPracticedPhrases(db, call.id),
  ]);
  const knownItems = memoryItems.map(convertToKnownItem);
  const transcript = buildTranscript(lines);
  const request = buildAnalysisRequest({
    date: formatPromptDate(call.startedAt, user.timezone),
    level: user.level,
    knownItems,
    duePhrases: duePhrases.map(({ phrase }) => phrase),
    practicedPhrases,
    transcript,
  });

  const output = await generateOutput(chatModel, request);
  const callDate = getLocalDate(call.startedAt, user.timezone).toString();
  return {
    highlights: validateHighlights(output, transcript),
    phraseReviews: validateReviews(output, transcript, duePhrases),
    memory: { items: validateExtractedItems(output.memoryItems, transcript, callDate), knownItems },
  };
}
