import { displayNameSchema } from "@/shared/api/fields";
import { type AnswerResponse, partialProfileSchema, type QuestionId } from "@/shared/api/onboarding";
import { normalizeForSearch } from "@/shared/normalize-text";
import { extractInterests, extractName } from "@/shared/onboarding-questions";

import { CHOICES_BY_QUESTION, INTERESTS_REPLY } from "./answer-choices";

function parseName(text: string): AnswerResponse {
  const name = displayNameSchema.safeParse(extractName(text));
  return name.success
    ? { text, value: { displayName: name.data }, reply: `Lovely to meet you, ${name.data}!` }
    : { text, value: null, reply: name.error.issues.map((issue) => issue.message).join(" ") };
}

/** Parses typed text that needs no model: a name, or the label or value of a choice. */
export function parseLiteralAnswer(questionId: QuestionId, text: string): AnswerResponse | undefined {
  if (questionId === "displayName") {
    return parseName(text);
  }
  const choice = CHOICES_BY_QUESTION[questionId].find(({ option, value }) =>
    [option.label, String(value[questionId])].map(normalizeForSearch).includes(normalizeForSearch(text)),
  );
  return choice && { text, value: choice.value, reply: choice.reply };
}

/** Takes a reason or a list of interests as it was typed, for when the model is unavailable. */
export function parseVerbatimAnswer(questionId: QuestionId, text: string): AnswerResponse | undefined {
  if (questionId === "reason") {
    const value = partialProfileSchema.safeParse({ reason: text }).data;
    return value && { text, value, reply: "That’s a good reason." };
  }
  if (questionId === "interests") {
    const value = partialProfileSchema.safeParse({ interests: extractInterests(text) }).data;
    return value && { text, value, reply: INTERESTS_REPLY };
  }
  return undefined;
}
