import type { GrammaticalGender } from "@/shared/learner";

/** Resolves each "(e)" in `text`, as in "fatigué(e)". */
export function applyGender(text: string, gender: GrammaticalGender): string {
  return text.replaceAll("(e)", gender === "feminine" ? "e" : "");
}
