import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { IS_REVEAL_PENDING } from "@/app/tutor/reveal-state";
import { cacheAccount } from "@/hooks/account-queries";
import { useServices } from "@/hooks/use-services";
import { useStoredValue } from "@/hooks/use-stored-value";
import { AI_RESPONSE_TIMEOUT_MS, type ApiClient } from "@/lib/api/api-client";
import type { AppServices } from "@/lib/app-services";
import { type Account, accountSchema } from "@/shared/api/account";
import {
  type AnswerRequest,
  type AnswerResponse,
  answerResponseSchema,
  type PartialProfile,
  type QuestionId,
} from "@/shared/api/onboarding";

import { parseLiteralAnswer, parseVerbatimAnswer } from "./answers/local-answers";

type TypedAnswer = { questionId: QuestionId; text: string };
type SpokenAnswer = { questionId: QuestionId; clipUri: string };
export type FreeformAnswer = TypedAnswer | SpokenAnswer;

function postAnswer(api: ApiClient, body: AnswerRequest): Promise<AnswerResponse> {
  return api.requestJson("POST", "/onboarding/answers", answerResponseSchema, {
    body,
    timeoutMs: AI_RESPONSE_TIMEOUT_MS,
  });
}

async function interpretText(api: ApiClient, { questionId, text }: TypedAnswer): Promise<AnswerResponse> {
  try {
    return parseLiteralAnswer(questionId, text) ?? (await postAnswer(api, { questionId, text }));
  } catch (error) {
    const verbatimAnswer = parseVerbatimAnswer(questionId, text);
    if (!verbatimAnswer) {
      throw error;
    }
    return verbatimAnswer;
  }
}

async function interpretClip(
  { api, mediaFiles }: AppServices,
  { questionId, clipUri }: SpokenAnswer,
): Promise<AnswerResponse> {
  try {
    const mediaKey = await api.uploadMedia(await mediaFiles.openFile(clipUri));
    return await postAnswer(api, { questionId, mediaKey });
  } finally {
    mediaFiles.deleteFile(clipUri);
  }
}

export function useInterpretAnswer(): UseMutationResult<AnswerResponse, Error, FreeformAnswer> {
  const services = useServices();
  return useMutation({
    mutationFn: (answer) => ("text" in answer ? interpretText(services.api, answer) : interpretClip(services, answer)),
  });
}

/** On success the account has a tutor, so the root navigator leaves onboarding for the tutor reveal. */
export function useCompleteOnboarding(): UseMutationResult<Account, Error, PartialProfile> {
  const { api, queryClient } = useServices();
  const [, setIsRevealPending] = useStoredValue(IS_REVEAL_PENDING);
  return useMutation({
    mutationFn: async (body) => {
      // This comes first: if the response is lost, the account gains its tutor at the next refetch.
      await setIsRevealPending(true);
      return api.requestJson("POST", "/onboarding", accountSchema, { body });
    },
    onSuccess: (account) => cacheAccount(queryClient, account),
  });
}
