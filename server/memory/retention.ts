import type { MemoryItemRow } from "@/server/db/schema/memory";

const MAX_WEEK_ITEMS = 12;
const MAX_LONG_TERM_ITEMS = 100;

type RetainedFields = Pick<MemoryItemRow, "kind" | "eventDate" | "isFollowedUp">;

function isAwaitingFollowUp({ eventDate, isFollowedUp }: RetainedFields): boolean {
  return eventDate !== null && !isFollowedUp;
}

/**
 * Returns the items over the limits. `items` must be newest first. A dated plan is evicted last, because a few calls
 * would otherwise evict it before its day.
 */
export function selectEvictedItems<Item extends RetainedFields>(items: Item[]): Item[] {
  const weekItems = items.filter((item) => item.kind === "week");
  const longTermItems = items.filter((item) => item.kind !== "week");
  const weekItemsByPriority = [
    ...weekItems.filter(isAwaitingFollowUp),
    ...weekItems.filter((item) => !isAwaitingFollowUp(item)),
  ];
  return [...weekItemsByPriority.slice(MAX_WEEK_ITEMS), ...longTermItems.slice(MAX_LONG_TERM_ITEMS)];
}
