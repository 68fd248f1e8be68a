import fc from "fast-check";

const TEXT_FRAGMENTS = [
  "\0",
  "\uD800",
  "\uDFFF",
  "\u202E",
  "\n",
  " ",
  "%",
  "\\",
  "'",
  "é",
  "😀",
  "a",
  "1",
  "__proto__",
];
const EXTREME_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 2 ** 63, 1e308];

const malformedText = fc.oneof(
  { arbitrary: fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), maxLength: 6 }), weight: 3 },
  { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
  { arbitrary: fc.constantFrom(...EXTREME_NUMBERS.map(String), "9".repeat(40), "Mars/Olympus"), weight: 1 },
);

const malformedValue = fc.oneof(
  { arbitrary: malformedText, weight: 3 },
  { arbitrary: fc.constantFrom(...EXTREME_NUMBERS, null, undefined), weight: 1 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

/** Generates copies of `value` with one part replaced. The other parts stay valid, so many copies pass validation. */
export function corruptValue(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== "object" || value === null) {
    return malformedValue;
  }
  const copies = Object.entries(value).map(([key, part]) =>
    corruptValue(part).map((corruptedPart) => Object.assign(structuredClone(value), { [key]: corruptedPart })),
  );
  return fc.oneof({ arbitrary: fc.oneof(...copies), weight: 9 }, { arbitrary: malformedValue, weight: 1 });
}

/** Generates copies of `bytes` that are truncated, or that have a few bytes overwritten. */
export function corruptBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const index = fc.nat(bytes.length - 1);
  const overwrites = fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1 }).map((entries) => new Map(entries));
  return fc.oneof(
    index.map((length) => bytes.subarray(0, length)),
    overwrites.map((byteByIndex) => bytes.map((byte, byteIndex) => byteByIndex.get(byteIndex) ?? byte)),
  );
}

/** Percent-encoded text, or a sequence that cannot be decoded. */
export const malformedUrlComponent = fc.oneof(
  { arbitrary: malformedText.map((text) => Buffer.from(text).toString("hex").replace(/../g, "%$&")), weight: 3 },
  { arbitrary: fc.constantFrom("%", "%C3%28", "%ED%A0%80"), weight: 1 },
);
