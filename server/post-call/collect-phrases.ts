import { eq } from "drizzle-orm";

import { listBoardEntries } from "@/server/calls/queries";
import type { Database } from "@/server/db/database";
import type { CaptionLineRow } from "@/server/db/schema/calls";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import type { NewPhrase } from "@/server/phrasebook/save-phrases";
import { normalizePhrase } from "@/shared/normalize-text";

async function listPracticedPhrases(db: Database, callId: string): Promise<string[]> {
  const attempts = await db
    .selectDistinct({ targetPhrase: practiceAttempts.targetPhrase })
    .from(practiceAttempts)
    .where(eq(practiceAttempts.callId, callId))
    .orderBy(practiceAttempts.targetPhrase);
  return attempts.map((attempt) => attempt.targetPhrase);
}

function findHintGloss(lines: CaptionLineRow[], phrase: string): string | null {
  const hints = lines.flatMap(({ hint, shownHint }) => [hint, shownHint]).filter((hint) => hint !== null);
  return hints.find((hint) => normalizePhrase(hint.fr) === normalizePhrase(phrase))?.en ?? null;
}

/** Lists what a call adds to the phrasebook: its board entries, fixes and practiced hints. */
export async function collectPhrases(db: Database, callId: string, lines: CaptionLineRow[]): Promise<NewPhrase[]> {
  const boardEntries = await listBoardEntries(db, callId);
  const practicedPhrases = await listPracticedPhrases(db, callId);
  return [
    ...boardEntries.map<NewPhrase>(({ phrase, gloss, note }) => ({ source: "board", phrase, gloss, note })),
    ...lines.flatMap<NewPhrase>(({ fix, fixGloss }) =>
      fix ? { source: "fix", phrase: fix.better, gloss: fixGloss, said: fix.said } : [],
    ),
    ...practicedPhrases.map<NewPhrase>((phrase) => ({ source: "hint", phrase, gloss: findHintGloss(lines, phrase) })),
  ];
}
