import type { TutorId } from "./characters";

export type Topic = {
  /** Completes "Loves …". Null for a topic that is a goal and not a pastime. */
  pastime: string | null;
  /** What the tutor offers a learner whose reason mentions the topic. */
  benefit: string;
  /** Lowercase and without accents. Each also matches its plural in -s. */
  keywords: string[];
};

function defineTopic(pastime: string | null, benefit: string, keywordList: string): Topic {
  return { pastime, benefit, keywords: keywordList.split(", ") };
}

/** The topics that each tutor is matched for. The card shows the benefit of the first that the reason mentions. */
export const TUTOR_TOPICS: Record<TutorId, Topic[]> = {
  camille: [
    defineTopic(
      null,
      "Helps you talk with a loved one",
      "someone i love, in love, romance, dating, partner, girlfriend, boyfriend, wife, husband, fiance, fiancee, amour",
    ),
    defineTopic(null, "Knows Paris street by street", "paris, parisian"),
    defineTopic("films", "Gets you ready for films in French", "film, movie, cinema, tv, series"),
    defineTopic("books", "Gets you ready to read in French", "books, read, reading, novel, literature, poetry, livre"),
    defineTopic(
      "art",
      "Gives you the words to talk about art",
      "art, painting, drawing, museum, photography, theatre, theater",
    ),
  ],
  bernard: [
    defineTopic(
      null,
      "Gets you ready for family dinners",
      "family, famille, in law, relative, parent, mother, father, grandparent, grandmother, grandfather, grandchildren, children, kid",
    ),
    defineTopic(null, "Knows every good table in Lyon", "lyon"),
    defineTopic(
      "food",
      "Teaches the French of kitchens and menus",
      "food, cook, cooking, baking, cuisine, wine, cheese, restaurant, pastry",
    ),
    defineTopic("history", "Brings the history of France to life", "history, histoire, heritage, castle, genealogy"),
  ],
  karim: [
    defineTopic(null, "Knows Marseille and the south coast", "marseille, provence, riviera, south of france"),
    defineTopic(
      "travel",
      "Gets you ready for your next trip",
      "travel, traveling, travelling, trip, holiday, vacation, voyage, voyager",
    ),
    defineTopic(
      "sports",
      "Gives you the words to talk about sports",
      "sport, football, soccer, rugby, tennis, basketball, running, cycling, swimming, fitness, yoga",
    ),
    defineTopic(
      "the outdoors",
      "Teaches French for trails and harbors",
      "outdoor, nature, hiking, sailing, camping, climbing, skiing, surfing, randonnee",
    ),
  ],
  maude: [
    defineTopic(null, "Gets you ready for life in Canada", "canada, canadian, quebec, quebecois, montreal, ottawa"),
    defineTopic("games", "Gets you ready to play in French", "game, gaming, videogame, chess, puzzle, jeux"),
    defineTopic(
      "technology",
      "Speaks the French of the tech world",
      "technology, technologie, tech, computer, coding, programming, software, science",
    ),
  ],
  awa: [
    defineTopic(null, "Opens up French-speaking Africa", "africa, african, afrique, senegal, dakar"),
    defineTopic(
      "music",
      "Helps you follow songs in French",
      "music, musique, song, singing, jazz, rap, guitar, piano, concert, dance, dancing",
    ),
    defineTopic(
      "the news",
      "Helps you follow the news in French",
      "news, politics, journalism, radio, podcast, current affairs, actualite",
    ),
    defineTopic("fashion", "Gives you the words to talk about fashion", "fashion, clothes, couture, sewing, la mode"),
    defineTopic("culture", "Shows you the French-speaking world", "culture, cultural"),
  ],
  thomas: [
    defineTopic(null, "Gets you ready for the speaking exam", "exam, examen, test, delf, dalf, tcf, tef, gcse"),
    defineTopic(
      null,
      "Gets you ready for French at work",
      "work, job, career, business, colleague, client, interview, travail",
    ),
    defineTopic(
      null,
      "Gets you ready to study in French",
      "study, studies, studying, school, university, college, etude",
    ),
    defineTopic(null, "Knows Belgium inside out", "belgium, belgian, belgique, brussels, bruxelles"),
    defineTopic("comics", "Gets you ready for comics in French", "comic, manga, tintin, asterix, bd, bande dessinee"),
    defineTopic("languages", "Shows you how French really works", "languages, linguistics, grammar, translation"),
  ],
};
