import { fireEvent, screen } from "@testing-library/react-native";

import { describeSource } from "@/app/memory/describe-source";
import { MemoryScreen } from "@/app/memory/memory-screen";
import type { MemoryItem } from "@/shared/api/memory";
import { createErrorResponse } from "@/tests/app/support/fake-api";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

const PERSON_ITEM: MemoryItem = {
  id: "33333333-3333-4333-8333-333333333333",
  kind: "person",
  topicKey: "sister-lea",
  text: "Your sister Léa is thirty",
  sourceCallId: "44444444-4444-4444-8444-444444444444",
  updatedAt: "2027-01-11T12:00:00.000Z",
};
const PREFERENCE_ITEM: MemoryItem = {
  ...PERSON_ITEM,
  id: "55555555-5555-4555-8555-555555555555",
  kind: "preference",
  text: "You like films",
};
const DELETE_ROUTE = `DELETE /memory-items/${PERSON_ITEM.id}`;
const DELETE_LABEL = "Delete “Your sister Léa is thirty”";

function renderMemory(memoryItems: MemoryItem[]): Promise<RenderedScreen> {
  return renderScreen("Memory", MemoryScreen, { routes: { "GET /memory-items": { memoryItems } } });
}

async function deletePersonItem(): Promise<void> {
  fireEvent.press(await screen.findByLabelText(DELETE_LABEL));
  await pressButton("Delete");
}

describe("MemoryScreen", () => {
  it("has a section for each kind with items, people first", async () => {
    await renderMemory([PREFERENCE_ITEM, PERSON_ITEM]);
    await screen.findByText(PERSON_ITEM.text);

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

    expect(headings).toEqual(["What Camille remembers", "People", "Preferences"]);
  });

  it("offers a call when there are no items", async () => {
    await renderMemory([]);

    expect(await screen.findByRole("button", { name: "Call now" })).toBeEnabled();
  });

  it.each([
    [204, new Response(null, { status: 204 })],
    [404, createErrorResponse(404, "not_found")],
  ])("removes an item whose deletion is answered with %i", async (_status, response) => {
    const { api } = await renderMemory([PREFERENCE_ITEM, PERSON_ITEM]);
    await screen.findByText(PERSON_ITEM.text);
    Object.assign(api.routes, { [DELETE_ROUTE]: response, "GET /memory-items": { memoryItems: [PREFERENCE_ITEM] } });

    await deletePersonItem();

    expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
    expect(screen.queryByText(PERSON_ITEM.text)).toBeNull();
  });

  it("reports a failed deletion", async () => {
    const { api } = await renderMemory([PERSON_ITEM]);
    api.routes[DELETE_ROUTE] = createErrorResponse(500, "internal_error");

    await deletePersonItem();

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });

  it("disables deletion offline", async () => {
    const { api } = await renderMemory([PERSON_ITEM]);
    await screen.findByText(PERSON_ITEM.text);

    await api.setOffline(true);

    expect(screen.getByLabelText(DELETE_LABEL)).toBeDisabled();
  });

  it("loads again after an error", async () => {
    const { api } = await renderScreen("Memory", MemoryScreen);
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    api.routes["GET /memory-items"] = { memoryItems: [PERSON_ITEM] };

    fireEvent.press(retryButton);

    expect(await screen.findByText(PERSON_ITEM.text)).toBeOnTheScreen();
  });
});

describe("describeSource", () => {
  it.each([
    [{ updatedAt: "2027-01-13T08:30:00Z" }, "From today’s call"],
    [{ updatedAt: "2027-01-11T12:00:00Z" }, "From Monday’s call"],
    [{ updatedAt: "2027-01-06T12:00:00Z" }, "From your call on January 6"],
    [{ updatedAt: "2027-01-11T12:00:00Z", sourceCallId: null }, "From Monday’s messages"],
  ])("describes %j as %j on Wednesday, January 13", (overrides, expectedText) => {
    expect(describeSource({ ...PERSON_ITEM, ...overrides }, new Date("2027-01-13T09:00:00Z"))).toBe(expectedText);
  });
});
