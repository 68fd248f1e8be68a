import type { SlotRow } from "@/server/db/schema/schedule";
import type { Dependencies } from "@/server/dependencies";
import { getUser } from "@/server/users/queries";
import { MAX_RING_DELAY_MS } from "@/shared/ring-rules";

import { listNearbyOccurrences, type Occurrence } from "./occurrences";
import { listQueuedRings, listSlots } from "./queries";

/** `queueDueSlots` applies the same conditions in SQL. */
function canSlotRing(slot: SlotRow, { dueAt, localDate }: Occurrence): boolean {
  return slot.enabled && slot.updatedAt < dueAt && slot.lastQueuedDate !== localDate;
}

/** Returns the due time of the user's next ring. It is in the past while that ring is about to start. */
export async function findNextCallAt(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
): Promise<Date | null> {
  const now = clock.now();
  const { timezone } = await getUser(db, userId);
  // A due ring moves from its slot to the queue, so reading in that order cannot miss it.
  const slots = await listSlots(db, userId);
  const queuedRings = await listQueuedRings(db, userId);

  const occurrences = slots.flatMap((slot) =>
    listNearbyOccurrences(slot, timezone, now).filter((occurrence) => canSlotRing(slot, occurrence)),
  );
  const dueTimesMs = [...occurrences, ...queuedRings]
    .map(({ dueAt }) => dueAt.getTime())
    .filter((dueAtMs) => now.getTime() - dueAtMs <= MAX_RING_DELAY_MS);
  return dueTimesMs.length > 0 ? new Date(Math.min(...dueTimesMs)) : null;
}
