import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { ServerError } from "@/lib/api/request-errors";
import { getDeviceTimezone } from "@/lib/format";
import { playHaptic } from "@/lib/haptics";
import { CODE_RESEND_DELAY_MS, sessionResponseSchema, type VerifyRequest } from "@/shared/api/auth";
import { SECOND_MS } from "@/shared/durations";

export type SentCode = { email: string; resendAtMs: number };

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (email) => {
      try {
        await api.sendRequest("POST", "/auth/code", { body: { email } });
        return { email, resendAtMs: Date.now() + CODE_RESEND_DELAY_MS };
      } catch (error) {
        if (error instanceof ServerError && error.limit?.name === "codeResend") {
          // The code that was sent less than a minute ago is still valid.
          return { email, resendAtMs: Date.now() + error.limit.retryAfterSec * SECOND_MS };
        }
        throw error;
      }
    },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (code) => {
      const body: VerifyRequest = { email, code, timezone: getDeviceTimezone() };
      return session.startSession(() => api.requestJson("POST", "/auth/verify", sessionResponseSchema, { body }));
    },
    onSuccess: () => playHaptic("success"),
    onError: () => playHaptic("error"),
  });
}
