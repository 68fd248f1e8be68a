import type { SeedCall } from "./seed-types";

/** Oldest first. Each transcript is an excerpt, so a recording is shorter than its call. */
export const SEED_CALLS: SeedCall[] = [
  {
    ageDays: 23,
    isFreeCall: true,
    durationSec: 372,
    lines: [
      { speaker: "tutor", fr: "Bonjour Maya\u00A0! Pourquoi le français\u00A0?", en: "Hello Maya! Why French?" },
      {
        speaker: "user",
        fr: "Le famille de Julien habite à Lyon.",
        en: "Julien’s family lives in Lyon.",
        fix: { said: "Le famille de Julien", better: "La famille de Julien" },
        fixGloss: "Julien’s family",
      },
      {
        speaker: "tutor",
        fr: "Ah, ta belle-famille\u00A0! Tu les connais\u00A0?",
        en: "Ah, your in-laws! Do you know them?",
        board: { phrase: "ma belle-famille", gloss: "my in-laws", note: "Also used for a partner’s family." },
      },
      {
        speaker: "user",
        fr: "Un peu. Je suis nerveux.",
        en: "A little. I’m nervous.",
        fix: { said: "Je suis nerveux", better: "Je suis nerveuse" },
        fixGloss: "I’m nervous",
      },
      { speaker: "tutor", fr: "On va se préparer ensemble.", en: "We’ll get ready together." },
    ],
    highlights: [
      "You had your first conversation in French",
      "You explained why you’re learning",
      "You learned the word for in-laws",
    ],
    memoryItems: [
      { kind: "person", topicKey: "partner-julien", text: "Your partner Julien grew up in Lyon" },
      { kind: "goal", topicKey: "family-dinner", text: "You want to join in at Julien’s family dinners" },
    ],
  },
  {
    ageDays: 20,
    durationSec: 425,
    lines: [
      { speaker: "tutor", fr: "Tu as des frères et sœurs\u00A0?", en: "Do you have brothers and sisters?" },
      {
        speaker: "user",
        fr: "Ma sœur s’appelle Léa. Elle est trente ans.",
        en: "My sister’s name is Léa. She’s thirty.",
        fix: { said: "Elle est trente ans", better: "Elle a trente ans" },
        fixGloss: "She’s thirty",
      },
      {
        speaker: "tutor",
        fr: "Vous vous entendez bien\u00A0?",
        en: "Do you get on well?",
        board: { phrase: "On s’entend bien", gloss: "We get on well", note: "“On” is the everyday word for “we”." },
      },
      {
        speaker: "user",
        fr: "Oui, elle est mon meilleure amie.",
        en: "Yes, she’s my best friend.",
        fix: { said: "mon meilleure amie", better: "ma meilleure amie" },
        fixGloss: "my best friend",
      },
      { speaker: "tutor", fr: "Quelle chance\u00A0!", en: "How lucky!" },
    ],
    highlights: [
      "You introduced your sister Léa",
      "You practiced giving someone’s age",
      "You answered in full sentences",
    ],
    memoryItems: [{ kind: "person", topicKey: "sister-lea", text: "Your sister Léa is thirty, and your best friend" }],
  },
  {
    ageDays: 16,
    durationSec: 488,
    lines: [
      { speaker: "tutor", fr: "Qu’est-ce que tu as fait ce week-end\u00A0?", en: "What did you do this weekend?" },
      {
        speaker: "user",
        fr: "J’ai allé au cinéma avec Léa.",
        en: "I went to the cinema with Léa.",
        fix: { said: "J’ai allé au cinéma", better: "Je suis allée au cinéma" },
        fixGloss: "I went to the cinema",
      },
      {
        speaker: "tutor",
        fr: "Ça t’a plu\u00A0?",
        en: "Did you like it?",
        board: { phrase: "Ça m’a plu", gloss: "I liked it", note: "Literally “it pleased me”." },
      },
      {
        speaker: "user",
        fr: "Oui, j’adore les films vieux.",
        en: "Yes, I love old films.",
        fix: { said: "les films vieux", better: "les vieux films" },
        fixGloss: "old films",
      },
      { speaker: "tutor", fr: "Moi aussi\u00A0!", en: "Me too!" },
    ],
    highlights: [
      "You talked about your weekend in the past tense",
      "You said which films you love",
      "You learned how to say that you liked something",
    ],
    memoryItems: [{ kind: "preference", topicKey: "old-films", text: "You love old films" }],
  },
  {
    ageDays: 13,
    durationSec: 341,
    lines: [
      { speaker: "tutor", fr: "Comment va le travail\u00A0?", en: "How is work going?" },
      {
        speaker: "user",
        fr: "Je suis une architecte. J’ai beaucoup de projets.",
        en: "I’m an architect. I have a lot of projects.",
        fix: { said: "Je suis une architecte", better: "Je suis architecte" },
        fixGloss: "I’m an architect",
      },
      {
        speaker: "tutor",
        fr: "Tu es débordée, alors\u00A0?",
        en: "So you’re swamped?",
        board: { phrase: "Je suis débordée", gloss: "I’m swamped", note: "Literally “overflowed”." },
      },
      { speaker: "user", fr: "Oui, je suis débordée cette semaine.", en: "Yes, I’m swamped this week." },
      {
        speaker: "tutor",
        fr: "Bon courage\u00A0!",
        en: "Hang in there!",
        board: { phrase: "Bon courage", gloss: "Hang in there", note: "For someone with hard work ahead." },
      },
    ],
    highlights: [
      "You described your job",
      "You used a new phrase straight away",
      "You stayed in French for the whole call",
    ],
    memoryItems: [
      { kind: "preference", topicKey: "work", text: "You’re an architect and enjoy talking about buildings" },
    ],
  },
  {
    ageDays: 9,
    durationSec: 552,
    lines: [
      { speaker: "tutor", fr: "Tu aimes cuisiner\u00A0?", en: "Do you like cooking?" },
      {
        speaker: "user",
        fr: "Oui, mais je ne mange pas du viande.",
        en: "Yes, but I don’t eat meat.",
        fix: { said: "pas du viande", better: "pas de viande" },
        fixGloss: "no meat",
      },
      { speaker: "tutor", fr: "Et qui cuisine chez Julien\u00A0?", en: "And who cooks at Julien’s?" },
      {
        speaker: "user",
        fr: "Sa mère, Sylvie. Elle cuisine très bon.",
        en: "His mother, Sylvie. She cooks very well.",
        fix: { said: "Elle cuisine très bon", better: "Elle cuisine très bien" },
        fixGloss: "She cooks very well",
      },
      {
        speaker: "tutor",
        fr: "Alors, dis-lui\u00A0: c’était délicieux\u00A0!",
        en: "Then tell her: it was delicious!",
        board: { phrase: "C’était délicieux", gloss: "It was delicious", note: "Say it at the end of a meal." },
      },
    ],
    highlights: [
      "You explained what you don’t eat",
      "You introduced Julien’s mother",
      "You learned to compliment a meal",
    ],
    memoryItems: [
      { kind: "person", topicKey: "julien-mother-sylvie", text: "Julien’s mother Sylvie is a great cook" },
      { kind: "preference", topicKey: "no-meat", text: "You like cooking and don’t eat meat" },
    ],
  },
  {
    ageDays: 6,
    durationSec: 463,
    lines: [
      { speaker: "tutor", fr: "Tu connais Julien depuis longtemps\u00A0?", en: "Have you known Julien long?" },
      {
        speaker: "user",
        fr: "Nous sommes ensemble pour trois ans.",
        en: "We’ve been together for three years.",
        fix: { said: "pour trois ans", better: "depuis trois ans" },
        fixGloss: "for three years",
      },
      {
        speaker: "tutor",
        fr: "Un coup de foudre\u00A0?",
        en: "Love at first sight?",
        board: { phrase: "un coup de foudre", gloss: "love at first sight", note: "Literally “a lightning strike”." },
      },
      {
        speaker: "user",
        fr: "Oui\u00A0! On a rencontré dans une librairie.",
        en: "Yes! We met in a bookstore.",
        fix: { said: "On a rencontré", better: "On s’est rencontrés" },
        fixGloss: "We met",
      },
      { speaker: "tutor", fr: "Le meilleur endroit\u00A0!", en: "The best place!" },
    ],
    highlights: [
      "You told the story of how you met Julien",
      "You practiced “depuis” for how long",
      "You learned the French for love at first sight",
    ],
    memoryItems: [
      { kind: "person", topicKey: "partner-julien", text: "Your partner Julien is from Lyon. You met in a bookstore" },
    ],
  },
  {
    ageDays: 3,
    durationSec: 407,
    lines: [
      {
        speaker: "tutor",
        fr: "Quoi de neuf, Maya\u00A0?",
        en: "What’s new, Maya?",
        board: { phrase: "Quoi de neuf\u00A0?", gloss: "What’s new?", note: "For friends and family." },
      },
      {
        speaker: "user",
        fr: "On va en Lyon bientôt\u00A0!",
        en: "We’re going to Lyon soon!",
        fix: { said: "On va en Lyon", better: "On va à Lyon" },
        fixGloss: "We’re going to Lyon",
      },
      {
        speaker: "tutor",
        fr: "Super\u00A0! Tu as hâte\u00A0?",
        en: "Great! Are you looking forward to it?",
        board: { phrase: "J’ai hâte", gloss: "I can’t wait", note: "Add “de” and a verb: j’ai hâte de partir." },
      },
      { speaker: "user", fr: "Oui, j’ai hâte. On prend le train.", en: "Yes, I can’t wait. We’re taking the train." },
      { speaker: "tutor", fr: "Tu vas adorer la ville.", en: "You’ll love the city." },
    ],
    highlights: [
      "You shared your plans for Lyon",
      "You said “j’ai hâte” straight after learning it",
      "You practiced “à” before a city",
    ],
    memoryItems: [{ kind: "week", topicKey: "lyon-trip", text: "You’re planning a train trip to Lyon with Julien" }],
  },
  {
    ageDays: 1,
    durationSec: 504,
    lines: [
      { speaker: "tutor", fr: "Salut Maya\u00A0! Tu as vu Léa\u00A0?", en: "Hi Maya! Have you seen Léa?" },
      {
        speaker: "user",
        fr: "Oui, nous avons allé au marché.",
        en: "Yes, we went to the market.",
        fix: { said: "nous avons allé au marché", better: "nous sommes allées au marché" },
        fixGloss: "we went to the market",
      },
      { speaker: "tutor", fr: "Qu’est-ce que vous avez acheté\u00A0?", en: "What did you buy?" },
      {
        speaker: "user",
        fr: "Beaucoup des pommes, pour une tarte.",
        en: "A lot of apples, for a tart.",
        fix: { said: "Beaucoup des pommes", better: "Beaucoup de pommes" },
        fixGloss: "A lot of apples",
      },
      {
        speaker: "tutor",
        fr: "Une tarte faite maison\u00A0! C’est pour qui\u00A0?",
        en: "A homemade tart! Who is it for?",
        board: { phrase: "fait maison", gloss: "homemade", note: "It agrees: une tarte faite maison." },
      },
      { speaker: "user", fr: "Pour Sylvie. Je veux m’entraîner.", en: "For Sylvie. I want to practice." },
      { speaker: "tutor", fr: "Quelle bonne idée\u00A0!", en: "What a good idea!" },
    ],
    highlights: [
      "You described your trip to the market with Léa",
      "You practiced the past tense with “être”",
      "You explained your plan for Sylvie’s tart",
    ],
    memoryItems: [
      { kind: "week", topicKey: "market", text: "You bought apples at the market with Léa" },
      { kind: "week", topicKey: "apple-tart", text: "You’re practicing an apple tart for Sylvie" },
    ],
  },
];
