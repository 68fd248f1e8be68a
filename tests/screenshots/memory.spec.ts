import { saveMemoryItems } from "@/server/memory/save-memory-items";
import type { MemoryKind } from "@/shared/api/memory";
import { DAY_MS } from "@/shared/durations";
import { test } from "@/tests/e2e/support/fixtures";
import { openYouRow } from "@/tests/e2e/support/user-actions";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { createSubscriber } from "@/tests/support/test-users";

import { captureQueryStates } from "./capture-query-states";
import { captureScreen } from "./capture-screen";

const ITEMS: [kind: MemoryKind, text: string, ageDays: number][] = [
  ["person", "Your sister Léa is thirty", 2],
  ["person", "Your partner Julien is from Lyon", 20],
  ["week", "You walked by the river with Léa", 0],
  [
    "week",
    "You leave for Lyon on Saturday, January 16, to meet Julien’s parents and grandmother for the first time",
    2,
  ],
  ["goal", "You want to give a toast at dinner", 12],
  ["preference", "You like old French films", 4],
];

test("memory items", async ({ page, context, server, openApp }) => {
  const user = await createSubscriber(server);
  const call = await insertFinishedCall(server, user.id);
  const items = ITEMS.map(([kind, text, ageDays]) => ({
    kind,
    text,
    topicKey: text,
    sourceCallId: kind === "preference" ? null : call.id,
    updatedAt: new Date(server.clock.now().getTime() - ageDays * DAY_MS),
  }));
  await saveMemoryItems(server.db, user.id, items);
  await openApp(user);
  await openYouRow(page, "What Camille remembers");
  await page.getByText("Your sister Léa is thirty").waitFor();
  await captureScreen(page, "memory");

  await page.getByRole("button", { name: "Delete “Your sister" }).click();
  await captureScreen(page, "memory-delete");

  await page.getByRole("button", { name: "Keep it" }).click();
  await context.setOffline(true);
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "memory-offline");
});

test("memory without items", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server));
  await captureQueryStates(page, {
    name: "memory",
    rowLabel: "What Camille remembers",
    urlPattern: /\/memory-items/,
    emptyTitle: "No notes yet",
  });
});
