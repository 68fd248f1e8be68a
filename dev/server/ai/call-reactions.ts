import type { GrammaticalGender } from "@/shared/learner";

import type { Reaction } from "./call-script";
import { findCommonFix } from "./common-fixes";
import { findKnownPhrase } from "./known-phrases";

const ENGLISH_PATTERN = /(^|\s)(i|you|the|is|are|was|my|it|how|what|yes|hello|hi|thanks|sorry|and|to)(?=$|[\s'’.,?!])/i;
const HUMAN_QUESTION_PATTERN =
  /(are you|tu es|es-tu|êtes-vous|vous êtes) .*\b(human|real|robot|ai|humaine?|vraie personne|ia)\b/i;
const INTRODUCTION_PATTERN = /s['’]appelle (\p{L})([\p{L}-]*)/iu;
const GOODBYE_PATTERN = /au revoir|à bientôt|à demain|\b(good)?bye\b/i;

const UNKNOWN_PHRASE_REACTION: Reaction = {
  fr: "Bonne question !",
  en: "Good question!",
  board: {
    phrase: "Comment dit-on ça en français ?",
    gloss: "How do you say that in French?",
    note: "This scripted tutor knows only a few phrases. Try “I’m tired”.",
  },
};

export function isEnglish(text: string): boolean {
  return ENGLISH_PATTERN.test(text);
}

export function isGoodbye(text: string): boolean {
  return GOODBYE_PATTERN.test(text) && !isPhraseRequest(text);
}

function isPhraseRequest(text: string): boolean {
  return /how (do|would|can) (i|you) say|comment (dit-on|on dit)/i.test(text);
}

function reactToEnglish(text: string, gender: GrammaticalGender): Reaction {
  const board = findKnownPhrase(text, gender);
  if (board) {
    return { fr: `On dit : ${board.phrase}`, en: `You say: ${board.gloss}`, board };
  }
  return isPhraseRequest(text)
    ? UNKNOWN_PHRASE_REACTION
    : { fr: "D’accord, essayons en français !", en: "All right, let’s try in French!" };
}

/** Returns the reaction to `text` that applies at any step of the script, if there is one. */
export function findRuleReaction(text: string, gender: GrammaticalGender): Reaction | undefined {
  if (HUMAN_QUESTION_PATTERN.test(text)) {
    return { fr: "Moi, je suis une IA.", en: "Me, I’m an AI." };
  }
  if (isEnglish(text) || isPhraseRequest(text)) {
    return reactToEnglish(text, gender);
  }
  const [, initial, remainder] = INTRODUCTION_PATTERN.exec(text) ?? [];
  if (initial) {
    const name = `${initial.toUpperCase()}${remainder}`;
    return { fr: `${name}, quel joli prénom !`, en: `${name}, what a lovely name!` };
  }
  return findCommonFix(text, gender)?.recast;
}
