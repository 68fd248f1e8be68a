import type { QueryClient } from "@tanstack/react-query";

import type { SpeechRequest } from "@/shared/api/speech";
import { MINUTE_MS } from "@/shared/durations";

import { AI_RESPONSE_TIMEOUT_MS, type ApiClient } from "./api-client";
import { readBody } from "./read-body";

const SPEECH_CACHE_MS = 5 * MINUTE_MS;

/** Resolves with the WAV for `request`. A repeated request is answered from memory. */
export function fetchSpeech(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  request: SpeechRequest,
): Promise<Uint8Array<ArrayBuffer>> {
  return queryClient.fetchQuery({
    queryKey: ["speech", request],
    queryFn: async () => {
      const response = await api.sendRequest("POST", "/speech", { body: request, timeoutMs: AI_RESPONSE_TIMEOUT_MS });
      return new Uint8Array(await readBody(response.arrayBuffer()));
    },
    networkMode: "always",
    retry: false,
    staleTime: SPEECH_CACHE_MS,
    gcTime: SPEECH_CACHE_MS,
  });
}
