import { Temporal } from "temporal-polyfill";

import type { ExtractedItem } from "@/server/memory/extraction-prompt";
import { capitalizeText, normalizeForSearch } from "@/shared/normalize-text";

type Fact = Omit<ExtractedItem, "quote">;

// Each table maps English text to a pattern over `normalizeForSearch` of the learner's sentence.
const RELATIVES = {
  sister: /\b(soeur|sister)\b/,
  brother: /\b(frere|brother)\b/,
  grandmother: /\b(grand mere|grandmother)\b/,
  grandfather: /\b(grand pere|grandfather)\b/,
  mother: /\b(mere|maman|mother|mum|mom)\b/,
  father: /\b(pere|papa|father|dad)\b/,
  daughter: /\b(fille|daughter)\b/,
  son: /\b(fils|my son)\b/,
  husband: /\b(mari|husband)\b/,
  wife: /\b(femme|wife)\b/,
  partner: /\b(copain|copine|compagnon|compagne|partenaire|partner|boyfriend|girlfriend)\b/,
  friend: /\b(amie?|friend)\b/,
  colleague: /\b(collegue|colleague)\b/,
  cousin: /\bcousine?\b/,
  aunt: /\b(tante|aunt)\b/,
  uncle: /\b(oncle|uncle)\b/,
  dog: /\b(chien|dog)\b/,
  cat: /\b(chat|cat)\b/,
};

const PLANS = {
  "a flat viewing": /\b(appartement|flat|apartment)\b/,
  "a job interview": /\b(entretien|interview)\b/,
  "a doctor’s appointment": /\b(medecin|docteur|doctor)\b/,
  "a dinner at a restaurant": /\brestaurant\b/,
  "a dinner": /\b(diner?|dinner)\b/,
  "an exam": /\b(examen|exam)\b/,
  "a meeting": /\b(reunion|meeting)\b/,
  "a wedding": /\b(mariage|wedding)\b/,
  "a party": /\b(fete|anniversaire|party)\b/,
  "a concert": /\bconcert\b/,
  "a trip": /\b(voyage|je pars|trip)\b/,
  "an appointment": /\b(rendez vous|appointment)\b/,
};

const OUTINGS = {
  "the market": /\b(allee? au marche|went to the market)\b/,
  "the cinema": /\b(allee? au cinema|went to the (cinema|movies))\b/,
  "the park": /\b(allee? au parc|went to the park)\b/,
  "a museum": /\b(allee? au musee|went to (a|the) museum)\b/,
  "the beach": /\b(allee? a la plage|went to the beach)\b/,
};

const PREFERENCES = {
  films: /\b(cinema|films?|movies)\b/,
  cooking: /\b(cuisiner?|cooking)\b/,
  music: /\b(musique|music)\b/,
  reading: /\b(lire|livres|reading|books)\b/,
  coffee: /\b(cafe|coffee)\b/,
  cheese: /\b(fromage|cheese)\b/,
  chocolate: /\bchocolate?\b/,
  football: /\b(foot|football)\b/,
  traveling: /\b(voyager|travell?ing)\b/,
};

/** In the order of `Temporal.PlainDate.dayOfWeek`. */
const WEEKDAYS = [
  /\b(lundi|monday)\b/,
  /\b(mardi|tuesday)\b/,
  /\b(mercredi|wednesday)\b/,
  /\b(jeudi|thursday)\b/,
  /\b(vendredi|friday)\b/,
  /\b(samedi|saturday)\b/,
  /\b(dimanche|sunday)\b/,
];

const NAME_PATTERN = /(.*?)(?:s['’]\s?appelle|is called|is named|name is)\s+(\p{L}[\p{L}-]*)/giu;

function findLabel(patternByLabel: Record<string, RegExp>, text: string): string | undefined {
  return Object.entries(patternByLabel).find(([, pattern]) => pattern.test(normalizeForSearch(text)))?.[0];
}

function formatDay(date: Temporal.PlainDate): string {
  return date.toLocaleString("en-US", { weekday: "long", month: "long", day: "numeric" });
}

function findPlannedDate(sentence: string, today: Temporal.PlainDate): Temporal.PlainDate | undefined {
  const words = normalizeForSearch(sentence);
  if (/\b(demain|tomorrow)\b/.test(words)) {
    return today.add({ days: 1 });
  }
  const dayOfWeek = WEEKDAYS.findIndex((pattern) => pattern.test(words)) + 1;
  if (dayOfWeek === 0 || /\b(dernier|last)\b/.test(words)) {
    return undefined;
  }
  return today.add({ days: (dayOfWeek - today.dayOfWeek + 7) % 7 || 7 });
}

function findPeople(sentence: string): Fact[] {
  return [...sentence.matchAll(NAME_PATTERN)].flatMap<Fact>(([, subject = "", typedName = ""]) => {
    const relative = findLabel(RELATIVES, subject);
    const name = capitalizeText(typedName);
    const text = `Your ${relative} is called ${name}`;
    return relative ? { kind: "person", topicKey: `${relative}-${name}`, text, eventDate: null } : [];
  });
}

function findPlans(sentence: string, today: Temporal.PlainDate): Fact[] {
  const plan = findLabel(PLANS, sentence);
  const date = findPlannedDate(sentence, today);
  return plan && date
    ? [{ kind: "week", topicKey: plan, text: `You have ${plan} on ${formatDay(date)}`, eventDate: date.toString() }]
    : [];
}

function findOutings(sentence: string, today: Temporal.PlainDate): Fact[] {
  const destination = findLabel(OUTINGS, sentence);
  const date = /\b(hier|yesterday)\b/i.test(sentence) ? today.subtract({ days: 1 }) : today;
  const text = `You went to ${destination} on ${formatDay(date)}`;
  return destination ? [{ kind: "week", topicKey: destination, text, eventDate: null }] : [];
}

function findPreferences(sentence: string): Fact[] {
  const isLiking = /\b(j'aime|j'adore|i like|i love) (?!pas\b)/.test(normalizeForSearch(sentence));
  const preference = findLabel(PREFERENCES, sentence);
  return isLiking && preference
    ? [{ kind: "preference", topicKey: preference, text: `You like ${preference}`, eventDate: null }]
    : [];
}

/** Finds people, dated plans, outings and preferences in a learner's line. `promptDate` ends in YYYY-MM-DD. */
export function findMemoryItems(learnerText: string, promptDate: string): ExtractedItem[] {
  const today = Temporal.PlainDate.from(promptDate.slice(-"YYYY-MM-DD".length));
  const statements = learnerText.split(/(?<=[.!?])\s+/).filter((sentence) => !/how do i say/i.test(sentence));
  return statements.flatMap((quote) => {
    const facts = [
      ...findPeople(quote),
      ...findPlans(quote, today),
      ...findOutings(quote, today),
      ...findPreferences(quote),
    ];
    return facts.map((fact) => ({ quote, ...fact }));
  });
}
