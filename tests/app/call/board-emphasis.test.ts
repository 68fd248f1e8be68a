import { splitBoardEntry } from "@/app/call/conversation/board-emphasis";

function bracketFocus(phrase: string, note: string | null): string {
  const segments = splitBoardEntry({ phrase, note }).phrase;
  return segments.map(({ kind, text }) => (kind === "focus" ? `[${text}]` : text)).join("");
}

describe("splitBoardEntry", () => {
  it.each([
    ["Je suis fatiguée.", "Add an “-e”.", "Je suis fatigué[e]."],
    ["le poisson", "Hiss the “-ss-”.", "le poi[ss]on"],
    ["J’ai faim.", `Not "je suis" but "j'ai".`, "[J’ai] faim."],
    ["Je ne sais pas.", "The « ne » often disappears.", "Je [ne] sais pas."],
  ])("marks %s with the note %s as %s", (phrase, note, expected) => {
    expect(bracketFocus(phrase, note)).toBe(expected);
  });

  it.each([
    ["an ending that occurs twice", "Add an “-e”."],
    ["a part of a word", "The masculine is “grand”."],
    ["an unclosed quotation", "Say “grande."],
    ["no note", null],
  ])("marks nothing for %s", (_description, note) => {
    expect(bracketFocus("La grande plage", note)).toBe("La grande plage");
  });

  it("distinguishes the focus from the note's other French", () => {
    const { note } = splitBoardEntry({ phrase: "J’ai faim.", note: "Say “j’ai”, not “je suis”." });

    expect(note).toEqual([
      { kind: "plain", text: "Say " },
      { kind: "focus", text: "j’ai" },
      { kind: "plain", text: ", not " },
      { kind: "term", text: "je suis" },
      { kind: "plain", text: "." },
    ]);
  });
});
