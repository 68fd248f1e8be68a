import { toCardinal, toOrdinal } from "n2words/fr-FR";

const WORD_BY_SYMBOL: Record<string, string> = {
  "€": "euros",
  $: "dollars",
  "%": "pour cent",
  "°": "degrés",
  "&": "et",
};

function spellFeminineCardinal(digits: string): string {
  return toCardinal(digits).replace(/\bun$/, "une");
}

/** Omits the minutes of "8h00" and the cents of "2,00 €". */
function spellRemainder(digits: string | undefined): string {
  return Number(digits) > 0 ? toCardinal(Number(digits)) : "";
}

/** Writes the times, prices, ordinals and other numbers of lowercase `text` as they are spoken. */
export function spellNumbers(text: string): string {
  return text
    .replace(/(?<=\d)\s(?=\d{3}\b)/g, "")
    .replace(/\b(\d{1,2})\s?[h:](?:\s?(\d{2}))?(?![\p{L}\d])/gu, (match, hours: string, minutes?: string) =>
      match.endsWith(":") ? match : `${spellFeminineCardinal(hours)} heures ${spellRemainder(minutes)}`,
    )
    .replace(
      /(\d)[,.](\d{2})\s?(?:€|euros?\b)/g,
      (_match, lastDigit: string, cents: string) => `${lastDigit} euros ${spellRemainder(cents)}`,
    )
    .replace(/\b1(?:re|ère)\b/g, "première")
    .replace(/\b([1-9]\d{0,5})(?:er|e|[èe]me)\b/g, (_match, digits: string) => toOrdinal(digits))
    .replace(/\d{1,15}(?:[,.]\d{1,15})?/g, (digits) => ` ${toCardinal(digits.replace(",", "."))} `)
    .replace(/[€$%°&]/g, (symbol) => ` ${WORD_BY_SYMBOL[symbol]} `);
}
