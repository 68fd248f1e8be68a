import type { MemoryItemRow } from "@/server/db/schema/memory";
import type { MemoryItem } from "@/shared/api/memory";

export function serializeMemoryItem({ id, kind, topicKey, text, sourceCallId, updatedAt }: MemoryItemRow): MemoryItem {
  return { id, kind, topicKey, text, sourceCallId, updatedAt: updatedAt.toISOString() };
}
