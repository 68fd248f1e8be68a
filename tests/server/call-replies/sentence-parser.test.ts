import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseSentenceEvents } from "@/server/call-replies/sentence-parser";
import { buildCallReplyOutput } from "@/tests/support/call-reply-output";

const listEventTypes = (jsonPrefix: string): string[] => parseSentenceEvents(jsonPrefix).map(({ type }) => type);

describe("parseSentenceEvents", () => {
  it("returns nothing while the spoken text is open", () => {
    expect(parseSentenceEvents('{"say":[{"lang":"fr","text":"Il a dit \\"')).toEqual([]);
  });

  it("returns the spoken text as soon as its string closes", () => {
    expect(parseSentenceEvents('{"say":[{"lang":"fr","text":"Bonjour !"')).toEqual([
      { type: "spoken_text", index: 0, language: "fr", text: "Bonjour !" },
    ]);
  });

  it("withholds the sentence until its board entry is complete", () => {
    const prefix =
      '{"say":[{"lang":"fr","text":"Oui.","translation":"Yes.","board":{"phrase":"oui","gloss":"yes","note":"A';

    expect(listEventTypes(prefix)).toEqual(["spoken_text"]);
    expect(listEventTypes(`${prefix} tip"`)).toEqual(["spoken_text", "sentence"]);
  });

  it("accepts any key order and whitespace", () => {
    const json = '\n{ "hint": {}, "say": [ { "board": null, "translation": "Yes.", "text": "Oui.", "lang": "fr" }';

    expect(listEventTypes(json)).toEqual(["spoken_text", "sentence"]);
  });

  it("captions an English sentence with its French", () => {
    const json = '{"say":[{"lang":"en","text":"Listen.","translation":"Écoute.","board":null}';

    expect(parseSentenceEvents(json)[1]).toMatchObject({ sentence: { language: "en", fr: "Écoute.", en: "Listen." } });
  });

  it.each(['Sure! "Bonjour"', '{"say":"Bonjour"}', '{"say":[{"lang":"fr","text":"{\\"fr\\":\\"Bonjour\\"}"'])(
    "speaks nothing from %s",
    (json) => {
      expect(parseSentenceEvents(json)).toEqual([]);
    },
  );

  it("never changes an event when more of the output arrives", () => {
    const text = fc
      .string({ unit: fc.constantFrom("a", "é", " ", '"', "\\", "]", ",", "\n", "\u000B", "😀") })
      .map((value) => `a${value}`);
    const board = fc.option(fc.record({ phrase: text, gloss: text, note: fc.option(text) }));
    const sentence = fc.record({ lang: fc.constantFrom("fr", "en"), text, translation: text, board });

    fc.assert(
      fc.property(fc.array(sentence, { maxLength: 3 }), fc.nat(2), fc.nat(), (sentences, indentation, offset) => {
        const json = JSON.stringify(buildCallReplyOutput(sentences), null, indentation);
        const earlyEvents = parseSentenceEvents(json.slice(0, offset % json.length));
        const finalEvents = parseSentenceEvents(json);

        expect(finalEvents).toHaveLength(2 * sentences.length);
        expect(finalEvents.slice(0, earlyEvents.length)).toEqual(earlyEvents);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
