import type { UserRow } from "@/server/db/schema/users";

import type { SeedMessage } from "./seed-types";

export const SEED_PROFILE = {
  displayName: "Maya",
  level: "A2",
  grammaticalGender: "feminine",
  interests: ["Food", "Films", "Books"],
  tutorPersonaId: "camille",
} satisfies Partial<UserRow>;

export const SEED_GOAL = {
  reason: "Talk with my partner’s family in Lyon",
  milestones: [
    "Greet the family and introduce yourself",
    "Talk about your own family",
    "Say what you did last weekend",
    "Compliment a meal and offer to help",
    "Explain what you do at work",
    "Ask about family stories",
    "Tell the story of how you met",
    "Give your opinion politely",
    "Follow the talk around the table",
    "Make a toast at a family dinner",
  ],
};

export const SEED_SLOTS = [
  { weekday: 1, localTime: "08:15", enabled: true },
  { weekday: 4, localTime: "18:30", enabled: true },
  { weekday: 6, localTime: "10:00", enabled: false },
];

export const SEED_MESSAGES: SeedMessage[] = [
  { ageMinutes: 2_900, sender: "user", text: "How do I say “thank you for having me”?" },
  {
    ageMinutes: 2_899,
    sender: "tutor",
    text: "On dit «\u00A0merci de m’accueillir\u00A0». C’est pour Sylvie\u00A0?",
    translation: "You say “merci de m’accueillir”. Is it for Sylvie?",
  },
  { ageMinutes: 2_895, sender: "user", text: "Oui\u00A0! Je veux être prête." },
  {
    ageMinutes: 2_894,
    sender: "tutor",
    text: "Elle va adorer. Tu apportes quelque chose\u00A0?",
    translation: "She’ll love it. Are you bringing anything?",
  },
  {
    ageMinutes: 95,
    sender: "user",
    text: "J’ai fait un tarte aux pommes pour m’entraîner",
    fix: { said: "un tarte", better: "une tarte" },
  },
  {
    ageMinutes: 94,
    sender: "tutor",
    text: "Bravo\u00A0! Julien l’a goûtée\u00A0?",
    translation: "Well done! Has Julien tasted it?",
  },
];
