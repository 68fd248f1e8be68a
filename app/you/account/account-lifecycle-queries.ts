import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { readBody } from "@/lib/api/read-body";
import { hasErrorCode, NetworkError } from "@/lib/api/request-errors";
import type { AppServices } from "@/lib/app-services";

const EXPORT_FILE_NAME = "ouiallo-data.json";
const EXPORT_TIMEOUT_MS = 60_000;

export function useExportData(): UseMutationResult<void, Error, void> {
  const { api, mediaFiles } = useServices();
  return useMutation({
    mutationFn: async () => {
      const response = await api.sendRequest("GET", "/me/export", { timeoutMs: EXPORT_TIMEOUT_MS });
      await mediaFiles.shareJsonFile(EXPORT_FILE_NAME, await readBody(response.text(), EXPORT_TIMEOUT_MS));
    },
  });
}

async function signOutLocally({ session, pushNotifications }: AppServices): Promise<void> {
  await Promise.all([session.endSession(), pushNotifications.unregisterDevice()]);
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await services.api.sendRequest("POST", "/auth/sign-out").catch((error: unknown) => {
        // Offline, the phone still deletes its token, which then expires unused on the server.
        if (!(error instanceof NetworkError) && !hasErrorCode(error, "unauthorized")) {
          throw error;
        }
      });
      await signOutLocally(services);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await services.api.sendRequest("DELETE", "/me");
      await signOutLocally(services);
    },
  });
}
