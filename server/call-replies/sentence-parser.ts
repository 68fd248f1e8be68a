import { Allow, parse as parsePartialJson } from "partial-json";
import { z } from "zod";

import { sanitizeText } from "@/shared/api/fields";

import { type CallReplyEvent, type OutputSentence, outputSentenceSchema, type TutorSentence } from "./call-reply";

const partialOutputSchema = z.object({ say: z.array(z.unknown()) });
const spokenPartSchema = outputSentenceSchema.pick({ lang: true, text: true });

/** Returns the sentences in a prefix of the output. A string is left out until its closing quote has arrived. */
function parsePartialSentences(jsonPrefix: string): unknown[] {
  // partial-json throws for other text, but never inside an object.
  if (!jsonPrefix.trimStart().startsWith("{")) {
    return [];
  }
  return partialOutputSchema.safeParse(parsePartialJson(jsonPrefix, Allow.OBJ | Allow.ARR)).data?.say ?? [];
}

function convertSentence({ lang, text, translation, board }: OutputSentence): TutorSentence {
  return {
    language: lang,
    fr: sanitizeText(lang === "fr" ? text : translation),
    en: sanitizeText(lang === "fr" ? translation : text),
    board: board && {
      phrase: sanitizeText(board.phrase),
      gloss: sanitizeText(board.gloss),
      note: sanitizeText(board.note ?? "") || null,
    },
  };
}

/** Returns every event that `jsonPrefix` determines. The result for a longer prefix starts with the same events. */
export function parseSentenceEvents(jsonPrefix: string): CallReplyEvent[] {
  const events: CallReplyEvent[] = [];
  for (const [index, partialSentence] of parsePartialSentences(jsonPrefix).entries()) {
    const spokenPart = spokenPartSchema.safeParse(partialSentence).data;
    if (!spokenPart) {
      break;
    }
    events.push({ type: "spoken_text", index, language: spokenPart.lang, text: sanitizeText(spokenPart.text) });

    const sentence = outputSentenceSchema.safeParse(partialSentence).data;
    if (!sentence) {
      break;
    }
    events.push({ type: "sentence", index, sentence: convertSentence(sentence) });
  }
  return events;
}
