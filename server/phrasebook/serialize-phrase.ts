import type { PhraseRow } from "@/server/db/schema/phrases";
import type { Phrase } from "@/shared/api/phrases";

import { classifyStrength } from "./review-schedule";

export function serializePhrase(row: PhraseRow): Phrase {
  return {
    id: row.id,
    phrase: row.phrase,
    gloss: row.gloss,
    note: row.note,
    source: row.source,
    said: row.said,
    strength: classifyStrength(row.stabilityDays),
    dueAt: row.dueAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
