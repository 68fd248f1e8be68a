import { z } from "zod";

import { sanitizeLine } from "../sanitize-text";
import { idSchema, seqCursorSchema, timestampSchema } from "./fields";

export const MAX_SEARCH_LENGTH = 100;

const phraseSchema = z.object({
  id: idSchema,
  phrase: z.string(),
  gloss: z.string().nullable(),
  note: z.string().nullable(),
  source: z.enum(["board", "fix", "hint"]),
  /** For a fix: what the learner said instead. */
  said: z.string().nullable(),
  strength: z.enum(["new", "growing", "strong"]),
  dueAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Phrase = z.infer<typeof phraseSchema>;

/** The query of `GET /phrases`. */
export const phraseQuerySchema = z.object({
  search: z.string().overwrite(sanitizeLine).max(MAX_SEARCH_LENGTH).default(""),
  cursor: seqCursorSchema.optional(),
});
export type PhraseQuery = z.infer<typeof phraseQuerySchema>;

/** The body of `GET /phrases`. */
export const phrasePageSchema = z.object({
  /** Newest first. */
  phrases: z.array(phraseSchema),
  nextCursor: z.string().nullable(),
  /** The number of phrases that match the search, over all pages. */
  totalCount: z.number(),
  /** The phrases that a call would review now. The search does not filter them. */
  duePhrases: z.array(phraseSchema),
});
export type PhrasePage = z.infer<typeof phrasePageSchema>;
