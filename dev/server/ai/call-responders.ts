import type { CallReplyOutput, OutputSentence } from "@/server/call-replies/call-reply";
import type { Hint } from "@/shared/call-protocol";
import { normalizeForSearch } from "@/shared/normalize-text";

import { applyGender } from "./apply-gender";
import { chooseOffScriptReaction, findRuleReaction, isEnglish, isGoodbye } from "./call-reactions";
import type { Reaction, ScriptLine, ScriptStep } from "./call-script";
import { findCommonFix } from "./common-fixes";
import { completeSentence } from "./complete-sentence";
import type { FakeResponders } from "./fake-responder";
import { readTutorRequest, type TutorRequest } from "./read-tutor-request";
import { findScriptPosition, getLearnerText, isTurnKind } from "./script-position";

/** Returns the answered step if the learner said its hint or its scripted line. */
function findFollowedStep(request: TutorRequest): ScriptStep | undefined {
  const { answeredStep } = findScriptPosition(request);
  const learnerText = normalizeForSearch(getLearnerText(request));
  const isScripted = [answeredStep?.hint.fr, answeredStep?.learnerLine].some(
    (line) => line && normalizeForSearch(applyGender(line, request.learnerData.grammaticalGender)) === learnerText,
  );
  return isScripted ? answeredStep : undefined;
}

export function buildScriptHint(request: TutorRequest, step: ScriptStep): Hint {
  return { fr: applyGender(step.hint.fr, request.learnerData.grammaticalGender), en: step.hint.en };
}

function buildCompletion(request: TutorRequest): Hint {
  const { answeredStep, nextStep } = findScriptPosition(request);
  return completeSentence(getLearnerText(request)) ?? buildScriptHint(request, answeredStep ?? nextStep);
}

function chooseReaction(request: TutorRequest): Reaction {
  const { name, lastCall, grammaticalGender } = request.learnerData;
  if (isTurnKind(request, "opening")) {
    return lastCall
      ? { fr: `Bonjour ${name}, te revoilà !`, en: `Hello ${name}, there you are again!` }
      : { fr: `Bonjour ${name}, moi c’est ${request.tutor.name} !`, en: `Hello ${name}, I’m ${request.tutor.name}!` };
  }
  if (isTurnKind(request, "silence")) {
    return { fr: "Prends ton temps.", en: "Take your time." };
  }
  const text = getLearnerText(request);
  return (
    findRuleReaction(text, grammaticalGender) ?? findFollowedStep(request)?.reaction ?? chooseOffScriptReaction(text)
  );
}

/** For an A0 learner: reacts in English, and says what the French that follows means. */
function buildEnglishSentence(reaction: ScriptLine, question: ScriptLine): OutputSentence {
  const meaning = question.en.replace(/[?!]$/, "");
  return {
    lang: "en",
    text: `${reaction.en} Here is “${meaning}” in French.`,
    translation: `${reaction.fr} Voici « ${meaning} » en français.`,
    board: null,
  };
}

function buildFrenchSentence({ fr, en, board }: Reaction): OutputSentence {
  return { lang: "fr", text: fr, translation: en, board: board ?? null };
}

function buildSentences({ learnerData }: TutorRequest, template: Reaction, question: ScriptLine): OutputSentence[] {
  const reaction = { ...template, fr: applyGender(template.fr, learnerData.grammaticalGender) };
  const isExplainedInEnglish = learnerData.level === "A0" && !reaction.board;
  return [
    isExplainedInEnglish ? buildEnglishSentence(reaction, question) : buildFrenchSentence(reaction),
    buildFrenchSentence(question),
  ];
}

/** The fake can translate only the lines of its script. */
function analyzeLearnerLine(request: TutorRequest): CallReplyOutput["learnerLine"] {
  const text = getLearnerText(request);
  if (text === "") {
    return null;
  }
  if (isEnglish(text)) {
    return { language: "en", translation: "", fix: null };
  }
  const fix = findCommonFix(text, request.learnerData.grammaticalGender);
  return {
    language: "fr",
    translation: findFollowedStep(request)?.hint.en ?? "",
    fix: fix ? { said: fix.said, better: fix.better, gloss: fix.gloss } : null,
  };
}

function buildCallReply(request: TutorRequest): CallReplyOutput {
  const learnerLine = analyzeLearnerLine(request);
  if (isTurnKind(request, "unfinished")) {
    const hint = buildCompletion(request);
    const board = { phrase: hint.fr, gloss: hint.en, note: null };
    const help = { fr: `On peut dire : « ${hint.fr} »`, en: `You can say: “${hint.en}”`, board };
    return { say: buildSentences(request, help, { fr: "Tu essaies ?", en: "Will you try?" }), hint, learnerLine };
  }
  const { nextStep } = findScriptPosition(request);
  const say = isGoodbye(getLearnerText(request))
    ? buildSentences(request, { fr: "Beau travail !", en: "Nice work!" }, { fr: "À bientôt !", en: "Talk soon!" })
    : buildSentences(request, chooseReaction(request), nextStep.question);
  return { say, hint: buildScriptHint(request, nextStep), learnerLine };
}

export const callResponders: FakeResponders = {
  call_reply: (request) => buildCallReply(readTutorRequest(request)),
  hint_completion: (request) => buildCompletion(readTutorRequest(request)),
};
