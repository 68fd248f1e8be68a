import type { ChatModel } from "@/server/ai/chat-model";
import { generateOutput } from "@/server/ai/generate-output";
import type { ConversationLine, TutorContext } from "@/server/tutor-context/tutor-context";
import { buildTutorMessages } from "@/server/tutor-context/tutor-prompt";
import { type Hint, hintSchema } from "@/shared/call-protocol";

import { buildHistoryMessages } from "./history-messages";

const MAX_OUTPUT_TOKENS = 400;
const HISTORY_LINE_COUNT = 8;

const HINT_INSTRUCTIONS = `# The "Say it like this" card
The learner is on a call with you and has stopped in the middle of a sentence. You stay silent, and the app shows them a card with the whole sentence, to read aloud.
Reply with one JSON object:
- fr: their last sentence, finished in the most likely way, in their voice and at their level. Keep their own words where they are correct, correct the rest, put any English into French and drop the fillers. Add as few words as you can, with no blanks or alternatives.
- en: that sentence in English.`;

type HintCompletionRequest = {
  context: TutorContext;
  history: ConversationLine[];
  /** The transcript of the incomplete utterance. */
  text: string;
  signal?: AbortSignal;
};

/** Returns a hint that finishes the learner's incomplete utterance. Rejects with `AiError`. */
export function generateHintCompletion(
  chatModel: ChatModel,
  { context, history, text, signal }: HintCompletionRequest,
): Promise<Hint> {
  return generateOutput(chatModel, {
    outputName: "hint_completion",
    outputSchema: hintSchema,
    messages: buildTutorMessages(context, {
      instructions: HINT_INSTRUCTIONS,
      conversation: [...buildHistoryMessages(history.slice(-HISTORY_LINE_COUNT)), { role: "user", text }],
      turnInstructions: "Finish the sentence in the last user message.",
    }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    signal,
  });
}
