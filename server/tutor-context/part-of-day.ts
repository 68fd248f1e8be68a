import { convertToLocalTime } from "@/server/local-time";

import type { LearnerData } from "./tutor-context";

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getPartOfDay(time: Date, timezone: string): LearnerData["partOfDay"] {
  const { hour } = convertToLocalTime(time, timezone);
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return "evening";
  }
  return hour < AFTERNOON_START_HOUR ? "morning" : "afternoon";
}
