import type { OptionRowProps } from "@/components/option-row";
import { GRAMMATICAL_GENDER_OPTIONS, LEVEL_OPTIONS, PACE_OPTIONS } from "@/constants/profile-options";
import type { PartialProfile, QuestionId } from "@/shared/api/onboarding";

import type { AcceptedAnswer } from "../onboarding-draft";

export type Choice = AcceptedAnswer & { option: Omit<OptionRowProps, "isSelected" | "onPress"> };

export const INTERESTS_REPLY = "You won’t run out of things to say.";

function defineReason(icon: OptionRowProps["icon"], reason: string, reply: string): Choice {
  return { option: { icon, label: reason }, value: { reason }, reply };
}

/** The answers that take one tap. Their replies are fixed, so they need no AI service. */
export const CHOICES_BY_QUESTION: Record<QuestionId, Choice[]> = {
  displayName: [],
  reason: [
    defineReason("flight-takeoff", "Travel with confidence", "Trips are better when you can chat."),
    defineReason("favorite", "Talk with someone I love", "That’s the best reason there is."),
    defineReason("groups", "Connect with my family", "They’re going to love that."),
    defineReason("work", "Use French at work", "That will open some doors."),
    defineReason("school", "Study or pass an exam", "Speaking often is the best way to study."),
    defineReason("home", "Move to Canada", "What an adventure!"),
    defineReason("theater-comedy", "Enjoy the culture", "It’s all better in the original."),
  ],
  level: [
    { option: LEVEL_OPTIONS.A0, value: { level: "A0" }, reply: "Everyone starts there. English is always allowed." },
    { option: LEVEL_OPTIONS.A1, value: { level: "A1" }, reply: "A few words is all it takes to begin." },
    { option: LEVEL_OPTIONS.A2, value: { level: "A2" }, reply: "That’s plenty to build on." },
    { option: LEVEL_OPTIONS.B1, value: { level: "B1" }, reply: "Then you’re ready for real conversations." },
    { option: LEVEL_OPTIONS.B2, value: { level: "B2" }, reply: "Impressive! We’ll work on the finer points." },
  ],
  interests: [],
  pace: [
    { option: PACE_OPTIONS.slow, value: { pace: "slow" }, reply: "No one will rush you." },
    { option: PACE_OPTIONS.normal, value: { pace: "normal" }, reply: "Nice and natural." },
    { option: PACE_OPTIONS.fast, value: { pace: "fast" }, reply: "I like your spirit!" },
  ],
  grammaticalGender: [
    { option: GRAMMATICAL_GENDER_OPTIONS.feminine, value: { grammaticalGender: "feminine" }, reply: "Feminine it is." },
    {
      option: GRAMMATICAL_GENDER_OPTIONS.masculine,
      value: { grammaticalGender: "masculine" },
      reply: "Masculine it is.",
    },
    {
      option: GRAMMATICAL_GENDER_OPTIONS.unspecified,
      value: { grammaticalGender: "unspecified" },
      reply: "That’s fine.",
    },
  ],
};

export function findSelectedChoice(questionId: QuestionId, answers: PartialProfile): Choice | undefined {
  return CHOICES_BY_QUESTION[questionId].find(({ value }) => value[questionId] === answers[questionId]);
}

/** Returns the text of the learner's bubble. It is the stored value, so a misunderstanding is visible. */
export function formatAnswer(questionId: QuestionId, answers: PartialProfile): string {
  const value = answers[questionId] ?? "";
  if (Array.isArray(value)) {
    return value.length > 0 ? value.join(", ") : "A bit of everything";
  }
  return findSelectedChoice(questionId, answers)?.option.label ?? value;
}

/** Returns a stored answer that no choice shows, such as the name, so that the field offers it for editing. */
export function getEditableText(questionId: QuestionId, answers: PartialProfile): string {
  const value = answers[questionId];
  return typeof value === "string" && !findSelectedChoice(questionId, answers) ? value : "";
}
