import type { Database } from "@/server/db/database";
import type { MemoryItemRow } from "@/server/db/schema/memory";

import type { KnownItem } from "./extraction-prompt";
import { listMemoryItems } from "./queries";
import { saveMemoryItems } from "./save-memory-items";
import type { ValidItem } from "./validate-extracted-items";

type Extraction = Pick<MemoryItemRow, "sourceCallId" | "updatedAt"> & {
  items: ValidItem[];
  /** The items that the model was shown. */
  knownItems: KnownItem[];
};

function includesTopic(items: KnownItem[], { kind, topicKey }: KnownItem): boolean {
  return items.some((item) => item.kind === kind && item.topicKey === topicKey);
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
