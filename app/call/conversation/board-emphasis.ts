import type { BoardEntry } from "@/shared/api/calls";
import { findPhrase, type TextRange } from "@/shared/find-phrase";

const QUOTED_TERM = /[“"«]\s*([^“”"«»]+?)\s*[”"»]/;

/** `focus` is the part of the phrase that the note explains. `term` is other French that the note quotes. */
export type BoardSegment = { kind: "plain" | "focus" | "term"; text: string };

/** Finds whole words, an ending written as "-e", or inner letters written as "-ss-". Ambiguous letters match nothing. */
function findTerm(phrase: string, term: string): TextRange | undefined {
  const letters = term.match(/^-(\p{L}+)-?$/u)?.[1];
  if (letters === undefined) {
    return findPhrase(phrase, term);
  }
  // An ending needs a stem of two letters, so that "-e" does not match "je" or "le".
  const pattern = term.endsWith("-") ? `\\p{L}${letters}(?=\\p{L})` : `\\p{L}{2}${letters}(?!\\p{L})`;
  const [match, ...otherMatches] = phrase.matchAll(new RegExp(pattern, "gu"));
  if (!match || otherMatches.length > 0) {
    return undefined;
  }
  const end = match.index + match[0].length;
  return { start: end - letters.length, end };
}

function splitPhrase(phrase: string, focusTerm: string | undefined): BoardSegment[] {
  const range = focusTerm === undefined ? undefined : findTerm(phrase, focusTerm);
  if (!range) {
    return [{ kind: "plain", text: phrase }];
  }
  return [
    { kind: "plain", text: phrase.slice(0, range.start) },
    { kind: "focus", text: phrase.slice(range.start, range.end) },
    { kind: "plain", text: phrase.slice(range.end) },
  ];
}

/** The first term that `note` quotes from `phrase` becomes the focus of both. The quotation marks are removed. */
export function splitBoardEntry({
  phrase,
  note,
}: Pick<BoardEntry, "phrase" | "note">): Record<"phrase" | "note", BoardSegment[]> {
  // Splitting on a pattern with one group puts the quoted terms at the odd indexes.
  const noteSegments = (note ?? "")
    .split(QUOTED_TERM)
    .map<BoardSegment>((text, index) => ({ kind: index % 2 === 1 ? "term" : "plain", text }));
  const focusSegment = noteSegments.find(({ kind, text }) => kind === "term" && findTerm(phrase, text));
  return {
    phrase: splitPhrase(phrase, focusSegment?.text),
    note: noteSegments.map((segment) => (segment === focusSegment ? { ...segment, kind: "focus" } : segment)),
  };
}
