import type { AnswerOutput, FreeTextAnswer } from "@/server/onboarding/answer-prompt";
import type { QuestionId } from "@/shared/api/onboarding";
import { capitalizeText, normalizeForSearch } from "@/shared/normalize-text";
import { extractInterests, extractName } from "@/shared/onboarding-questions";

import { applyGender } from "./apply-gender";
import { CALL_SCRIPT } from "./call-script";
import { type FakeResponders, parseRequestInput } from "./fake-responder";

/** `pattern` is tested against lowercase text without accents. The first matching rule wins. */
type AnswerRule = AnswerOutput & { pattern: RegExp };

/** The fake transcriber cannot hear, so a spoken answer is taken to be one of these. */
const SAMPLE_ANSWERS: Record<QuestionId, string> = {
  displayName: "My name is Maya",
  reason: "I want to talk with my partner’s friends in Paris",
  level: "I can have a simple conversation",
  interests: "I love films and food",
  pace: "Slowly, please",
  grammaticalGender: "Feminine",
};

const REPEATED_QUESTIONS: Record<QuestionId, string> = {
  displayName: "Sorry, I missed your name. What should we call you?",
  reason: "Let me ask another way: what would you love to do in French?",
  level: "Let me ask another way: could you order a coffee in French, or even tell a story?",
  interests: "Let me ask another way: what do you do for fun?",
  pace: "Let me ask another way: slow, steady or fast?",
  grammaticalGender: "French has two forms. Feminine, masculine or no preference?",
};

const NON_ANSWER_PATTERN =
  /^(|(i )?(don't|do not) know|idk|dunno|no idea|not sure|what|why|hm+|um+|euh|asdf\w*|[^aeiouy]{4,})$/;

const LEVEL_ANSWER_RULES: AnswerRule[] = [
  {
    pattern:
      /\b(a0|zero|none|nothing|no french|never|brand new|scratch|not at all|(total|complete|absolute) beginner)\b/,
    value: "A0",
    reply: "A fresh start, then!",
  },
  {
    pattern: /\b(a2|simple|basic conversations?|elementary|rusty|not fluent|(two|three|few) years)\b/,
    value: "A2",
    reply: "That’s a solid base.",
  },
  {
    pattern: /\b(b2|c1|c2|fluent|fluently|advanced|upper intermediate|lived in|a lot)\b/,
    value: "B2",
    reply: "Impressive!",
  },
  {
    pattern: /\b(b1|intermediate|get by|conversational|decent|pretty good|quite a bit|story)\b/,
    value: "B1",
    reply: "So you can hold your own.",
  },
  {
    pattern: /\b(a1|little|bit|some|few|not much|beginner|basics?|school|forgot|forgotten|coffee|peu)\b/,
    value: "A1",
    reply: "It will come faster than you think.",
  },
];

const PACE_ANSWER_RULES: AnswerRule[] = [
  {
    pattern: /\b(normal|steady|natural|medium|average|between|either|any|don't mind|not too slow)\b/,
    value: "normal",
    reply: "Steady it is.",
  },
  {
    pattern: /\b(slow\w*|relaxed|gentle|easy|time|lent\w*|doucement|rush|not (too )?(fast|quick))\b/,
    value: "slow",
    reply: "We’ll take it gently.",
  },
  { pattern: /\b(fast\w*|quick\w*|lively|challenge|push|vite|rapide)\b/, value: "fast", reply: "Hold on tight, then!" },
];

const GENDER_ANSWER_RULES: AnswerRule[] = [
  {
    pattern: /\b(no preference|n?either|both|any|they|non ?binary|neutral|don't (mind|care)|rather not)\b/,
    value: "unspecified",
    reply: "No preference, noted.",
  },
  { pattern: /\b(feminine?|female|woman|girl|she|her|femme|elle)\b/, value: "feminine", reply: "Feminine, noted." },
  { pattern: /\b(masculine?|male|man|guy|boy|he|him|homme|il)\b/, value: "masculine", reply: "Masculine, noted." },
];

function applyRules(rules: AnswerRule[], text: string): AnswerOutput | undefined {
  const rule = rules.find(({ pattern }) => pattern.test(normalizeForSearch(text)));
  return rule && { value: rule.value, reply: rule.reply };
}

function extractGoal(text: string): string {
  const goal = text.replace(
    /^(because )?(i (want|need|hope|would like|would love) to|i['’]d (like|love) to|so i can|to) /i,
    "",
  );
  return capitalizeText(goal).replace(/[.!]+$/, "");
}

const PARSERS: Record<QuestionId, (text: string) => AnswerOutput | undefined> = {
  displayName: (text) => ({ value: extractName(text), reply: `Lovely to meet you, ${extractName(text)}!` }),
  reason: (text) => ({ value: extractGoal(text), reply: "That’s a goal worth speaking up for." }),
  level: (text) => applyRules(LEVEL_ANSWER_RULES, text),
  interests: (text) => ({ value: extractInterests(text), reply: "That will make for good conversations." }),
  pace: (text) => applyRules(PACE_ANSWER_RULES, text),
  grammaticalGender: (text) => applyRules(GENDER_ANSWER_RULES, text),
};

/** Whether the fake transcriber returned a line of the call script, as it does when no transcript is queued. */
function isScriptLine(transcript: string): boolean {
  const lines = CALL_SCRIPT.map(({ learnerLine, hint }) => learnerLine ?? hint.fr);
  return lines.some((line) => [applyGender(line, "feminine"), applyGender(line, "masculine")].includes(transcript));
}

function computeAnswerOutput({ questionId, text, isSpoken }: FreeTextAnswer): AnswerOutput {
  const answerText = isSpoken && isScriptLine(text) ? SAMPLE_ANSWERS[questionId] : text;
  const output = NON_ANSWER_PATTERN.test(normalizeForSearch(answerText)) ? undefined : PARSERS[questionId](answerText);
  return output ?? { value: null, reply: REPEATED_QUESTIONS[questionId] };
}

export const onboardingResponders: FakeResponders = {
  onboarding_answer: (request) => computeAnswerOutput(parseRequestInput(request)),
};
