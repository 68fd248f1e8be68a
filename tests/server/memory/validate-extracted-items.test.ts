import fc from "fast-check";
import { describe, expect, it } from "vitest";

import type { ExtractedItem, MemoryFact } from "@/server/memory/extraction-prompt";
import type { TranscriptLine } from "@/server/memory/transcript";
import { validateExtractedItems } from "@/server/memory/validate-extracted-items";

const TRANSCRIPT: TranscriptLine[] = [
  { speaker: "tutor", text: "Et ton frère Tom ?" },
  { speaker: "learner", text: "Ma sœur s’appelle Léa." },
  { speaker: "learner", text: "Elle a, euh, trente ans." },
  { speaker: "learner", text: "J’ai allé à Nantes.", fix: { said: "J’ai allé", better: "Je suis allée" } },
];
const ITEM: ExtractedItem = {
  quote: "ma soeur s'appelle Lea",
  kind: "person",
  topicKey: "sister-lea",
  text: "Your sister is called Léa",
  eventDate: null,
};

function validateItem(overrides: Partial<ExtractedItem>): MemoryFact | undefined {
  return validateExtractedItems([{ ...ITEM, ...overrides }], TRANSCRIPT, "2027-01-13")[0];
}

describe("validateExtractedItems", () => {
  it("keeps at most five items", () => {
    const items = Array.from({ length: 8 }, (_, index) => ({ ...ITEM, topicKey: `topic-${index}` }));

    expect(validateExtractedItems(items, TRANSCRIPT, "2027-01-13")).toHaveLength(5);
  });

  it("joins two facts of one topic", () => {
    const items = [ITEM, { ...ITEM, topicKey: "Sister Léa", text: "Léa is thirty." }];

    expect(validateExtractedItems(items, TRANSCRIPT, "2027-01-13")).toMatchObject([
      { text: "Your sister is called Léa. Léa is thirty" },
    ]);
  });

  it("truncates a text over 300 characters at a word", () => {
    expect(validateItem({ text: "sister ".repeat(50) })?.text).toBe(`${"sister ".repeat(41)}sister…`);
  });

  it.each([
    ["quotation marks", "« Ma sœur s’appelle Léa »"],
    ["a filler omitted", "Elle a trente ans"],
    ["a number in digits", "Elle a 30 ans"],
    ["two lines joined", "Ma sœur s’appelle Léa... Elle a trente ans"],
    ["the error corrected", "Je suis allée à Nantes"],
  ])("accepts a quote with %s", (_description, quote) => {
    expect(validateItem({ quote })).toBeDefined();
  });

  it.each(["Sister Léa", "sister_lea", " SISTER-LEA "])("normalizes the topic key %j", (topicKey) => {
    expect(validateItem({ topicKey })?.topicKey).toBe("sister-lea");
  });

  it.each([
    ["quotes only the tutor", { quote: "ton frère Tom" }],
    ["has an invented quote", { quote: "Ma sœur habite à Paris" }],
    ["quotes part of a word", { quote: "rente" }],
    ["has an empty quote", { quote: "" }],
    ["has no topic", { topicKey: "?" }],
    ["has no text", { text: " " }],
  ])("discards an item that %s", (_description, overrides) => {
    expect(validateItem(overrides)).toBeUndefined();
  });

  it.each([
    ["2027-01-13", "2027-01-13"],
    ["Thursday 2027-01-14", "2027-01-14"],
    ["2027-01-14T10:00:00", "2027-01-14"],
    ["2027-01-12", null],
    ["2027-02-30", null],
    ["Thursday", null],
  ])("turns the event date %j into %j", (eventDate, expectedDate) => {
    expect(validateItem({ eventDate })?.eventDate).toBe(expectedDate);
  });

  it("does not change a topic key that the model reuses", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), (suffix) => {
      const topicKey = validateItem({ topicKey: `sister ${suffix}` })?.topicKey;

      expect(validateItem({ topicKey })?.topicKey).toBe(topicKey);
    });
    fc.assert(property, { seed: 1 });
  });
});
