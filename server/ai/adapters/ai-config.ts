import { z } from "zod";

import type { AiStage } from "@/server/ai/ai-error";
import { ConfigurationError, type Environment, parseEnvironment } from "@/server/config/parse-environment";
import { type CharacterId, characterIdSchema } from "@/shared/characters";

export type StageConfig = {
  stage: AiStage;
  baseUrl: string;
  /** Undefined for a self-hosted service that needs no key. */
  apiKey: string | undefined;
  model: string;
  /** The longest wait for a response, retries included, and then for each further part of a streamed one. */
  timeoutMs: number;
};
export type TranscriptionConfig = StageConfig & { languages: string[] };
export type ChatConfig = StageConfig & {
  jsonMode: "json_schema" | "json_object";
  reasoningEffort: string | undefined;
  hasCacheBreakpoints: boolean;
};
export type SpeechConfig = StageConfig & { protocol: "realtime" | "http"; voices: Record<CharacterId, string> };
type AiConfig = { transcription: TranscriptionConfig; chat: ChatConfig; speech: SpeechConfig };

/** Voices of the Realtime protocol. */
const DEFAULT_VOICES: Record<CharacterId, string> = {
  camille: "marin",
  bernard: "cedar",
  karim: "verse",
  maude: "coral",
  awa: "sage",
  thomas: "ash",
  ines: "shimmer",
};

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: "Expected an http or https URL" })
  .transform((url) => url.replace(/\/+$/, ""))
  .optional();
const apiKeySchema = z
  .string()
  .trim()
  .regex(/^[!-~]+$/, "Expected printable ASCII without spaces")
  .optional();
const modelSchema = z.string().trim().min(1);
const timeoutSchema = z.coerce.number().int().positive().max(600_000);
const listSchema = z.string().transform((list) => list.split(",").map((item) => item.trim()));

const voicesSchema = listSchema
  .transform((pairs) => Object.fromEntries(pairs.map((pair) => pair.split(/\s*=\s*/))))
  .pipe(z.partialRecord(characterIdSchema, z.string("Expected character=voice").min(1)));

const aiEnvironmentSchema = z.object({
  AI_BASE_URL: baseUrlSchema,
  AI_API_KEY: apiKeySchema,

  AI_TRANSCRIPTION_BASE_URL: baseUrlSchema,
  AI_TRANSCRIPTION_API_KEY: apiKeySchema,
  AI_TRANSCRIPTION_MODEL: modelSchema,
  AI_TRANSCRIPTION_TIMEOUT_MS: timeoutSchema.default(8_000),
  AI_TRANSCRIPTION_LANGUAGES: listSchema
    .refine((codes) => codes.every((code) => /^[a-z]{2}$/.test(code)), "Expected language codes, such as fr,en")
    .default([]),

  AI_CHAT_BASE_URL: baseUrlSchema,
  AI_CHAT_API_KEY: apiKeySchema,
  AI_CHAT_MODEL: modelSchema,
  AI_CHAT_TIMEOUT_MS: timeoutSchema.default(8_000),
  AI_CHAT_JSON_MODE: z.enum(["json_schema", "json_object"]).default("json_schema"),
  AI_CHAT_REASONING_EFFORT: z.enum(["none", "minimal", "low", "medium", "high", "xhigh", "max"]).optional(),
  AI_CHAT_CACHE_BREAKPOINTS: z.stringbool().default(false),

  AI_SPEECH_BASE_URL: baseUrlSchema,
  AI_SPEECH_API_KEY: apiKeySchema,
  AI_SPEECH_MODEL: modelSchema,
  AI_SPEECH_TIMEOUT_MS: timeoutSchema.default(8_000),
  AI_SPEECH_PROTOCOL: z.enum(["realtime", "http"]),
  AI_SPEECH_VOICES: voicesSchema.default({}),
});

const PREFIX_BY_STAGE = { transcription: "AI_TRANSCRIPTION", chat: "AI_CHAT", speech: "AI_SPEECH" } as const;

function buildStageConfig(variables: z.output<typeof aiEnvironmentSchema>, stage: AiStage): StageConfig {
  const prefix = PREFIX_BY_STAGE[stage];
  const baseUrl = variables[`${prefix}_BASE_URL`] ?? variables.AI_BASE_URL;
  if (baseUrl === undefined) {
    throw new ConfigurationError(`AI_BASE_URL: Required unless ${prefix}_BASE_URL is set`);
  }
  // AI_API_KEY belongs to the service at AI_BASE_URL, so it is never sent to another origin.
  const isSharedOrigin = new URL(baseUrl).origin === new URL(variables.AI_BASE_URL ?? baseUrl).origin;
  return {
    stage,
    baseUrl,
    apiKey: variables[`${prefix}_API_KEY`] ?? (isSharedOrigin ? variables.AI_API_KEY : undefined),
    model: variables[`${prefix}_MODEL`],
    timeoutMs: variables[`${prefix}_TIMEOUT_MS`],
  };
}

export function loadAiConfig(environment: Environment): AiConfig {
  const variables = parseEnvironment(aiEnvironmentSchema, environment);
  return {
    transcription: { ...buildStageConfig(variables, "transcription"), languages: variables.AI_TRANSCRIPTION_LANGUAGES },
    chat: {
      ...buildStageConfig(variables, "chat"),
      jsonMode: variables.AI_CHAT_JSON_MODE,
      reasoningEffort: variables.AI_CHAT_REASONING_EFFORT,
      hasCacheBreakpoints: variables.AI_CHAT_CACHE_BREAKPOINTS,
    },
    speech: {
      ...buildStageConfig(variables, "speech"),
      protocol: variables.AI_SPEECH_PROTOCOL,
      voices: { ...DEFAULT_VOICES, ...variables.AI_SPEECH_VOICES },
    },
  };
}
