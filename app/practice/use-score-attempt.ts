import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { AI_RESPONSE_TIMEOUT_MS } from "@/lib/api/api-client";
import { playHaptic } from "@/lib/haptics";
import type { WavBytes } from "@/lib/services/call-audio";
import { type PracticeRequest, type PracticeResult, practiceResultSchema } from "@/shared/api/practice";

import { isGoodScore } from "./practice-feedback";

/** Uploads a recording and scores it against `targetPhrase`. */
export function useScoreAttempt(
  attempt: Omit<PracticeRequest, "audioKey">,
): UseMutationResult<PracticeResult, Error, WavBytes> {
  const { api, mediaFiles } = useServices();
  return useMutation({
    mutationFn: async (wav) => {
      const uri = mediaFiles.writeTemporaryFile(wav, "wav");
      try {
        const body: PracticeRequest = { ...attempt, audioKey: await api.uploadMedia(await mediaFiles.openFile(uri)) };
        return await api.requestJson("POST", "/practice-attempts", practiceResultSchema, {
          body,
          timeoutMs: AI_RESPONSE_TIMEOUT_MS,
        });
      } finally {
        mediaFiles.deleteFile(uri);
      }
    },
    onSuccess: ({ score }) => playHaptic(isGoodScore(score) ? "success" : "error"),
  });
}
