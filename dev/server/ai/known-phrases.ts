import type { BoardEntry } from "@/shared/api/calls";
import type { GrammaticalGender } from "@/shared/learner";

import { applyGender } from "./apply-gender";

export type KnownPhrase = Omit<BoardEntry, "seq">;

const NEGATION_PATTERN = /\b(not|never)\b|n['’]t\b|\bdont\b/i;

const KNOWN_PHRASES: [pattern: RegExp, phrase: string, gloss: string, note: string][] = [
  [/\btired\b/i, "Je suis fatigué(e).", "I’m tired.", "The feminine adds an “-e”, and sounds the same."],
  [/\bhungry\b/i, "J’ai faim.", "I’m hungry.", "For hunger, say “j’ai” (I have), not “je suis”."],
  [/\bthirsty\b/i, "J’ai soif.", "I’m thirsty.", "For thirst, say “j’ai” (I have), not “je suis”."],
  [/\bhappy\b/i, "Je suis content(e).", "I’m happy.", "The last t is heard only in the feminine."],
  [/\bstrawberries\b/i, "J’ai mangé des fraises.", "I ate some strawberries.", "French never leaves out “des” (some)."],
  [/\b(bill|check)\b/i, "L’addition, s’il vous plaît.", "The bill, please.", "Say “vous” to a waiter."],
  [/\bcoffee\b/i, "Je voudrais un café.", "I’d like a coffee.", "“Je voudrais” is more polite than “je veux”."],
  [/\bunderstand\b/i, "Je ne comprends pas.", "I don’t understand.", "“Ne” and “pas” go around the verb."],
  [/\b(don['’]?t|do not) know\b/i, "Je ne sais pas.", "I don’t know.", "In speech, the “ne” often disappears."],
  [/\bmeet you\b/i, "Enchanté(e).", "Nice to meet you.", "“Enchanté” literally means enchanted."],
  [/\bmiss you\b/i, "Tu me manques.", "I miss you.", "It runs backwards: you are missing to me."],
  [/\blove you\b/i, "Je t’aime.", "I love you.", "Adding “bien” makes it weaker: I like you."],
  [/\blate\b/i, "Je suis en retard.", "I’m late.", "The final “-d” is silent."],
  [/\bsorry\b/i, "Je suis désolé(e).", "I’m sorry.", "To get past someone, say “pardon”."],
  [/\bthank(s| you)\b/i, "Merci beaucoup.", "Thank you very much.", "The final “-p” is silent."],
  [/\b(hello|good morning)\b/i, "Bonjour.", "Hello.", "In the evening it becomes bonsoir."],
];

/** Returns the French for the first of a few English phrases that `text` mentions without negating it. */
export function findKnownPhrase(text: string, gender: GrammaticalGender): KnownPhrase | undefined {
  const isNegated = NEGATION_PATTERN.test(text.replace(/.*\bsay\b/i, ""));
  const entry = KNOWN_PHRASES.find(
    ([pattern, , gloss]) => pattern.test(text) && NEGATION_PATTERN.test(gloss) === isNegated,
  );
  if (!entry) {
    return undefined;
  }
  const [, phrase, gloss, note] = entry;
  return { phrase: applyGender(phrase, gender), gloss, note };
}
