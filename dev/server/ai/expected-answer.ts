import { buildScriptHint } from "./call-responders";
import { GREETING_STEP } from "./call-script";
import type { FakeChatModel } from "./fake-chat-model";
import { readTutorRequest } from "./read-tutor-request";
import { findScriptPosition } from "./script-position";

/** What the script expects from the learner after the tutor's latest reply. */
export type ExpectedAnswer = { learnerLine: string; tip: string };

/** A speculative reply is aborted when the learner speaks on, so it does not advance the script. */
export function getExpectedAnswer(chatModel: FakeChatModel): ExpectedAnswer {
  const latestRequest = chatModel.getRequests("call_reply").findLast(({ signal }) => !signal?.aborted);
  if (!latestRequest) {
    return { learnerLine: GREETING_STEP.hint.fr, tip: GREETING_STEP.tip };
  }
  const request = readTutorRequest(latestRequest);
  const { nextStep } = findScriptPosition(request);
  return { learnerLine: nextStep.learnerLine ?? buildScriptHint(request, nextStep).fr, tip: nextStep.tip };
}
