import { describe, expect, it } from "vitest";

import { deduplicateInterests, extractInterests, extractName } from "@/shared/onboarding-questions";

describe("extractName", () => {
  it.each([
    ["  Mary   Jane ", "Mary Jane"],
    ["Hi, I’m Maya!", "Maya"],
    ["MY NAME IS Maya.", "Maya"],
    ["je m'appelle Zoé", "Zoé"],
    ["Imani", "Imani"],
    ["Maya. ", "Maya"],
    ["Maya !", "Maya"],
    ["i'm marie-ève", "Marie-Ève"],
    ["de Vries", "de Vries"],
    ["J.R.", "J.R."],
    ["美咲", "美咲"],
  ])("reads %j as %j", (text, expectedName) => {
    expect(extractName(text)).toBe(expectedName);
  });
});

describe("extractInterests", () => {
  it("splits a sentence into capitalized interests", () => {
    expect(extractInterests("I love jazz, board games and  cooking.")).toEqual(["Jazz", "Board games", "Cooking"]);
  });
});

describe("deduplicateInterests", () => {
  it("keeps the first spelling", () => {
    expect(deduplicateInterests(["Cinéma", "Food", "CINEMA"])).toEqual(["Cinéma", "Food"]);
  });
});
