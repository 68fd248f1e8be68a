/** Rewrites to a regular spelling, for the words that the sound rules misread. */
const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  // A final consonant that is sounded
  [/^(hi|fi|am|hiv|enf|sup|canc|las|burg|hamburg|univ|div|env|trav)ers?$/, "$1ère"],
  [/^(bu|autobu|viru|campu|o|our|mar|tenni|héla|maï|oasi|couscou)s$/, "$1sse"],
  [/^(sud|brut|foot|stop|cap|gaz|huit)s?$/, "$1e"],
  [/^(c|n|intern|bask)ets?$/, "$1ète"],
  [/^(s|d)ix$/, "$1isse"],
  // A final consonant that is silent
  [/^(por|taba|estoma|escro)cs?$/, "$1"],
  [/^(genti|outi|fusi|sourci)ls?$/, "$1"],
  [/^(ner|cer)fs?$/, "$1"],
  // Single words
  [/^est$/, "è"],
  [/^e[uû](e|es|s|t)?$/, "u"],
  [/^femmes?$/, "fame"],
  [/^fils$/, "fisse"],
  [/^sept$/, "sète"],
  [/^clefs?$/, "clé"],
  [/^ao[uû]t$/, "oute"],
  [/^pays/, "péis"],
  [/^second/, "segond"],
  [/^automn/, "autonn"],
  [/^fais(?=[aio])/, "fes"],
  [/^ca$/, "ça"],
  // Abbreviations
  [/^(m|mr|monsieur)$/, "meussieu"],
  [/^mme$/, "madame"],
  [/^dr$/, "docteur"],
  [/^km$/, "kilomètre"],
  [/^kg$/, "kilo"],
  [/^ok$/, "okay"],
];

export function regularizeSpelling(word: string): string {
  const respelling = RESPELLINGS.find(([pattern]) => pattern.test(word));
  return respelling ? word.replace(...respelling) : word;
}
