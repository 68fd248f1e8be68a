function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

// Each set has its French words first, then its English words.

export const DETERMINERS = createWordSet(`
  le la les l' un une des du au aux ce cet cette ces mon ma mes ton ta tes son sa ses notre nos votre vos leur leurs
  quel quelle quels quelles chaque quelque quelques plusieurs
  the a an my your our their its every`);

export const PREPOSITIONS = createWordSet(`
  à de d' en dans sur sous avec sans pour par chez vers entre contre depuis pendant avant après devant derrière parmi
  selon malgré sauf comme
  to of with without for from at in into about near during until than`);

export const CONJUNCTIONS = createWordSet(`
  et ou mais car ni que qu' qui dont où quand lorsque puisque parce si puis
  and but or because if when while although which`);

export const SUBJECT_PRONOUNS = createWordSet(`
  je tu il on ils
  i he she we they i'm i've i'll i'd he's she's it's we're you're they're there's that's`);

/** Subjects that are also stressed or object pronouns. */
export const AMBIGUOUS_FRENCH_PRONOUNS = createWordSet("elle elles nous vous");
export const AMBIGUOUS_ENGLISH_PRONOUNS = createWordSet("you it");
export const REFLEXIVE_PRONOUNS = createWordSet("me te se");

export const AUXILIARIES = createWordSet(`
  ai as a avons avez ont avais avait avions aviez avaient suis es est sommes êtes sont étais était étions étiez étaient
  vais vas va allons allez vont
  am is are was were have has had will would can could should`);

/** Words of other classes that a sentence cannot end with. */
export const WORDS_NEEDING_COMPLEMENT = createWordSet("très ne voudrais aimerais dois faut very");

/** Adverbs that can end a sentence, but open one when they come first. */
export const CONNECTIVES = createWordSet("alors donc ensuite ben so then well");

export function isFiller(word: string): boolean {
  return /^(h?eu+h+|heu+|euh?m+|bah|hu?m+|u+m+|u+h+m*|erm?)$/.test(word);
}
