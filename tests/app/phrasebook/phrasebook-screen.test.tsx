import { fireEvent, screen } from "@testing-library/react-native";

import { PhrasebookScreen } from "@/app/phrasebook/phrasebook-screen";
import type { Phrase, PhrasePage } from "@/shared/api/phrases";
import { advanceTime } from "@/tests/app/support/device-state";
import { createErrorResponse, type FakeRequest, type FakeRoutes } from "@/tests/app/support/fake-api";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";

const TIRED: Phrase = {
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
const DELICIOUS: Phrase = {
  ...TIRED,
  id: "44444444-4444-4444-8444-444444444444",
  phrase: "C’était délicieux.",
  gloss: "That was delicious.",
};

function buildPage(phrases: Phrase[], overrides: Partial<PhrasePage> = {}): PhrasePage {
  return { phrases, totalCount: phrases.length, duePhrases: [], nextCursor: null, ...overrides };
}

async function renderPhrasebook(reply: FakeRoutes[string]): Promise<RenderedScreen> {
  const renderedScreen = await renderScreen("Phrasebook", PhrasebookScreen, { routes: { "GET /phrases": reply } });
  await advanceTime(100);
  return renderedScreen;
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}

async function typeSearch(search: string): Promise<void> {
  await pressButton("Search");
  fireEvent.changeText(screen.getByLabelText("Search phrases"), search);
  await advanceTime(100);
}

async function deletePhrase({ phrase }: Phrase): Promise<void> {
  fireEvent.press(screen.getByText(phrase));
  await pressButton("Delete phrase");
  await pressButton("Delete");
}

describe("PhrasebookScreen", () => {
  it("shows a due phrase only under the next call", async () => {
    await renderPhrasebook(buildPage([TIRED, DELICIOUS], { duePhrases: [TIRED] }));

    expect(screen.getByText("Coming up in your next call")).toBeOnTheScreen();
    expect(screen.getAllByText(TIRED.phrase)).toHaveLength(1);
  });

  it("offers a call when there are no phrases", async () => {
    await renderPhrasebook(buildPage([]));

    expect(screen.getByRole("button", { name: "Call now" })).toBeEnabled();
  });

  it("loads the next page at the end of the list", async () => {
    await renderPhrasebook(({ query }: FakeRequest) =>
      query.get("cursor") === "7" ? buildPage([DELICIOUS]) : buildPage([TIRED], { nextCursor: "7" }),
    );

    fireEvent(screen.getByText(TIRED.phrase), "endReached");

    expect(await screen.findByText(DELICIOUS.phrase)).toBeOnTheScreen();
  });

  it("plays a phrase in the tutor's voice", async () => {
    const { api } = await renderPhrasebook(buildPage([TIRED]));

    await pressButton("Listen to Je suis fatiguée.");

    expect(api.getRequests("POST /speech")).toMatchObject([{ body: { text: "Je suis fatiguée.", speaker: "tutor" } }]);
  });

  it("finds a phrase that is not loaded through the server", async () => {
    await renderPhrasebook(({ query }: FakeRequest) =>
      buildPage(query.get("search") === "deli" ? [DELICIOUS] : [TIRED]),
    );

    await typeSearch(" deli ");

    expect(screen.getByText(DELICIOUS.phrase)).toBeOnTheScreen();
  });

  it("searches the cached phrases offline", async () => {
    const { api } = await renderPhrasebook(buildPage([TIRED, DELICIOUS]));
    await api.setOffline(true);

    await typeSearch("C'ETAIT");

    expect(screen.getByText(DELICIOUS.phrase)).toBeOnTheScreen();
    expect(screen.queryByText(TIRED.phrase)).toBeNull();
  });

  it("says when a search has no matches", async () => {
    await renderPhrasebook(({ query }: FakeRequest) => buildPage(query.get("search") ? [] : [TIRED]));

    await typeSearch("fromage");

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });

  it("opens a phrase with its source and next review", async () => {
    await renderPhrasebook(buildPage([TIRED]));

    fireEvent.press(screen.getByText(TIRED.phrase));
    await advanceTime(10);

    expect(screen.getByText("You said “J’ai fatigué.”")).toBeOnTheScreen();
    expect(screen.getByText("In a call from Jan 16")).toBeOnTheScreen();
  });

  it("removes a deleted phrase before the list has reloaded", async () => {
    const { api } = await renderPhrasebook(buildPage([TIRED, DELICIOUS]));
    api.routes[`DELETE /phrases/${TIRED.id}`] = new Response(null, { status: 204 });
    api.routes["GET /phrases"] = () => new Promise(() => {});

    await deletePhrase(TIRED);

    expect(screen.queryByText(TIRED.phrase)).toBeNull();
  });

  it("reports a failed deletion", async () => {
    const { api } = await renderPhrasebook(buildPage([TIRED]));
    api.routes[`DELETE /phrases/${TIRED.id}`] = createErrorResponse(500, "internal_error");

    await deletePhrase(TIRED);

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });
});
