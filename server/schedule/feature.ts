import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { ApiError } from "@/server/http/api-error";
import { parseInput } from "@/server/http/parse-request";
import { type Schedule, scheduleRequestSchema, type Slot } from "@/shared/api/schedule";
import { MAX_SLOT_COUNT, MIN_SLOT_SPACING_MINUTES, validateSchedule } from "@/shared/schedule-rules";

import { findNextCallAt } from "./next-call";
import { listSlots, replaceSlots, serializeSlot } from "./queries";

function requireValidSchedule(slots: Slot[]): void {
  const violation = validateSchedule(slots);
  if (violation?.code === "slot_limit") {
    throw new ApiError(violation.code, `slotCount=${slots.length} exceeds maxSlotCount=${MAX_SLOT_COUNT}`);
  }
  if (violation?.code === "slot_spacing") {
    const message = `slotIndexes=${violation.slotIndexes} are closer than minSpacingMinutes=${MIN_SLOT_SPACING_MINUTES}`;
    throw new ApiError(violation.code, message);
  }
}

async function loadSchedule(dependencies: Dependencies<"db" | "clock">, userId: string): Promise<Schedule> {
  const slots = await listSlots(dependencies.db, userId);
  const nextCallAt = await findNextCallAt(dependencies, userId);
  return { slots: slots.map(serializeSlot), nextCallAt: nextCallAt?.toISOString() ?? null };
}

export function createScheduleFeature(dependencies: Dependencies<"db" | "clock">): Feature {
  const router = Router();

  router.get("/schedule", async (_request, response) => {
    response.json(await loadSchedule(dependencies, getUserId(response)));
  });

  router.put("/schedule", async (request, response) => {
    const userId = getUserId(response);
    const { slots } = parseInput(scheduleRequestSchema, request.body);
    requireValidSchedule(slots);
    await replaceSlots(dependencies, userId, slots);
    response.json(await loadSchedule(dependencies, userId));
  });

  return { router };
}
