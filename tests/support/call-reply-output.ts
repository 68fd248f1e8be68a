import type { CallReplyOutput, OutputSentence } from "@/server/call-replies/call-reply";

/** Builds a model output for `queueOutput("call_reply", …)`. A string is a French sentence without a board entry. */
export function buildCallReplyOutput(
  sentences: (string | OutputSentence)[],
  overrides: Partial<CallReplyOutput> = {},
): CallReplyOutput {
  return {
    say: sentences.map((sentence) =>
      typeof sentence === "string" ? { lang: "fr", text: sentence, translation: "In English.", board: null } : sentence,
    ),
    hint: { fr: "Oui, bien sûr.", en: "Yes, of course." },
    learnerLine: { language: "fr", translation: "The learner’s line in English.", fix: null },
    ...overrides,
  };
}
