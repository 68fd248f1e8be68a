import { describe, expect } from "vitest";

import { mergePhrases } from "@/server/phrasebook/queries";
import { savePhrases } from "@/server/phrasebook/save-phrases";
import { type Phrase, type PhrasePage, phrasePageSchema } from "@/shared/api/phrases";
import { DAY_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { insertActiveCall, type TestLine } from "@/tests/support/test-calls";
import { completeCall } from "@/tests/support/test-learning";
import { uploadVoiceNote } from "@/tests/support/test-media";
import type { TestServer } from "@/tests/support/test-server";
import type { TestUser } from "@/tests/support/test-users";

const BOARD_LINE: TestLine = {
  speaker: "tutor",
  fr: "On dit : j’ai faim.",
  board: { phrase: "J’ai faim.", gloss: "I’m hungry.", note: "French uses avoir here." },
};
const FIX_LINE: TestLine = {
  speaker: "user",
  fr: "Je suis faim.",
  fix: { said: "Je suis faim", better: "j'ai faim" },
  fixGloss: "I’m hungry",
};
const SIXTY_PHRASES = Array.from({ length: 60 }, (_, index) => `phrase ${index}`);

async function getPage(user: TestUser, query: object = {}): Promise<PhrasePage> {
  return phrasePageSchema.parse((await user.api.get("/phrases").query(query).expect(200)).body);
}

function listTexts(phrases: Phrase[]): string[] {
  return phrases.map(({ phrase }) => phrase);
}

function insertPhrases(server: TestServer, user: TestUser, texts: string[]): Promise<void> {
  return savePhrases(
    server,
    user.id,
    texts.map((phrase) => ({ phrase, gloss: null, source: "board" })),
  );
}

describe("a finished call", () => {
  it("saves a board entry", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, [BOARD_LINE]);

    expect((await getPage(subscriber)).phrases).toMatchObject([
      { source: "board", phrase: "J’ai faim.", gloss: "I’m hungry.", note: "French uses avoir here.", strength: "new" },
    ]);
  });

  it("saves a fix", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, [FIX_LINE]);

    expect((await getPage(subscriber)).phrases).toMatchObject([
      { source: "fix", phrase: "j'ai faim", gloss: "I’m hungry", said: "Je suis faim" },
    ]);
  });

  it("saves only the hints that were practiced", async ({ server, subscriber }) => {
    const { id: callId } = await insertActiveCall(server, subscriber.id, {
      lines: [
        { speaker: "tutor", fr: "Ça va ?", hint: { fr: "Ça va bien.", en: "I’m fine." } },
        { speaker: "tutor", fr: "Un café ?", hint: { fr: "Oui, merci.", en: "Yes, thanks." } },
      ],
    });
    const attempt = { callId, audioKey: await uploadVoiceNote(subscriber), targetPhrase: "Ça va bien." };
    await subscriber.api.post("/practice-attempts").send(attempt).expect(201);

    await subscriber.api.post(`/calls/${callId}/end`).send({ reason: "user_request" });

    expect((await getPage(subscriber)).phrases).toMatchObject([
      { source: "hint", phrase: "Ça va bien.", gloss: "I’m fine." },
    ]);
  });

  it("saves a phrase once, whatever its case, apostrophe or punctuation", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, [FIX_LINE, BOARD_LINE]);
    await completeCall(server, subscriber, [FIX_LINE]);

    expect((await getPage(subscriber)).totalCount).toBe(1);
  });
});

describe("the review of a due phrase", () => {
  // 23:00 UTC is midnight in Paris, where the call is on January 13.
  it.for([
    { use: "used unaided", lines: ["Oui, j’ai faim !"], dueAt: "2027-01-15T23:00:00.000Z" },
    { use: "used after help", lines: [BOARD_LINE, "J’ai faim."], dueAt: "2027-01-14T23:00:00.000Z" },
    { use: "tried and wrong", lines: [FIX_LINE], dueAt: "2027-01-13T23:00:00.000Z" },
    { use: "never used", lines: ["Bonjour."], dueAt: "2027-01-13T09:00:00.000Z" },
  ])("makes one that was $use due at $dueAt", async ({ lines, dueAt }, { server, subscriber }) => {
    await insertPhrases(server, subscriber, ["J’ai faim."]);

    await completeCall(server, subscriber, lines);

    expect((await getPage(subscriber)).phrases).toMatchObject([{ dueAt }]);
  });

  it("names one that was used unaided in the summary", async ({ server, subscriber }) => {
    await insertPhrases(server, subscriber, ["J’ai faim.", "J’ai soif."]);

    const summary = await completeCall(server, subscriber, [BOARD_LINE, "J’ai faim et j’ai soif."]);

    expect(summary.recalledPhrases).toEqual(["J’ai soif."]);
  });

  it("does not name one that was read from the hint", async ({ server, subscriber }) => {
    await insertPhrases(server, subscriber, ["J’ai faim."]);
    const question: TestLine = { speaker: "tutor", fr: "Ça va ?", shownHint: { fr: "J’ai faim.", en: "I’m hungry." } };

    const summary = await completeCall(server, subscriber, [question, "J’ai faim."]);

    expect(summary.recalledPhrases).toEqual([]);
  });

  it("does not happen in the call that taught it", async ({ server, subscriber }) => {
    const summary = await completeCall(server, subscriber, ["J’ai faim.", BOARD_LINE]);

    expect(summary.recalledPhrases).toEqual([]);
  });
});

describe("the due phrases", () => {
  it("rotate when they never come up", async ({ server, subscriber }) => {
    await insertPhrases(server, subscriber, ["un", "deux", "trois", "quatre", "cinq"]);

    await completeCall(server, subscriber, ["Bonjour."]);

    expect(listTexts((await getPage(subscriber)).duePhrases)).toEqual(["quatre", "cinq", "un"]);
  });

  it("start with the last call's fix, ahead of a backlog", async ({ server, subscriber }) => {
    await insertPhrases(server, subscriber, SIXTY_PHRASES);
    await server.clock.advanceTime(DAY_MS);

    await completeCall(server, subscriber, [FIX_LINE]);

    expect((await getPage(subscriber)).duePhrases[0]?.phrase).toBe("j'ai faim");
  });

  it("start with a repetition on its day, ahead of a backlog", async ({ server, subscriber }) => {
    await insertPhrases(server, subscriber, ["J’ai faim.", ...SIXTY_PHRASES]);
    await completeCall(server, subscriber, ["J’ai faim."]);

    await server.clock.advanceTime(3 * DAY_MS);

    expect((await getPage(subscriber)).duePhrases[0]?.phrase).toBe("J’ai faim.");
  });

  it("include a phrase that needed a fix before it was due", async ({ server, subscriber }) => {
    await insertPhrases(server, subscriber, ["J’ai faim."]);
    await completeCall(server, subscriber, ["J’ai faim."]);

    await completeCall(server, subscriber, [FIX_LINE]);

    expect(listTexts((await getPage(subscriber)).duePhrases)).toEqual(["J’ai faim."]);
  });
});

describe("GET /phrases", () => {
  it("pages through every phrase, newest first", async ({ server, learner }) => {
    await insertPhrases(server, learner, SIXTY_PHRASES);

    const firstPage = await getPage(learner);
    const lastPage = await getPage(learner, { cursor: firstPage.nextCursor });

    expect(listTexts([...firstPage.phrases, ...lastPage.phrases]).reverse()).toEqual(SIXTY_PHRASES);
    expect(lastPage.nextCursor).toBeNull();
  });

  it("searches beyond the first page, ignoring accents, case and apostrophe style", async ({ server, learner }) => {
    await insertPhrases(server, learner, ["C’était délicieux !", ...SIXTY_PHRASES]);

    expect(await getPage(learner, { search: " C'ETAIT " })).toMatchObject({
      phrases: [{ phrase: "C’était délicieux !" }],
      totalCount: 1,
    });
  });

  it.for([
    { query: "cursor=abc", status: 400 },
    { query: "cursor=99999999999999999999", status: 400 },
    { query: "search=%00%25%5C", status: 200 },
  ])("answers $query with $status", async ({ query, status }, { learner }) => {
    await learner.api.get(`/phrases?${query}`).expect(status);
  });
});

describe("DELETE /phrases/:id", () => {
  it("removes the phrase from the list and from review", async ({ server, learner }) => {
    await insertPhrases(server, learner, ["J’ai faim."]);
    const [phrase] = (await getPage(learner)).phrases;

    await learner.api.delete(`/phrases/${phrase?.id}`).expect(204);

    expect(await getPage(learner)).toMatchObject({ phrases: [], duePhrases: [] });
  });
});

describe("mergePhrases", () => {
  it("moves only the phrases that the account lacks", async ({ server, learner, subscriber }) => {
    await insertPhrases(server, subscriber, ["J’ai faim."]);
    await insertPhrases(server, learner, ["j'ai faim", "J’ai soif."]);

    await mergePhrases(server.db, learner.id, subscriber.id);

    expect(listTexts((await getPage(subscriber)).phrases)).toEqual(["J’ai soif.", "J’ai faim."]);
  });
});
