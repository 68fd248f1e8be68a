import { z } from "zod";

import { AiError } from "@/server/ai/ai-error";
import type { Transcriber, TranscriptionRequest } from "@/server/ai/transcriber";
import { TRANSCRIPTION_PROMPTS } from "@/server/ai/transcription-prompts";
import type { Logger } from "@/server/logger";

import type { TranscriptionConfig } from "./ai-config";
import { postRequest } from "./post-request";
import { startRequestDeadline } from "./request-deadline";
import { retryRequest } from "./retry-request";
import { parseServiceJson } from "./service-error";

/** Services choose the decoder by the file name. Any other content type is an AAC voice note. */
const EXTENSION_BY_CONTENT_TYPE: Record<string, string> = {
  "audio/wav": "wav",
  "audio/mpeg": "mp3",
  "audio/webm": "webm",
  "audio/ogg": "ogg",
};

function buildForm(config: TranscriptionConfig, { audio, contentType, purpose }: TranscriptionRequest): FormData {
  const fileName = `speech.${EXTENSION_BY_CONTENT_TYPE[contentType] ?? "m4a"}`;
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(audio)], { type: contentType }), fileName);
  form.append("model", config.model);
  form.append("response_format", "json");
  form.append("prompt", TRANSCRIPTION_PROMPTS[purpose]);
  // In conversation, forcing French would make the service translate or drop English.
  if (purpose === "conversation") {
    config.languages.forEach((language) => form.append("languages[]", language));
  } else {
    form.append(config.languages.length > 0 ? "languages[]" : "language", "fr");
  }
  return form;
}

async function readTranscript(response: Response): Promise<string> {
  const body = parseServiceJson(z.object({ text: z.string() }), await response.text());
  if (!body) {
    throw new AiError("transcription", "The response is not JSON with a text field", { isRetryable: true });
  }
  return body.text;
}

export function createHttpTranscriber(config: TranscriptionConfig, logger: Logger): Transcriber {
  return {
    async transcribeAudio(request) {
      const post = { path: "/audio/transcriptions", body: buildForm(config, request) };
      const scope = { stage: config.stage, deadline: startRequestDeadline(config, request.signal), logger };
      try {
        return await retryRequest(scope, () => postRequest(config, scope, post).then(readTranscript));
      } catch (error) {
        if (error instanceof AiError && error.serviceCode === "audio_too_short") {
          return "";
        }
        throw error;
      } finally {
        scope.deadline.release();
      }
    },
  };
}
