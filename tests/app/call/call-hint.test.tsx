import { fireEvent, screen } from "@testing-library/react-native";

import type { PracticeResult } from "@/shared/api/practice";
import { CALL_ID } from "@/tests/app/support/build-call";
import { advanceTime, flushUpdates } from "@/tests/app/support/device-state";
import { createErrorResponse, MEDIA_KEY } from "@/tests/app/support/fake-api";
import { pressButton, pressControl } from "@/tests/app/support/user-actions";

import { getSentEvents, receiveEvent, receiveSpeechSegment, renderLearnerTurn } from "./render-call";

const HINT = "Oui, c’était très bien.";

describe("Say it like this", () => {
  it("opens after 6 s of silence", async () => {
    await renderLearnerTurn();
    await advanceTime(5_900);
    expect(screen.queryByText(HINT)).toBeNull();

    await advanceTime(100);

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it("tells the server that it has opened", async () => {
    const { session } = await renderLearnerTurn();

    await pressButton("Say it like this");

    expect(getSentEvents(session, "hint_opened")).toHaveLength(1);
  });

  it("counts the 6 s from the end of the learner's speech", async () => {
    const { session } = await renderLearnerTurn();
    await advanceTime(3_000);
    await receiveSpeechSegment(session);

    await advanceTime(5_000);

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it("opens for a new hint that arrives after the 6 s", async () => {
    const { session } = await renderLearnerTurn();
    await advanceTime(6_000);
    await pressButton("Close");

    await receiveEvent(session, { type: "hint", fr: "Je suis allée au marché.", en: "I went to the market." });

    expect(screen.getByText("Je suis allée au marché.")).toBeOnTheScreen();
  });

  it("does not open for a question that the learner has answered", async () => {
    const { session } = await renderLearnerTurn();
    await receiveEvent(session, { type: "caption", seq: 3, speaker: "user", fr: "Très bien.", en: "", tMs: 0 });

    await advanceTime(7_000);

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it("does not open while muted", async () => {
    await renderLearnerTurn();
    await pressControl("switch", "Mute");

    await advanceTime(7_000);

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

describe("practice with a screen reader", () => {
  const PARTIAL_MATCH_RESULT: PracticeResult = {
    score: 82,
    hasSpeech: true,
    wordResults: HINT.split(" ").map((word) => ({ word, isMatch: word !== "bien." })),
  };

  async function recordAttempt(durationMs: number): Promise<void> {
    await pressButton("Say it like this");
    fireEvent(screen.getByLabelText("Hold to practice"), "accessibilityAction");
    await advanceTime(durationMs);
    fireEvent(screen.getByLabelText("Release to finish"), "accessibilityAction");
    await flushUpdates();
  }

  it("shows the score and the missed word", async () => {
    await renderLearnerTurn({ routes: { "POST /practice-attempts": PARTIAL_MATCH_RESULT } });

    await recordAttempt(1_000);

    expect(screen.getByLabelText("Match score 82 out of 100")).toBeOnTheScreen();
    expect(screen.getByText("So close! Listen again to bien.")).toBeOnTheScreen();
  });

  it("uploads the attempt instead of sending it to the tutor", async () => {
    const { api, session } = await renderLearnerTurn({ routes: { "POST /practice-attempts": PARTIAL_MATCH_RESULT } });

    await recordAttempt(1_000);

    expect(session.audioFrameCount).toBe(0);
    expect(api.getRequests("POST /practice-attempts")).toMatchObject([
      { body: { callId: CALL_ID, targetPhrase: HINT, audioKey: MEDIA_KEY } },
    ]);
  });

  it("says that a silent attempt was not heard", async () => {
    await renderLearnerTurn({
      routes: { "POST /practice-attempts": { ...PARTIAL_MATCH_RESULT, score: 0, hasSpeech: false } },
    });

    await recordAttempt(1_000);

    expect(screen.getByText(/We didn’t hear anything/)).toBeOnTheScreen();
  });

  it("does not score a tap", async () => {
    await renderLearnerTurn();

    await recordAttempt(100);

    expect(screen.getByText("Keep holding the button while you speak.")).toBeOnTheScreen();
  });

  it("reports a failed scoring request", async () => {
    await renderLearnerTurn({ routes: { "POST /practice-attempts": createErrorResponse(503, "ai_unavailable") } });

    await recordAttempt(1_000);

    expect(screen.getByText(/isn’t answering right now/)).toBeOnTheScreen();
  });
});
