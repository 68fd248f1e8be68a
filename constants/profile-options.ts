import type MaterialIcons from "@expo/vector-icons/MaterialIcons";

import type { GrammaticalGender, Level, Pace } from "@/shared/learner";

/** The props of an `OptionRow` that describe one value. */
export type ProfileOption = {
  label: string;
  description: string;
  icon?: keyof typeof MaterialIcons.glyphMap;
  badgeText?: string;
};

export const LEVEL_OPTIONS: Record<Level, ProfileOption> = {
  A0: { badgeText: "A0", label: "Brand new", description: "I’m starting from zero" },
  A1: { badgeText: "A1", label: "A few words", description: "I can say hello and order a coffee" },
  A2: { badgeText: "A2", label: "Simple conversations", description: "I can talk about my day, slowly" },
  B1: { badgeText: "B1", label: "I get by", description: "I can tell a story and give my opinion" },
  B2: { badgeText: "B2", label: "Fairly fluent", description: "I can discuss most things" },
};

export const PACE_OPTIONS: Record<Pace, ProfileOption> = {
  slow: { icon: "self-improvement", label: "Relaxed", description: "Give me plenty of time to think" },
  normal: { icon: "directions-walk", label: "Steady", description: "A natural back and forth" },
  fast: { icon: "bolt", label: "Lively", description: "Keep me on my toes" },
};

export const GRAMMATICAL_GENDER_OPTIONS: Record<GrammaticalGender, ProfileOption> = {
  feminine: { icon: "female", label: "Feminine", description: "“Tu es prête” for “you’re ready”" },
  masculine: { icon: "male", label: "Masculine", description: "“Tu es prêt” for “you’re ready”" },
  unspecified: { icon: "all-inclusive", label: "No preference", description: "Either form is fine" },
};
