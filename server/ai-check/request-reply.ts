import type { ChatModel } from "@/server/ai/chat-model";
import type { TutorSentence } from "@/server/call-replies/call-reply";
import { streamCallReply } from "@/server/call-replies/stream-call-reply";
import { TUTORS } from "@/shared/characters";

import { CHECK_LEARNER_DATA, PRECEDING_QUESTION, type TeachingCase } from "./teaching-cases";
import type { CheckedReply } from "./teaching-rules";

/** `latencyMs` ends with the first spoken text, which is when a call starts speech synthesis. */
type TimedReply = CheckedReply & { latencyMs: number };

/** Requests the tutor's reply with the prompt and the parser that calls use. */
export async function requestReply(
  chatModel: ChatModel,
  { learnerData, turn }: Pick<TeachingCase, "learnerData" | "turn">,
): Promise<TimedReply> {
  const startedAtMs = performance.now();
  const sentences: TutorSentence[] = [];
  let latencyMs = 0;
  const events = streamCallReply(chatModel, {
    context: { tutor: TUTORS.camille, learnerData: { ...CHECK_LEARNER_DATA, ...learnerData } },
    history: turn.kind === "opening" ? [] : [{ speaker: "tutor", text: PRECEDING_QUESTION }],
    turn,
  });
  for await (const event of events) {
    if (event.type === "completed") {
      return { sentences, hint: event.hint, learnerLine: event.learnerLine, latencyMs };
    }
    if (event.type === "sentence") {
      sentences.push(event.sentence);
    } else if (event.index === 0) {
      latencyMs = Math.round(performance.now() - startedAtMs);
    }
  }
  throw new Error("streamCallReply ended without a completed event");
}
