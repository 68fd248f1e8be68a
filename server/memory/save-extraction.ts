import type { Database } from "@/server/db/database";
import type { MemoryItemRow } from "@/server/db/schema/memory";

import type { MemoryFact } from "./extraction-prompt";
import { listMemoryItems } from "./queries";
import { saveMemoryItems } from "./save-memory-items";
import { isSameTopic } from "./validate-extracted-items";

type Extraction = Pick<MemoryItemRow, "sourceCallId" | "updatedAt"> & {
  items: MemoryFact[];
  /** The items that the model was shown. */
  knownItems: MemoryFact[];
};

function includesTopic(items: MemoryFact[], item: MemoryFact): boolean {
  return items.some((candidate) => isSameTopic(candidate, item));
}

/** Stores extracted items, except those whose topic the learner deleted while the model was answering. */
export async function saveExtraction(
  transaction: Database,
  userId: string,
  { items, knownItems, sourceCallId, updatedAt }: Extraction,
): Promise<void> {
  const storedItems = await listMemoryItems(transaction, userId);
  const deletedItems = knownItems.filter((item) => !includesTopic(storedItems, item));
  const newItems = items
    .filter((item) => !includesTopic(deletedItems, item))
    .map((item) => ({ ...item, sourceCallId, updatedAt }));
  await saveMemoryItems(transaction, userId, newItems);
}
