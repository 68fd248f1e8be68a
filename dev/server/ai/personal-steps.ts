import type { LearnerData } from "@/server/tutor-context/tutor-context";

import type { ScriptLine, ScriptStep } from "./call-script";

const RELATIONS = [
  { pattern: /sister|s(œ|oe)ur/i, fr: "ta sœur", en: "your sister" },
  { pattern: /brother|frère/i, fr: "ton frère", en: "your brother" },
  { pattern: /mother|mère/i, fr: "ta mère", en: "your mother" },
  { pattern: /father|père/i, fr: "ton père", en: "your father" },
];

const EVENTS = [
  { pattern: /viewing|visite/i, fr: "ta visite", en: "your viewing" },
  { pattern: /interview|entretien/i, fr: "ton entretien", en: "your interview" },
  { pattern: /dinner|dîner/i, fr: "ton dîner", en: "your dinner" },
  { pattern: /exam/i, fr: "ton examen", en: "your exam" },
];
const GENERAL_EVENT = { fr: "ton rendez-vous", en: "your appointment" };

/** Takes the first capitalized word after the start as the name, as in "Your sister is called Léa". */
function buildPersonSteps(memoryText: string): ScriptStep[] {
  const name = / (\p{Lu}[\p{L}-]+)/u.exec(memoryText)?.[1];
  if (!name) {
    return [];
  }
  const relation = RELATIONS.find(({ pattern }) => pattern.test(memoryText));
  const person = relation ? { fr: `${relation.fr} ${name}`, en: `${relation.en} ${name}` } : { fr: name, en: name };
  return [
    {
      question: { fr: `Comment va ${person.fr} ?`, en: `How is ${person.en}?` },
      hint: { fr: `${name} va très bien.`, en: `${name} is very well.` },
      reaction: { fr: "Ça fait plaisir !", en: "That’s good to hear!" },
      tip: "Your tutor remembered this person from an earlier conversation.",
    },
  ];
}

function buildFollowUpStep(eventText: string): ScriptStep {
  const { fr, en } = EVENTS.find(({ pattern }) => pattern.test(eventText)) ?? GENERAL_EVENT;
  return {
    question: { fr: `Alors, ${fr}, c’était comment ?`, en: `So, how was ${en}?` },
    hint: { fr: "Ça s’est très bien passé.", en: "It went very well." },
    reaction: { fr: "Quelle bonne nouvelle !", en: "What good news!" },
    tip: "The day of this plan has passed, so your tutor asks how it went.",
  };
}

function buildRehearsalStep(eventText: string): ScriptStep {
  const { fr, en } = EVENTS.find(({ pattern }) => pattern.test(eventText)) ?? GENERAL_EVENT;
  return {
    question: { fr: `Que diras-tu pendant ${fr} ?`, en: `What will you say during ${en}?` },
    hint: { fr: "Bonjour, merci de me recevoir.", en: "Hello, thank you for having me." },
    reaction: { fr: "C’est un début parfait !", en: "That’s a perfect start!" },
    tip: "This plan is coming up, so your tutor rehearses it with you.",
  };
}

function buildReviewStep(phrase: ScriptLine): ScriptStep {
  const gloss = phrase.en.replace(/[.?!]+$/, "");
  return {
    question: { fr: `Comment dit-on « ${gloss} » ?`, en: `How do you say “${gloss}”?` },
    hint: phrase,
    reaction: { fr: "Tu t’en souviens, bravo !", en: "You remembered, well done!" },
    tip: "This phrase from your phrasebook is due for review.",
  };
}

/** The steps that open a call, from what the tutor remembers. */
export function buildMemorySteps({ memory, eventsToFollowUp, eventsToRehearse }: LearnerData): ScriptStep[] {
  const personSteps = memory.filter(({ kind }) => kind === "person").flatMap(({ text }) => buildPersonSteps(text));
  return [
    ...eventsToFollowUp.slice(0, 1).map(buildFollowUpStep),
    ...personSteps.slice(0, 1),
    ...eventsToRehearse.slice(0, 1).map(buildRehearsalStep),
  ];
}

export function buildReviewSteps({ duePhrases }: LearnerData): ScriptStep[] {
  return duePhrases.flatMap(({ fr, en }) => (en ? [buildReviewStep({ fr, en })] : []));
}
