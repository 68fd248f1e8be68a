import { generateOutput } from "@/server/ai/generate-output";
import type { CallRow, CaptionLineRow } from "@/server/db/schema/calls";
import type { UserRow } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { formatPromptDate, getLocalDate } from "@/server/local-time";
import { buildMemoryInput, type MemoryFact } from "@/server/memory/extraction-prompt";
import { listMemoryItems } from "@/server/memory/queries";
import type { TranscriptLine } from "@/server/memory/transcript";
import { validateExtractedItems } from "@/server/memory/validate-extracted-items";
import { listPhrasesById } from "@/server/phrasebook/queries";
import type { PhraseReview } from "@/server/phrasebook/save-reviews";
import { convertCaptionToLine } from "@/server/tutor-context/recent-conversation";

import { buildAnalysisRequest } from "./analysis-prompt";
import { validateHighlights, validateReviews } from "./validate-analysis";

export type FinishedCall = { user: UserRow; call: CallRow; lines: CaptionLineRow[]; duePhraseIds: string[] };

/** The parts of the model's output that the transcript supports. */
export type CallAnalysis = {
  highlights: string[];
  phraseReviews: PhraseReview[];
  memory: { items: MemoryFact[]; knownItems: MemoryFact[] };
};

function convertToTranscriptLine(line: CaptionLineRow): TranscriptLine {
  return {
    speaker: line.speaker === "user" ? "learner" : "tutor",
    text: convertCaptionToLine(line).text,
    fix: line.fix ?? undefined,
    shownHint: line.shownHint?.fr,
  };
}

export async function analyzeCall(
  { db, chatModel, logger }: Dependencies<"db" | "chatModel" | "logger">,
  { user, call, lines, duePhraseIds }: FinishedCall,
): Promise<CallAnalysis> {
  const [memoryItems, duePhrases] = await Promise.all([
    listMemoryItems(db, user.id),
    listPhrasesById(db, duePhraseIds),
  ]);
  const memoryInput = buildMemoryInput(memoryItems, call.startedAt, user.timezone);
  const transcript = lines.map(convertToTranscriptLine);
  const request = buildAnalysisRequest({
    ...memoryInput,
    date: formatPromptDate(call.startedAt, user.timezone),
    level: user.level,
    duePhrases: duePhrases.map(({ phrase }, index) => ({ id: index, phrase })),
    transcript,
  });

  const output = await generateOutput(chatModel, request);
  const callDate = getLocalDate(call.startedAt, user.timezone).toString();
  const highlights = validateHighlights(output.highlights, transcript);
  const items = validateExtractedItems(output.memoryItems, transcript, callDate);
  logger.info(
    {
      callId: call.id,
      discardedHighlightCount: output.highlights.length - highlights.length,
      discardedMemoryItemCount: output.memoryItems.length - items.length,
    },
    "call analyzed",
  );
  return {
    highlights,
    phraseReviews: validateReviews(output.phraseReviews, transcript, duePhrases),
    memory: { items, knownItems: memoryInput.knownItems },
  };
}
