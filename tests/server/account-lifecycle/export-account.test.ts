import { describe, expect } from "vitest";

import { it } from "@/tests/server/fixtures";
import { createLearner } from "@/tests/support/test-users";

import { countRowsByTable, insertUserData } from "./user-data";

const EXPORT_PATH_BY_TABLE = {
  board_entries: "calls[0].boardEntries[0].phrase",
  call_summaries: "calls[0].summary.highlights",
  calls: "calls[0].call.id",
  caption_lines: "calls[0].captions[0].fr",
  entitlements: "entitlement.plan",
  goals: "goal.reason",
  media: "media[0].key",
  memory_items: "memoryItems[0].text",
  messages: "messages[0].text",
  phrases: "phrases[0].phrase",
  practice_attempts: "practiceAttempts[0].score",
  reports: "reports[0].reason",
  schedule_slots: "scheduleSlots[0].localTime",
  store_subscriptions: "storeSubscriptions[0].subscriptionId",
  users: "user.email",
};

/** Credentials, counters, and the state of work in progress. */
const UNEXPORTED_TABLES = [
  "auth_tokens",
  "email_codes",
  "free_call_totals",
  "memory_states",
  "push_throttles",
  "push_tickets",
  "push_tokens",
  "queued_rings",
  "rate_limits",
  "recording_parts",
  "rings",
];

describe("GET /me/export", () => {
  it("has a decision for every table", async ({ server }) => {
    const tables = Object.keys(await countRowsByTable(server));

    expect(tables.sort()).toEqual([...Object.keys(EXPORT_PATH_BY_TABLE), ...UNEXPORTED_TABLES].sort());
  });

  it("contains the user's data from every exported table", async ({ server, subscriber }) => {
    await insertUserData(server, subscriber.id);

    const { body } = await subscriber.api.get("/me/export");

    Object.values(EXPORT_PATH_BY_TABLE).forEach((path) => expect(body).toHaveProperty(path));
  });

  it("contains no rows of another user", async ({ server, learner, subscriber }) => {
    await insertUserData(server, subscriber.id);

    const { body } = await learner.api.get("/me/export").expect(200);

    expect(Object.values(body).filter(Array.isArray).flat()).toEqual([]);
  });

  it("refuses exports over the daily limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_EXPORTS_PER_DAY: "1" } }));
    await learner.api.get("/me/export").expect(200);

    const response = await learner.api.get("/me/export");

    expect(response.body.error.limit.name).toBe("exportsPerDay");
  });
});
