import type { Environment } from "@/server/config/parse-environment";
import type { Logger } from "@/server/logger";

import { loadAiConfig } from "./adapters/ai-config";
import { createHttpChatModel } from "./adapters/http-chat-model";
import { createHttpSpeechSynthesizer } from "./adapters/http-speech-synthesizer";
import { createHttpTranscriber } from "./adapters/http-transcriber";
import { createRealtimeSpeechSynthesizer } from "./adapters/realtime-speech-synthesizer";
import type { ChatModel } from "./chat-model";
import type { SpeechSynthesizer } from "./speech-synthesizer";
import type { Transcriber } from "./transcriber";

export type AiServices = { transcriber: Transcriber; chatModel: ChatModel; speechSynthesizer: SpeechSynthesizer };

/** Creates the adapters that the `AI_` variables configure. Throws `ConfigurationError` for a missing or bad one. */
export function createAiServices(environment: Environment, logger: Logger): AiServices {
  const { transcription, chat, speech } = loadAiConfig(environment);
  return {
    transcriber: createHttpTranscriber(transcription, logger),
    chatModel: createHttpChatModel(chat, logger),
    speechSynthesizer:
      speech.protocol === "realtime"
        ? createRealtimeSpeechSynthesizer(speech, logger)
        : createHttpSpeechSynthesizer(speech, logger),
  };
}
