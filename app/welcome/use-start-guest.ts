import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { getDeviceTimezone } from "@/lib/format";
import { CONSENT_VERSION, type GuestRequest, sessionResponseSchema } from "@/shared/api/auth";

/** Records the consent and starts a guest's session. */
export function useStartGuest(): UseMutationResult<void, Error, void> {
  const { api, session } = useServices();
  return useMutation({
    // Mutations of one scope run in sequence, so the second tap of a double tap finds the session started.
    scope: { id: "start-guest" },
    mutationFn: async () => {
      if (session.store.getState().status === "signed_in") {
        return;
      }
      const body: GuestRequest = { timezone: getDeviceTimezone(), consentVersion: CONSENT_VERSION };
      await session.startSession(() => api.requestJson("POST", "/users/guest", sessionResponseSchema, { body }));
    },
  });
}
