// The phonemes merge sounds that speakers and transcribers do not keep apart: é and è, the two sounds of o and of eu,
// and the nasals of "un" and "in". A, I and O stand for the three nasal vowels.

const VOWELS = "aeiouyàâäéèêëîïôöùûü";
const VOWEL = `[${VOWELS}]`;
const CONSONANT = `[^${VOWELS}]`;
/** The end of the word, before any plural mark. */
const END = "(?=[sx]?$)";
/** An n or m that makes the preceding vowel nasal. */
const NASAL = `(?:n(?![nh${VOWELS}])|m(?![mnh${VOWELS}]))`;
/** Matches only where the word has had a vowel. */
const AFTER_SYLLABLE = `(?<=${VOWEL}.*)(?<!^qu)`;

/** At each position of a word, the first rule that matches gives the phonemes. */
const RULE_TABLE: [pattern: string, phonemes: string][] = [
  // Endings
  [`(?<=^${CONSONANT}?)es$`, "e"],
  [`${AFTER_SYLLABLE}es?$`, ""],
  [`${AFTER_SYLLABLE}er${END}`, "e"],
  [`e[dtz]${END}`, "e"],
  [`(?<=sp)ect${END}`, "e"],
  [`(?<=n)ct?${END}`, ""],
  [`(?<=[cs])t${END}`, "t"],
  [`(?<=m)b${END}`, ""],
  ["ss$", "s"],
  ["(?<=.)[dgpt]*[dgptsxz]$", ""],

  // Vowels before the glide of "fille"
  [`[aâ]i(?:ll|l${END})`, "aj"],
  [`(?:eu|oe|ue)i(?:ll|l${END})`, "øj"],
  [`ei(?:ll|l${END})`, "ej"],
  ["(?<=^[vml]?|tranqu)ill", "il"],
  [`ou(?:ill|il${END})`, "uj"],
  ["ill", "ij"],

  // Nasal vowels
  ["emm(?=ent$)", "am"],
  ["^e(?:m(?=m)|n(?=nu))", "A"],
  [`oi${NASAL}`, "wI"],
  [`(?<=[iéy])en(?=s?$|t[sô]?|dr|v)`, "I"],
  [`um${END}(?<!parfum)`, "om"],
  [`(?:ai|ei|[iîyu])${NASAL}`, "I"],
  [`(?:ao|[ae])${NASAL}`, "A"],
  [`o${NASAL}`, "O"],

  // Oral vowels
  ["ayes?$", "e"],
  [`[ae]y(?=${VOWEL})`, "ej"],
  [`oy(?=${VOWEL})`, "waj"],
  [`uy(?=${VOWEL})`, "yij"],
  ["e?au", "o"],
  ["[ae][iîy]", "e"],
  ["o[iîyê]", "wa"],
  ["o[uùû]", "u"],
  ["o?e[uû]", "ø"],
  ["[éèêë]", "e"],
  [`(?<=[iué])(?<![qg]u)e(?=[mr]${VOWEL})`, ""],
  ["(?<=^r)e(?=ss)|(?<=^d)e(?=sso?us)", "ø"],
  // An unaccented e is open before two consonants, unless they start the next syllable together.
  [`^e|e(?=x|${CONSONANT}$|(?![bcdfgptv][lr]|[cpt]h|gn)${CONSONANT}{2})`, "e"],
  ["e", "ø"],
  ["[aàâä]", "a"],
  ["[iîïy]", "i"],
  ["[oôö]", "o"],
  ["[uùûü]", "y"],

  // Consonants
  ["ch(?=[lnr])", "k"],
  ["s?ch|sh", "ʃ"],
  ["ph", "f"],
  ["gn", "ni"],
  ["(?:cc|xc)(?=[eéèêiîy])", "ks"],
  ["s?c(?=[eéèêiîy])|ç", "s"],
  ["c?qu?|ck|cc?", "k"],
  ["[gj]e(?=[aâoô])|g(?=[eéèêiîy])|j", "ʒ"],
  ["gu(?=[eéèêiîy])", "g"],
  [`(?<=${VOWEL})s(?=${VOWEL})`, "z"],
  ["(?<=[^sxé])t(?=ion|iel|ieu|ien[ct])", "s"],
  ["(?<=m)p(?=t)", ""],
  ["x(?=ième)", "z"],
  ["x", "ks"],
  ["h", ""],
];

const RULES = RULE_TABLE.map(([pattern, phonemes]) => ({ pattern: new RegExp(pattern, "y"), phonemes }));

function matchRule(word: string, index: number): { letterCount: number; phonemes: string } {
  for (const { pattern, phonemes } of RULES) {
    pattern.lastIndex = index;
    if (pattern.test(word)) {
      return { letterCount: pattern.lastIndex - index, phonemes };
    }
  }
  return { letterCount: 1, phonemes: word.charAt(index) };
}

/** Converts a lowercase word with a regular French spelling to phonemes. */
export function applySoundRules(word: string): string {
  let wordPhonemes = "";
  for (let index = 0; index < word.length;) {
    const { letterCount, phonemes } = matchRule(word, index);
    wordPhonemes += phonemes;
    index += letterCount;
  }
  return wordPhonemes.replace(/([bdfgklmnprstz])\1/g, "$1");
}
