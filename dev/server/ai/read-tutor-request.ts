import type { ChatMessage, ChatRequest } from "@/server/ai/chat-model";
import type { LearnerData, TutorContext } from "@/server/tutor-context/tutor-context";
import { TUTORS } from "@/shared/characters";

export type TutorRequest = TutorContext & { conversation: ChatMessage[]; turnInstructions: string };

/** Recovers the parts of a request that `buildTutorMessages` built. */
export function readTutorRequest({ messages }: Pick<ChatRequest, "messages">): TutorRequest {
  const [instructions, dataMessage, ...conversation] = messages;
  const turnInstructions = conversation.pop()?.text;
  const tutor = Object.values(TUTORS).find(({ name }) => instructions?.text.includes(`Your name is ${name}.`));
  if (!tutor || !dataMessage || !turnInstructions) {
    throw new Error("The request's messages were not built by buildTutorMessages");
  }
  const { learnerData }: { learnerData: LearnerData } = JSON.parse(dataMessage.text);
  return { tutor, learnerData, conversation, turnInstructions };
}
