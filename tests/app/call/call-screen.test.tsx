import { screen } from "@testing-library/react-native";
import { Profiler, type ReactElement, type ReactNode } from "react";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/double-tap-guard";
import { createFakeCallSession } from "@/dev/app/fake-call-session";
import { advanceTime, flushUpdates } from "@/tests/app/support/device-state";
import { FAKE_SOUND_DURATION_MS } from "@/tests/app/support/fake-call-audio";
import { pressButton } from "@/tests/app/support/user-actions";

import { receiveEvent, receiveSpeechSegment, renderCall, renderLearnerTurn, TURN_DURATION_MS } from "./render-call";

const YES_HINT = { fr: "Oui.", en: "Yes." };
const QUESTION = "Tu as passé un bon week-end ?";

describe("captions", () => {
  it("shows a sentence only when its audio starts", async () => {
    await renderCall();
    expect(screen.queryByText(QUESTION)).toBeNull();

    await advanceTime(FAKE_SOUND_DURATION_MS);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText("Hi Maya! Did you have a good weekend?")).toBeOnTheScreen();
  });

  it("shows a fix inside the learner's line", async () => {
    await renderLearnerTurn();

    await pressButton("Done");

    expect(screen.getByText("Hier, j’ai allé je suis allée chez ma sœur.")).toBeOnTheScreen();
  });

  it("replaces the learner's line when its translation arrives", async () => {
    const { session } = await renderLearnerTurn();
    const caption = { type: "caption", seq: 3, speaker: "user", fr: "Très bien.", tMs: 0 } as const;
    await receiveEvent(session, { ...caption, en: "" });

    await receiveEvent(session, { ...caption, en: "Very well." });

    expect(screen.getAllByText("Très bien.")).toHaveLength(1);
    expect(screen.getByText("Very well.")).toBeOnTheScreen();
  });
});

describe("whiteboard", () => {
  it("shows an entry only when its sentence starts", async () => {
    const { session } = await renderCall();
    await receiveEvent(session, { type: "board", seq: 2, phrase: "le week-end", gloss: "the weekend", note: null });
    expect(screen.queryByText("le week-end")).toBeNull();

    await advanceTime(FAKE_SOUND_DURATION_MS);

    expect(screen.getByText("le week-end")).toBeOnTheScreen();
  });

  it.each([
    { elapsedMs: 400, expectedTexts: ["J’ai faim."] },
    { elapsedMs: 600, expectedTexts: ["J’ai faim.", "I’m hungry."] },
    { elapsedMs: 1_000, expectedTexts: ["J’ai faim.", "I’m hungry.", "The m is silent."] },
  ])("shows $expectedTexts after $elapsedMs ms of a 1 s sentence", async ({ elapsedMs, expectedTexts }) => {
    const board = { phrase: "J’ai faim.", gloss: "I’m hungry.", note: "The m is silent." };
    const session = createFakeCallSession([{ sentences: [{ fr: "Écoute.", en: "Listen.", board }], hint: YES_HINT }]);
    session.lastSentenceDurationSec = 1;
    await renderCall({ session });

    await advanceTime(elapsedMs);

    expect(Object.values(board).filter((text) => screen.queryByText(text))).toEqual(expectedTexts);
  });

  it("reopens after being hidden", async () => {
    await renderLearnerTurn();
    await pressButton("Done");
    await advanceTime(TURN_DURATION_MS);
    await pressButton("Done");

    await pressButton("Hide whiteboard");
    await pressButton("Show whiteboard");

    expect(screen.getByText("Je suis fatiguée.")).toBeOnTheScreen();
  });
});

describe("time limit", () => {
  it("does not play the chime in a pause of the learner's sentence", async () => {
    const { session, services } = await renderLearnerTurn();
    await receiveSpeechSegment(session);

    await receiveEvent(session, { type: "warning" });

    expect(services.callAudio.activity).toBe("capturing");
  });

  it("plays the chime when the learner's turn has ended", async () => {
    const { session, services } = await renderLearnerTurn();
    await receiveSpeechSegment(session);
    await receiveEvent(session, { type: "warning" });

    await receiveEvent(session, { type: "caption", seq: 3, speaker: "user", fr: "Très bien.", en: "", tMs: 0 });

    expect(services.callAudio.activity).toBe("playing");
  });

  it("changes the warning in the last minute", async () => {
    const { session } = await renderLearnerTurn();
    await receiveEvent(session, { type: "warning" });

    await receiveEvent(session, { type: "heartbeat", elapsedMs: 1_140_000 });
    await advanceTime(1_500);

    expect(screen.getByText("Under a minute left")).toBeOnTheScreen();
  });

  it("drops the reply that the server has cancelled for the goodbye", async () => {
    const { session } = await renderCall();

    await receiveEvent(session, { type: "turn_state", state: "thinking" });
    await advanceTime(TURN_DURATION_MS);

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("does not decrease the timer for a delayed heartbeat", async () => {
    const { session } = await renderLearnerTurn();

    await receiveEvent(session, { type: "heartbeat", elapsedMs: 500 });
    await advanceTime(250);

    expect(screen.getByText("00:02")).toBeOnTheScreen();
  });
});

describe("rendering", () => {
  const onCommit = jest.fn();

  function CommitCounter({ children }: { children: ReactNode }): ReactElement {
    return (
      <Profiler id="call" onRender={onCommit}>
        {children}
      </Profiler>
    );
  }

  it.each([
    ["mouth", renderCall],
    ["microphone", renderLearnerTurn],
  ])("renders nothing for %s frames", async (_source, renderPhase) => {
    await renderPhase({ wrapper: CommitCounter });
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    onCommit.mockClear();

    await advanceTime(400);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it("renders only the timer when a second passes", async () => {
    await renderLearnerTurn();
    await flushUpdates();
    const previousProps = new Set(screen.getAllByText(/./).map((text) => text.props));

    await advanceTime(1_000);

    const renderedTexts = screen.getAllByText(/./).filter((text) => !previousProps.has(text.props));
    expect(renderedTexts.map((text) => text.props.children)).toEqual(["REC", "00:03"]);
  });
});
