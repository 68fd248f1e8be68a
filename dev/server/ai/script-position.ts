import { INSTRUCTIONS_BY_TURN_KIND } from "@/server/call-replies/call-prompt";
import type { CallTurn } from "@/server/call-replies/call-reply";

import { isGoodbye, isRepeatRequest } from "./call-reactions";
import { CALL_SCRIPT, GREETING_STEP, type ScriptStep } from "./call-script";
import { buildMemorySteps, buildReviewSteps } from "./personal-steps";
import type { TutorRequest } from "./read-tutor-request";

type ScriptPosition = { answeredStep: ScriptStep | undefined; nextStep: ScriptStep };

export function isTurnKind({ turnInstructions }: TutorRequest, kind: CallTurn["kind"]): boolean {
  return turnInstructions.includes(INSTRUCTIONS_BY_TURN_KIND[kind]);
}

/** Returns "" for a turn in which the learner said nothing. */
export function getLearnerText(request: TutorRequest): string {
  const hasText = !isTurnKind(request, "opening") && !isTurnKind(request, "silence");
  return hasText ? (request.conversation.at(-1)?.text ?? "") : "";
}

/** Finds the position from the last question in the request's history, so the fake keeps no state for a call. */
export function findScriptPosition(request: TutorRequest): ScriptPosition {
  const { learnerData, conversation } = request;
  const steps = [...buildMemorySteps(learnerData), ...buildReviewSteps(learnerData), ...CALL_SCRIPT];
  const askedIndexes = conversation
    .filter(({ role }) => role === "assistant")
    .map(({ text }) => steps.findLastIndex(({ question }) => text.includes(question.fr)));
  const answeredIndex = askedIndexes.findLast((index) => index >= 0) ?? -1;
  const answeredStep = steps[answeredIndex];

  const learnerText = getLearnerText(request);
  // "Je ne comprends pas" is the expected answer when that phrase is due for review.
  const needsRepeat = isRepeatRequest(learnerText) && !isRepeatRequest(answeredStep?.hint.fr ?? "");
  const isAnswered =
    learnerText !== "" && !isTurnKind(request, "unfinished") && !isGoodbye(learnerText) && !needsRepeat;
  const nextIndex = isAnswered ? answeredIndex + 1 : Math.max(0, answeredIndex);
  return { answeredStep, nextStep: steps[nextIndex] ?? GREETING_STEP };
}
