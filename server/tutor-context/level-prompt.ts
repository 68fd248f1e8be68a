import type { GrammaticalGender, Level, Pace } from "@/shared/learner";
import { LEVEL_RULES } from "@/shared/level-rules";

import type { LearnerData } from "./tutor-context";

type LevelGuidance = { french: string; english: string; questions: string; fixes: string };

const GUIDANCE_BY_LEVEL: Record<Level, LevelGuidance> = {
  A0: {
    french: "set phrases in the present tense, one new phrase at a time, reused often",
    english:
      "the learner has no French yet, so start every turn, the greeting too, with one English sentence of up to 16 words that says what your French will mean or how to answer it, then give the French; use no grammar terms",
    questions: "answerable with oui, non, one word or the phrase that you just gave",
    fixes: "only an error in a phrase that you taught, or one that hides the meaning",
  },
  A1: {
    french: "the most common words, the present tense and the futur proche; no idioms",
    english: "for explanations only",
    questions: "concrete, about the learner's own life; offer a choice of two when they hesitate",
    fixes: "être and avoir, present-tense forms, negation and the gender of common nouns",
  },
  A2: {
    french: "everyday words, the present, the passé composé, the futur proche and simple connectors",
    english: "only when the learner is stuck or asks for it",
    questions: "open but concrete: what, where, when, with whom, why",
    fixes:
      "an error in the present tense first; then auxiliaries and past participles, articles, common prepositions and words borrowed from English",
  },
  B1: {
    french: "natural speech, with the imparfait, the future, the conditional, object pronouns and common idioms",
    english: "only when the learner asks for it",
    questions: "invite a story, a plan, or an opinion with its reason",
    fixes:
      "a basic error (verb form, auxiliary, gender) first; then the choice of tense, pronouns, prepositions after verbs and false friends",
  },
  B2: {
    french: "what you would say to a friend, with the subjunctive, idioms, humor and changes of register",
    english: "only when the learner asks for it",
    questions: "invite an argument, a comparison or a hypothesis; disagree now and then",
    fixes:
      "a basic error (tense, gender, preposition) first; then mood, register and wording copied from English. If a line is correct but plain, give no fix, and offer the idiomatic phrase in your answer",
  },
};

const GUIDANCE_BY_PACE: Record<Pace, string> = {
  slow: "stay on a topic, and reuse a new phrase before you add another",
  normal: "move on once a topic has had three or four turns",
  fast: "move on briskly, and stretch the learner a little",
};

const GUIDANCE_BY_GENDER: Record<GrammaticalGender, string> = {
  feminine: "use feminine forms for the learner (contente, allée)",
  masculine: "use masculine forms for the learner (content, allé)",
  unspecified: "prefer wording that needs no agreement with the learner, and accept either form from them",
};

/** Models drift from a level that is stated once, so this text belongs in the last message of every request. */
export function buildLevelPrompt({ level, pace, grammaticalGender }: LearnerData): string {
  const { maxSentencesPerTurn, maxWordsPerSentence } = LEVEL_RULES[level];
  const guidance = GUIDANCE_BY_LEVEL[level];
  return `# Level ${level}
- Length: at most ${maxSentencesPerTurn} sentences a turn, and at most ${maxWordsPerSentence} words in a French sentence.
- French: ${guidance.french}.
- English: ${guidance.english}.
- Questions: ${guidance.questions}.
- Worth a fix: ${guidance.fixes}.
- Pace: ${GUIDANCE_BY_PACE[pace]}.
- Agreement: ${GUIDANCE_BY_GENDER[grammaticalGender]}.`;
}
