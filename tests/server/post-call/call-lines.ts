import fc from "fast-check";

import type { CallLine } from "@/server/post-call/call-statistics";

export function buildLine(overrides: Partial<CallLine> = {}): CallLine {
  return { speaker: "user", fr: "Ça va bien.", language: "fr", turnDurationMs: 1, fix: null, ...overrides };
}

export const linesArbitrary = fc.array(
  fc.record<CallLine>({
    speaker: fc.constantFrom("user", "tutor"),
    fr: fc.string(),
    language: fc.constantFrom("fr", "en", null),
    turnDurationMs: fc.nat(60_000),
    fix: fc.option(fc.record({ said: fc.string(), better: fc.string() })),
  }),
  { maxLength: 40, size: "max" },
);
