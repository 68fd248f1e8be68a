import type { GrammaticalGender } from "@/shared/learner";

import type { Reaction } from "./call-script";
import { findCommonFix } from "./common-fixes";
import { findKnownPhrase } from "./known-phrases";

const ENGLISH_PATTERN =
  /(^|\s)(i|you|the|is|are|was|my|it|how|what|yes|hello|hi|thanks|sorry|and|to|no|not|good|fine|please)(?=$|[\s'’.,?!])/i;
const HUMAN_QUESTION_PATTERN =
  /(are you|tu es|es-tu|êtes-vous|vous êtes) .*\b(human|real|robot|ai|humaine?|vraie personne|ia)\b/i;
const INTRODUCTION_PATTERN = /(?<!comment .*)[ms]['’]appelle (\p{L})([\p{L}-]*)/iu;
const GOODBYE_PATTERN = /au revoir|à bientôt|à demain|\b(good)?bye\b/i;
const REPEAT_REQUEST_PATTERN = /comprends pas|pas compris|r[ée]p[èée]te[rz]?\b|^(pardon|quoi|comment)\s*\?$/i;

/** The first entry whose `pattern` matches is used. */
const OFF_SCRIPT_REACTIONS = [
  { pattern: REPEAT_REQUEST_PATTERN, fr: "Pas de souci, je répète.", en: "No problem, I’ll say it again." },
  {
    pattern: /\b(triste|malade|morte?|va mal|vais mal|va pas)\b/i,
    fr: "Oh, ce n’est pas facile.",
    en: "Oh, that’s not easy.",
  },
  { pattern: /(va|vais|bien)\b.*\bet (toi|vous)\W*$/i, fr: "Très bien, merci !", en: "Very well, thanks!" },
  { pattern: /^(bonjour|bonsoir|salut|coucou)\b/i, fr: "Quel plaisir de te parler !", en: "How nice to talk to you!" },
  { pattern: /\?$/, fr: "Bonne question, mais parlons de toi !", en: "Good question, but let’s talk about you!" },
  { pattern: /j['’](aime|adore) (?!pas\b)/i, fr: "Tu as bon goût !", en: "You have good taste!" },
];
const DEFAULT_REACTION = { fr: "D’accord, je vois.", en: "All right, I see." };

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

export function isRepeatRequest(text: string): boolean {
  return REPEAT_REQUEST_PATTERN.test(text);
}

export function chooseOffScriptReaction(text: string): Reaction {
  return OFF_SCRIPT_REACTIONS.find(({ pattern }) => pattern.test(text)) ?? DEFAULT_REACTION;
}

function isPhraseRequest(text: string): boolean {
  return /how (do|would|can) (i|you) say|comment (dit-on|on dit)/i.test(text);
}

function reactToEnglish(text: string, gender: GrammaticalGender): Reaction {
  const board = findKnownPhrase(text, gender);
  if (board) {
    return { fr: `On dit : « ${board.phrase} »`, en: `You say: “${board.gloss}”`, board };
  }
  return isPhraseRequest(text)
    ? UNKNOWN_PHRASE_REACTION
    : { fr: "D’accord, essayons en français !", en: "All right, let’s try in French!" };
}

/** Returns the reaction to `text` that applies at any step of the script, if there is one. */
export function findRuleReaction(text: string, gender: GrammaticalGender): Reaction | undefined {
  if (HUMAN_QUESTION_PATTERN.test(text)) {
    return { fr: "Je suis une IA, pas une vraie personne.", en: "I’m an AI, not a real person." };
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
