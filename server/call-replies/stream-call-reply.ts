import { AiError } from "@/server/ai/ai-error";
import type { ChatModel, ChatRequest } from "@/server/ai/chat-model";
import { parseOutput } from "@/server/ai/parse-output";
import { isValidFix } from "@/server/french/validate-fix";
import { MAX_TRANSCRIPT_LENGTH } from "@/server/tutor-context/recent-conversation";
import { takeLatestLines } from "@/server/tutor-context/take-latest-lines";
import type { ConversationLine, TutorContext } from "@/server/tutor-context/tutor-context";
import { buildTutorMessages } from "@/server/tutor-context/tutor-prompt";

import { CALL_INSTRUCTIONS, INSTRUCTIONS_BY_TURN_KIND } from "./call-prompt";
import {
  type CallReplyEvent,
  type CallReplyOutput,
  callReplyOutputSchema,
  type CallTurn,
  type LearnerLineAnalysis,
} from "./call-reply";
import { buildHistoryMessages } from "./history-messages";
import { getPlanSubject } from "./plan-step";
import { listSentenceEvents, parseSentenceEvents } from "./sentence-parser";

const MAX_OUTPUT_TOKENS = 1_500;

export type CallReplyRequest = {
  context: TutorContext;
  /** The lines of this call before `turn`, without tutor sentences that were never played. */
  history: ConversationLine[];
  turn: CallTurn;
  signal?: AbortSignal;
};

function buildTurnInstructions({ context, history, turn }: CallReplyRequest): string {
  const instructions = INSTRUCTIONS_BY_TURN_KIND[turn.kind];
  return turn.kind === "spoken" || turn.kind === "typed"
    ? `${instructions}\nThe plan's current subject: ${getPlanSubject(context.learnerData, history)}.`
    : instructions;
}

function buildChatRequest({ context, history, turn, signal }: CallReplyRequest): ChatRequest {
  const conversation = buildHistoryMessages(takeLatestLines(history, MAX_TRANSCRIPT_LENGTH));
  if ("text" in turn) {
    conversation.push({ role: "user", text: turn.text });
  }
  const turnInstructions = buildTurnInstructions({ context, history, turn });
  return {
    outputName: "call_reply",
    outputSchema: callReplyOutputSchema,
    messages: buildTutorMessages(context, { instructions: CALL_INSTRUCTIONS, conversation, turnInstructions }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    signal,
  };
}

function buildAnalysis(turn: CallTurn, learnerLine: CallReplyOutput["learnerLine"]): LearnerLineAnalysis | null {
  if (!learnerLine || !("text" in turn)) {
    return null;
  }
  const { language, translation, fix } = learnerLine;
  if (fix && isValidFix(fix, turn.text, turn.kind !== "typed")) {
    return { language, translation, fix: { said: fix.said, better: fix.better }, fixGloss: fix.gloss };
  }
  return { language, translation, fix: null, fixGloss: null };
}

/** Yields each part of the tutor's reply as soon as the model has written it. Throws `AiError`, also after events. */
export async function* streamCallReply(
  chatModel: ChatModel,
  request: CallReplyRequest,
): AsyncGenerator<CallReplyEvent> {
  let json = "";
  let yieldedEventCount = 0;
  for await (const chunk of chatModel.streamCompletion(buildChatRequest(request))) {
    json += chunk;
    // Only the end of a string or of an object can complete an event.
    if (/["}]/.test(chunk)) {
      const newEvents = parseSentenceEvents(json).slice(yieldedEventCount);
      yieldedEventCount += newEvents.length;
      yield* newEvents;
    }
  }
  const { say, hint, learnerLine } = parseOutput(callReplyOutputSchema, json);
  const events = listSentenceEvents(say);
  if (events.length === 0) {
    throw new AiError("chat", `The output has no speakable text in sentenceCount=${say.length}`, { isRetryable: true });
  }
  yield* events.slice(yieldedEventCount);
  yield { type: "completed", hint, learnerLine: buildAnalysis(request.turn, learnerLine) };
}
