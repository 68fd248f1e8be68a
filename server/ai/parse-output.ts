import { parse as parsePartialJson } from "partial-json";
import type { z } from "zod";

import { sanitizeText } from "@/shared/sanitize-text";

import { AiError } from "./ai-error";

/** Parses a complete model reply. The error omits the text, which can hold the learner's words. */
export function parseOutput<Output>(schema: z.ZodType<Output>, json: string): Output {
  try {
    return schema.parse(
      JSON.parse(json, (_key, value: unknown) => (typeof value === "string" ? sanitizeText(value) : value)),
    );
  } catch {
    throw new AiError("chat", `The output of length=${json.length} is not JSON of the requested schema`, {
      isRetryable: true,
    });
  }
}

/** Parses a prefix of the model's JSON object. `partialTypes` is a mask of `Allow` flags: the values that may be open. */
export function parsePartialOutput(jsonPrefix: string, partialTypes: number): unknown {
  // partial-json throws for other text, but never inside an object.
  return jsonPrefix.trimStart().startsWith("{") ? parsePartialJson(jsonPrefix, partialTypes) : {};
}
