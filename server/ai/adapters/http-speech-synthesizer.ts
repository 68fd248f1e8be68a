import type { SpeechSynthesizer } from "@/server/ai/speech-synthesizer";
import type { Logger } from "@/server/logger";

import type { SpeechConfig } from "./ai-config";
import { parseWav } from "./parse-wav";
import { postRequest } from "./post-request";
import { startRequestDeadline } from "./request-deadline";
import { retryRequest } from "./retry-request";

export function createHttpSpeechSynthesizer(config: SpeechConfig, logger: Logger): SpeechSynthesizer {
  return {
    openSession: (voiceId) => ({
      async synthesizeSpeech({ text, speed, signal }) {
        const body = { model: config.model, input: text, voice: config.voices[voiceId], speed, response_format: "wav" };
        const scope = { stage: config.stage, deadline: startRequestDeadline(config, signal), logger };
        try {
          return await retryRequest(scope, async () => {
            const response = await postRequest(config, scope, { path: "/audio/speech", body });
            return parseWav(Buffer.from(await response.arrayBuffer()));
          });
        } finally {
          scope.deadline.release();
        }
      },
      close() {},
    }),
  };
}
