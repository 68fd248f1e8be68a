import { Allow } from "partial-json";
import { z } from "zod";

import { parsePartialOutput } from "@/server/ai/parse-output";
import { hasLetterOrDigit } from "@/shared/normalize-text";
import { sanitizeLine } from "@/shared/sanitize-text";

import { type CallReplyEvent, type OutputSentence, outputSentenceSchema, type TutorSentence } from "./call-reply";

/** Above every level's limit, so only a reply that ignores the limit is shortened. */
const MAX_LEADING_SENTENCE_COUNT = 4;

const partialOutputSchema = z.object({ say: z.array(z.unknown()) });
const spokenPartSchema = outputSentenceSchema.pick({ lang: true, text: true });

/** Returns the sentences in a prefix of the output. A string is left out until its closing quote has arrived. */
function parsePartialSentences(jsonPrefix: string): unknown[] {
  return partialOutputSchema.safeParse(parsePartialOutput(jsonPrefix, Allow.OBJ | Allow.ARR)).data?.say ?? [];
}

/** Omits texts such as "" or "…", and raw JSON. A sentence whose text has not arrived is kept. */
function omitUnspeakableSentences(sentences: unknown[]): unknown[] {
  return sentences.filter((sentence) => {
    const text = spokenPartSchema.safeParse(sentence).data?.text;
    return text === undefined || (hasLetterOrDigit(text) && !/[{}]/.test(text));
  });
}

function convertBoard(board: OutputSentence["board"]): TutorSentence["board"] {
  if (!board || sanitizeLine(board.phrase) === "") {
    return null;
  }
  const { phrase, gloss, note } = board;
  return { phrase: sanitizeLine(phrase), gloss: sanitizeLine(gloss), note: sanitizeLine(note ?? "") || null };
}

function convertSentence({ lang, text, translation, board }: OutputSentence): TutorSentence {
  return {
    language: lang,
    fr: sanitizeLine(lang === "fr" ? text : translation),
    en: sanitizeLine(lang === "fr" ? translation : text),
    board: convertBoard(board),
  };
}

function buildEvents(partialSentences: unknown[]): CallReplyEvent[] {
  const events: CallReplyEvent[] = [];
  for (const [index, partialSentence] of partialSentences.entries()) {
    const spokenPart = spokenPartSchema.safeParse(partialSentence).data;
    if (!spokenPart) {
      break;
    }
    events.push({ type: "spoken_text", index, language: spokenPart.lang, text: sanitizeLine(spokenPart.text) });

    const sentence = outputSentenceSchema.safeParse(partialSentence).data;
    if (!sentence) {
      break;
    }
    events.push({ type: "sentence", index, sentence: convertSentence(sentence) });
  }
  return events;
}

/** Returns every event that `jsonPrefix` determines. The result for a longer prefix starts with the same events. */
export function parseSentenceEvents(jsonPrefix: string): CallReplyEvent[] {
  return buildEvents(omitUnspeakableSentences(parsePartialSentences(jsonPrefix)).slice(0, MAX_LEADING_SENTENCE_COUNT));
}

/** Returns the events of a complete output: its leading sentences, and its last one, which asks the question. */
export function listSentenceEvents(outputSentences: OutputSentence[]): CallReplyEvent[] {
  const sentences = omitUnspeakableSentences(outputSentences);
  return buildEvents(
    sentences.filter((_sentence, index) => index < MAX_LEADING_SENTENCE_COUNT || index === sentences.length - 1),
  );
}
