import { generateOutput } from "@/server/ai/generate-output";
import type { Dependencies } from "@/server/dependencies";
import { getUploadedAudio, transcribeUploadedAudio } from "@/server/media/uploaded-audio";
import { type AnswerRequest, type AnswerResponse, partialProfileSchema } from "@/shared/api/onboarding";

import { buildAnswerRequest } from "./answer-prompt";

export type AnswerDependencies = Dependencies<"db" | "mediaStore" | "rateLimiter" | "transcriber" | "chatModel">;

const SILENCE_REPLY = "I didn’t hear anything. Could you try again?";
const INVALID_VALUE_REPLY = "I didn’t quite get that. Could you put it in a few words?";

async function transcribeAnswer(dependencies: AnswerDependencies, userId: string, mediaKey: string): Promise<string> {
  const file = await getUploadedAudio(dependencies.db, userId, mediaKey);
  return transcribeUploadedAudio(dependencies, file, { purpose: "conversation" });
}

/** Maps a typed or spoken answer to a profile field. It stores nothing. */
export async function interpretAnswer(
  dependencies: AnswerDependencies,
  userId: string,
  request: AnswerRequest,
): Promise<AnswerResponse> {
  const { rateLimiter, chatModel } = dependencies;
  await rateLimiter.consumeQuota("aiRequestsPerDay", userId);

  const isSpoken = "mediaKey" in request;
  const text = isSpoken ? await transcribeAnswer(dependencies, userId, request.mediaKey) : request.text;
  if (text === "") {
    return { text, value: null, reply: SILENCE_REPLY };
  }

  const { questionId } = request;
  const { value, reply } = await generateOutput(chatModel, buildAnswerRequest({ questionId, text, isSpoken }));
  if (value === null) {
    return { text, value, reply };
  }
  // The output schema has no length limits, so the model can exceed those of the profile.
  const field = partialProfileSchema.safeParse({ [questionId]: value });
  return field.success ? { text, value: field.data, reply } : { text, value: null, reply: INVALID_VALUE_REPLY };
}
