import { z } from "zod";

import { type Fix, fixSchema } from "@/shared/api/call-summary";
import { boardEntrySchema, type Language, languageSchema } from "@/shared/api/calls";
import { type Hint, hintSchema } from "@/shared/call-protocol";

const boardSchema = boardEntrySchema.omit({ seq: true });

// `say` and `lang` are short because every token before the first spoken text delays the tutor's voice.
export const outputSentenceSchema = z.object({
  lang: languageSchema,
  text: z.string(),
  translation: z.string(),
  board: boardSchema.nullable(),
});
export type OutputSentence = z.infer<typeof outputSentenceSchema>;

/** In `json_object` mode, models omit null fields. Only a complete output shows that a field is absent, not pending. */
const finalSentenceSchema = outputSentenceSchema.extend({
  board: boardSchema
    .extend({ note: z.string().nullable().default(null) })
    .nullable()
    .default(null),
});

/** The JSON that the model writes for one turn. Models write the keys in the order of the schema. */
export const callReplyOutputSchema = z.object({
  say: z.array(finalSentenceSchema).min(1),
  hint: hintSchema,
  learnerLine: z
    .object({
      language: languageSchema,
      translation: z.string(),
      fix: fixSchema.extend({ gloss: z.string() }).nullable().catch(null),
    })
    .nullable()
    .catch(null),
});
export type CallReplyOutput = z.infer<typeof callReplyOutputSchema>;

/** What the tutor responds to. `unfinished` is an incomplete utterance that the learner did not continue. */
export type CallTurn = { kind: "opening" | "silence" } | { kind: "spoken" | "typed" | "unfinished"; text: string };

export type TutorSentence = { language: Language; fr: string; en: string; board: OutputSentence["board"] };

export type LearnerLineAnalysis = {
  language: Language;
  /** The line in English. Empty for a line that is already English. */
  translation: string;
  /** Null unless it passes `isValidFix`. */
  fix: Fix | null;
  fixGloss: string | null;
};

/** For each `index`, `spoken_text` precedes `sentence`. `completed` is last, and has no `learnerLine` without a line. */
export type CallReplyEvent =
  | { type: "spoken_text"; index: number; language: Language; text: string }
  | { type: "sentence"; index: number; sentence: TutorSentence }
  | { type: "completed"; hint: Hint; learnerLine: LearnerLineAnalysis | null };
