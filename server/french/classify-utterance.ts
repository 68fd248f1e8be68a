import { normalizeCharacters } from "@/shared/normalize-text";

import {
  AMBIGUOUS_ENGLISH_PRONOUNS,
  AMBIGUOUS_FRENCH_PRONOUNS,
  AUXILIARIES,
  CONJUNCTIONS,
  CONNECTIVES,
  DETERMINERS,
  isFiller,
  PREPOSITIONS,
  REFLEXIVE_PRONOUNS,
  SUBJECT_PRONOUNS,
  WORDS_NEEDING_COMPLEMENT,
} from "./function-words";

type UtteranceKind = "question" | "complete" | "incomplete";

const OPEN_WORD_CLASSES = [
  DETERMINERS,
  PREPOSITIONS,
  CONJUNCTIONS,
  SUBJECT_PRONOUNS,
  AUXILIARIES,
  WORDS_NEEDING_COMPLEMENT,
];

// The patterns below match words joined by spaces, in which an elided word is separate: "j' en ai un".

const QUESTION_OPENING_PATTERN =
  /^(est-ce qu|qu' est-ce qu|comment (dit-on|on dit|dire)|how (do|would|can) (i|you) say|what does)/;

const INCOMPLETE_ENDING_PATTERN =
  /(^| )(how (do|would|can) (i|you) say|how to say|comment (dit[- ]on|on dit|dire)|est-ce|[mts]' appelles?|y (a|avait))$/;

/** Endings in which a word that usually needs a continuation finishes the sentence. */
const COMPLETE_ENDING_PATTERNS = [
  // A quantity after the pronoun "en": "j'en ai acheté une".
  /(^| )(j'|n'|tu|ils?|elles?|on|nous|vous|y) en( \S+){1,3} (une?|plusieurs)$/,
  /(^| )(quelqu'|numéro|(vingt|\S+nte) et) une?$/,
  // A verb whose complement precedes it: "j'y vais", "ça y est", "je l'ai".
  /(^| )(y|en|l'|le) (ai|as|a|avons|avez|ont|suis|est|sommes|vais|vas|va|allons|vont)$/,
  /(^| )(ça( me| te| vous)? va|comment (tu vas|vous allez))$/,
  // A noun that is spelled like a function word: "un an", "my son".
  /(^| )(un|le|du|en|par|nouvel|les|des|a|the|my|your|his|her|our|by|new) (an|son|ton|car|avions)$/,
  /(^| )(le|la|les) leurs?$/,
  /^(mais )?si$/,
  /(^| )(sais pas (où|quand|qui)|suis (pour|contre)|(jour|semaine|année) d' (avant|après))$/,
  // An English short answer: "yes, I am".
  /^(yes|yeah|no) \S+ (am|is|are|was|were|have|has|will|would|can)$/,
  // A stressed pronoun that is not after a preposition: "c'est elle", "plus grand que vous", "bien, et vous".
  /(^| )(c' est|c' était|(plus|moins|aussi|mieux)( \S+)? qu[e']) (elles?|nous|vous)$/,
  /(^|(bien|merci|va) )et vous$/,
];

/** A hyphenated form such as "fais-le" stays one word, so its pronoun is never taken for a determiner. */
function splitWords(text: string): string[] {
  return text.match(/(?:[cdjlmnst]|\p{L}*qu)'|[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+)*/gu) ?? [];
}

function needsContinuation(lastWord: string, previousWord: string): boolean {
  const startsClause = previousWord === "" || CONJUNCTIONS.has(previousWord) || CONNECTIVES.has(previousWord);
  if (AMBIGUOUS_FRENCH_PRONOUNS.has(lastWord)) {
    return !PREPOSITIONS.has(previousWord);
  }
  if (AMBIGUOUS_ENGLISH_PRONOUNS.has(lastWord) || CONNECTIVES.has(lastWord)) {
    return startsClause;
  }
  if (REFLEXIVE_PRONOUNS.has(lastWord)) {
    // Without a French subject, "me" is the English object pronoun.
    return lastWord !== "me" || /^(je|tu|ils?|elles?|on|vous|ça|ne)$/.test(previousWord);
  }
  return lastWord.endsWith("'") || isFiller(lastWord) || OPEN_WORD_CLASSES.some((wordClass) => wordClass.has(lastWord));
}

function isIncomplete(text: string): boolean {
  const phrase = splitWords(text).join(" ");
  if (INCOMPLETE_ENDING_PATTERN.test(phrase)) {
    return true;
  }
  if (COMPLETE_ENDING_PATTERNS.some((pattern) => pattern.test(phrase))) {
    return false;
  }
  const lastClause =
    text
      .split(/[,.;:!?]/)
      .map(splitWords)
      .findLast((words) => words.length > 0) ?? [];
  return needsContinuation(lastClause.at(-1) ?? "", lastClause.at(-2) ?? "");
}

/** Decides from its last words whether the learner has finished a French or English utterance. */
export function classifyUtterance(transcript: string): UtteranceKind {
  const text = normalizeCharacters(transcript);
  if (/\?[\s!.…"»”]*$/.test(text)) {
    return "question";
  }
  if (isIncomplete(text)) {
    return "incomplete";
  }
  return QUESTION_OPENING_PATTERN.test(splitWords(text).join(" ")) ? "question" : "complete";
}
