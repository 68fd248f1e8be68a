import type { Fix } from "@/shared/api/call-summary";
import type { BoardEntry } from "@/shared/api/calls";
import type { Hint } from "@/shared/call-protocol";

export type ScriptedTurn = {
  learnerLine?: { fr: string; en: string; fix?: Fix };
  sentences: { fr: string; en: string; language?: "en"; board?: Omit<BoardEntry, "seq"> }[];
  hint: Hint;
};

export const FAKE_CALL_SCRIPT: ScriptedTurn[] = [
  {
    sentences: [
      { fr: "Salut Maya !", en: "Hi Maya!" },
      { fr: "Tu as passé un bon week-end ?", en: "Did you have a good weekend?" },
    ],
    hint: { fr: "Oui, c’était très bien.", en: "Yes, it was very good." },
  },
  {
    learnerLine: {
      fr: "Hier, j’ai allé chez ma sœur.",
      en: "Yesterday I went to my sister’s.",
      fix: { said: "j’ai allé", better: "je suis allée" },
    },
    sentences: [
      { fr: "Ah, tu es allée chez Léa !", en: "Oh, you went to Léa’s!" },
      { fr: "Qu’est-ce que vous avez fait ?", en: "What did you do?" },
    ],
    hint: { fr: "On s’est promenées au bord de la rivière.", en: "We went for a walk by the river." },
  },
  {
    learnerLine: { fr: "How do I say I’m tired?", en: "" },
    sentences: [
      {
        fr: "On dit : je suis fatiguée.",
        en: "We say: I’m tired.",
        board: {
          phrase: "Je suis fatiguée.",
          gloss: "I’m tired.",
          note: "Add an “-e” for the feminine. It sounds the same as the masculine, “fatigué”.",
        },
      },
      { fr: "Et toi, tu as bien dormi ?", en: "And you, did you sleep well?" },
    ],
    hint: { fr: "Je suis un peu fatiguée.", en: "I’m a little tired." },
  },
];
