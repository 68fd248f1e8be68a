import { listCaptions, listFinishedCalls } from "@/server/calls/queries";
import type { Database } from "@/server/db/database";
import type { CallRow, CaptionLineRow } from "@/server/db/schema/calls";
import type { UserRow } from "@/server/db/schema/users";
import { updateUser } from "@/server/users/queries";
import type { CallSummary } from "@/shared/api/call-summary";

import { calculateLevel } from "./calculate-level";

const CALLS_PER_GROUP = 3;

/** If `endedCall` completes a group of three calls, recomputes the user's level and starts the next group. */
export async function adjustLevel(
  transaction: Database,
  user: UserRow,
  endedCall: CallRow,
): Promise<CallSummary["levelChange"]> {
  const latestCalls = await listFinishedCalls(transaction, user.id, { limit: CALLS_PER_GROUP });
  const groupCalls = latestCalls.filter((call) => call.startedAt >= user.levelGroupStartedAt);
  if (groupCalls.length < CALLS_PER_GROUP) {
    return null;
  }
  const lines: CaptionLineRow[] = [];
  for (const call of groupCalls) {
    lines.push(...(await listCaptions(transaction, call.id)));
  }
  const level = calculateLevel(user.level, lines);
  // The added millisecond excludes `endedCall` from the next group.
  const levelGroupStartedAt = new Date(endedCall.startedAt.getTime() + 1);
  await updateUser(transaction, user.id, { level, levelGroupStartedAt });
  return level === user.level ? null : { from: user.level, to: level };
}
