import { fireEvent, screen } from "@testing-library/react-native";

import { PhrasebookScreen } from "@/app/phrasebook/phrasebook-screen";
import type { Phrase, PhrasePage } from "@/shared/api/phrases";
import { flushUpdates } from "@/tests/app/support/device-state";
import {
  createErrorResponse,
  createPendingResponse,
  type FakeRequest,
  type FakeRoutes,
} from "@/tests/app/support/fake-api";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton, pressText } from "@/tests/app/support/user-actions";

const FIRST_PHRASE: Phrase = {
  id: "33333333-3333-4333-8333-333333333333",
  phrase: "Je suis fatiguée.",
  gloss: "I’m tired.",
  note: null,
  source: "fix",
  said: "J’ai fatigué.",
  strength: "new",
  dueAt: "2027-01-16T12:00:00.000Z",
  createdAt: "2027-01-11T12:00:00.000Z",
};
const SECOND_PHRASE: Phrase = {
  ...FIRST_PHRASE,
  id: "44444444-4444-4444-8444-444444444444",
  phrase: "C’était délicieux.",
  gloss: "That was delicious.",
};

function buildPage(phrases: Phrase[], overrides: Partial<PhrasePage> = {}): PhrasePage {
  return { phrases, totalCount: phrases.length, duePhrases: [], nextCursor: null, ...overrides };
}

async function renderPhrasebook(reply: FakeRoutes[string]): Promise<RenderedScreen> {
  const rendered = await renderScreen("Phrasebook", PhrasebookScreen, { routes: { "GET /phrases": reply } });
  await flushUpdates();
  return rendered;
}

async function typeSearch(search: string): Promise<void> {
  await pressButton("Search");
  fireEvent.changeText(screen.getByLabelText("Search phrases"), search);
  await flushUpdates();
}

async function deletePhrase({ phrase }: Phrase): Promise<void> {
  fireEvent.press(screen.getByText(phrase));
  await pressButton("Delete phrase");
  await pressButton("Delete");
}

describe("PhrasebookScreen", () => {
  it("shows a due phrase only under the next call", async () => {
    await renderPhrasebook(buildPage([FIRST_PHRASE, SECOND_PHRASE], { duePhrases: [FIRST_PHRASE] }));

    expect(screen.getByText("Coming up in your next call")).toBeOnTheScreen();
    expect(screen.getAllByText(FIRST_PHRASE.phrase)).toHaveLength(1);
  });

  it("offers a call when there are no phrases", async () => {
    await renderPhrasebook(buildPage([]));

    expect(screen.getByRole("button", { name: "Call now" })).toBeEnabled();
  });

  it("loads the next page at the end of the list", async () => {
    await renderPhrasebook(({ query }: FakeRequest) =>
      query.get("cursor") === "7" ? buildPage([SECOND_PHRASE]) : buildPage([FIRST_PHRASE], { nextCursor: "7" }),
    );

    fireEvent(screen.getByText(FIRST_PHRASE.phrase), "endReached");

    expect(await screen.findByText(SECOND_PHRASE.phrase)).toBeOnTheScreen();
  });

  it("plays a phrase in the tutor's voice", async () => {
    const { api } = await renderPhrasebook(buildPage([FIRST_PHRASE]));

    await pressButton("Listen to Je suis fatiguée.");

    expect(api.getRequests("POST /speech")).toMatchObject([{ body: { text: "Je suis fatiguée.", speaker: "tutor" } }]);
  });

  it("finds a phrase that is not loaded through the server", async () => {
    await renderPhrasebook(({ query }: FakeRequest) =>
      buildPage(query.get("search") === "deli" ? [SECOND_PHRASE] : [FIRST_PHRASE]),
    );

    await typeSearch(" deli ");

    expect(screen.getByText(SECOND_PHRASE.phrase)).toBeOnTheScreen();
  });

  it("searches the cached phrases offline", async () => {
    const { api } = await renderPhrasebook(buildPage([FIRST_PHRASE, SECOND_PHRASE]));
    await api.setOffline(true);

    await typeSearch("C'ETAIT");

    expect(screen.getByText(SECOND_PHRASE.phrase)).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_PHRASE.phrase)).toBeNull();
  });

  it("says when a search has no matches", async () => {
    await renderPhrasebook(({ query }: FakeRequest) => buildPage(query.get("search") ? [] : [FIRST_PHRASE]));

    await typeSearch("fromage");

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });

  it("opens a phrase with its source and next review", async () => {
    await renderPhrasebook(buildPage([FIRST_PHRASE]));

    await pressText(FIRST_PHRASE.phrase);

    expect(screen.getByText("You said “J’ai fatigué.”")).toBeOnTheScreen();
    expect(screen.getByText("In a call from Jan 16")).toBeOnTheScreen();
  });

  it("removes a deleted phrase before the list has reloaded", async () => {
    const { api } = await renderPhrasebook(buildPage([FIRST_PHRASE, SECOND_PHRASE]));
    api.routes[`DELETE /phrases/${FIRST_PHRASE.id}`] = new Response(null, { status: 204 });
    api.routes["GET /phrases"] = createPendingResponse;

    await deletePhrase(FIRST_PHRASE);

    expect(screen.queryByText(FIRST_PHRASE.phrase)).toBeNull();
  });

  it("reports a failed deletion", async () => {
    const { api } = await renderPhrasebook(buildPage([FIRST_PHRASE]));
    api.routes[`DELETE /phrases/${FIRST_PHRASE.id}`] = createErrorResponse(500, "internal_error");

    await deletePhrase(FIRST_PHRASE);

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });
});
