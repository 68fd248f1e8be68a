/** A name and a goal at their maximum lengths, 40 and 200 characters. */
export const LONG_PROFILE = {
  displayName: "Maximiliana Wolfeschlegelstein-Hausenber",
  reason:
    "Talk with my partner’s whole family in Lyon over a long Sunday lunch, follow their jokes, tell my own stories, and finally thank his grandmother properly for every recipe she has sent us over the year",
};
