import { AiError } from "@/server/ai/ai-error";

const FENCE_CHARACTER_PATTERN = /[\s`]/;

/** Yields `chunks` from the first "{", without the Markdown fence that a model can add in `json_object` mode. */
export async function* stripCodeFence(chunks: AsyncIterable<string>): AsyncGenerator<string, void> {
  let hasObjectStarted = false;
  let bufferedText = "";
  for await (const chunk of chunks) {
    if (hasObjectStarted) {
      bufferedText += chunk;
    } else if (chunk.includes("{")) {
      hasObjectStarted = true;
      bufferedText = chunk.slice(chunk.indexOf("{"));
    }
    // Trailing backticks and whitespace stay buffered until more text shows that they are inside the object.
    const endIndex = bufferedText.split("").findLastIndex((character) => !FENCE_CHARACTER_PATTERN.test(character)) + 1;
    if (endIndex > 0) {
      yield bufferedText.slice(0, endIndex);
      bufferedText = bufferedText.slice(endIndex);
    }
  }
  if (!hasObjectStarted) {
    throw new AiError("chat", "The output has no JSON object", { isRetryable: true });
  }
}
