import type { KnownPhrase } from "./known-phrases";

export type ScriptLine = { fr: string; en: string };
export type Reaction = ScriptLine & { board?: KnownPhrase };

/** In every French text, "(e)" agrees with the learner. */
export type ScriptStep = {
  question: ScriptLine;
  hint: ScriptLine;
  /** What the fake transcriber hears in answer, where that differs from the hint. */
  learnerLine?: string;
  /** The tutor's reply to the scripted answer, where no rule in `call-reactions.ts` gives one. */
  reaction?: Reaction;
  /** What to try at this step. The preview shows it beside the phone. */
  tip: string;
};

export const GREETING_STEP: ScriptStep = {
  question: { fr: "Comment ça va aujourd’hui ?", en: "How are you today?" },
  hint: { fr: "Ça va bien, merci.", en: "I’m fine, thanks." },
  reaction: { fr: "Tant mieux !", en: "Glad to hear it!" },
  tip: "Speak, then pause. Or tap Type and write anything.",
};

/** Each question makes sense after any answer, so the conversation survives a learner who leaves the script. */
export const CALL_SCRIPT: ScriptStep[] = [
  GREETING_STEP,
  {
    question: { fr: "Qu’as-tu fait ce matin ?", en: "What did you do this morning?" },
    hint: { fr: "Ce matin, je suis allé(e) au marché.", en: "This morning, I went to the market." },
    learnerLine: "Ce matin, j’ai allé au marché.",
    tip: "This line has a mistake on purpose. Watch for the fix.",
  },
  {
    question: { fr: "Qu’as-tu mangé de bon ?", en: "Did you eat anything good?" },
    hint: { fr: "J’ai mangé des fraises.", en: "I ate some strawberries." },
    learnerLine: "I ate some strawberries.",
    tip: "English is welcome at any time.",
  },
  {
    question: { fr: "Tu as une grande famille ?", en: "Do you have a big family?" },
    hint: { fr: "Pas très grande. Ma sœur s’appelle Léa.", en: "Not very big. My sister is called Léa." },
    tip: "Your tutor asks about her in the next call.",
  },
  {
    question: { fr: "Comment se passe ta semaine ?", en: "How is your week going?" },
    hint: { fr: "J’ai beaucoup de travail.", en: "I have a lot of work." },
    learnerLine: "How do I say I’m tired?",
    tip: "The answer goes on the whiteboard, and into your phrasebook.",
  },
  {
    question: { fr: "Tu fais quoi ce week-end ?", en: "What are you doing this weekend?" },
    hint: { fr: "Samedi, j’ai un dîner au restaurant.", en: "On Saturday, I’m having dinner at a restaurant." },
    reaction: { fr: "Alors, répétons la scène !", en: "Then let’s rehearse it!" },
    tip: "Stay silent for 6 seconds, and “Say it like this” opens.",
  },
  {
    question: { fr: "Au restaurant, tu commandes quoi ?", en: "At a restaurant, what do you order?" },
    hint: { fr: "Je voudrais le poisson, s’il vous plaît.", en: "I’d like the fish, please." },
    reaction: {
      fr: "Le poisson, très bon choix !",
      en: "The fish, a very good choice!",
      board: { phrase: "le poisson", gloss: "the fish", note: "Hiss the “-ss-”. With a z sound, it means poison." },
    },
    tip: "Open “Say it like this” first, and hold to practice.",
  },
  {
    question: { fr: "Et un dessert avec ça ?", en: "And a dessert with that?" },
    hint: { fr: "Non, merci, j’ai fini.", en: "No, thanks, I’ve finished." },
    learnerLine: "Non, merci, je suis fini.",
    tip: "Another classic mistake. Try Repeat and Slower too.",
  },
  {
    question: { fr: "Une question pour moi ?", en: "Any questions for me?" },
    hint: { fr: "Tu es une vraie personne ?", en: "Are you a real person?" },
    tip: "Your tutor is always honest about this.",
  },
  {
    question: { fr: "Quelle phrase retiens-tu aujourd’hui ?", en: "Which sentence will you take away today?" },
    hint: { fr: "Je suis allé(e) au marché.", en: "I went to the market." },
    reaction: { fr: "Sans faute cette fois, bravo !", en: "No mistake this time, well done!" },
    tip: "The same sentence as before, now correct.",
  },
  {
    question: { fr: "On recommence ?", en: "Shall we start again?" },
    hint: { fr: "Non, merci. À bientôt !", en: "No, thanks. Talk soon!" },
    tip: "That’s the whole script. End the call to see your summary.",
  },
];
