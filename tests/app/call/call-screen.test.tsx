import { act, fireEvent, screen } from "@testing-library/react-native";
import { Profiler, type ReactElement, type ReactNode } from "react";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/double-tap-guard";
import type { ScriptedTurn } from "@/dev/app/fake-call-script";
import { createFakeCallSession } from "@/dev/app/fake-call-session";
import type { PracticeResult } from "@/shared/api/practice";
import { CALL_ID } from "@/tests/app/support/build-call";
import { advanceTime, flushUpdates } from "@/tests/app/support/device-state";
import { createErrorResponse, MEDIA_KEY } from "@/tests/app/support/fake-api";
import { FAKE_SOUND_DURATION_MS } from "@/tests/app/support/fake-call-audio";
import { pressButton, pressControl } from "@/tests/app/support/user-actions";

import {
  getSentEvents,
  receiveEvent,
  receiveSpeechSegment,
  renderCall,
  renderLearnerTurn,
  TURN_DURATION_MS,
} from "./render-call";

const HINT = "Oui, c’était très bien.";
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

describe("turn-taking", () => {
  it("streams the microphone only in the learner's turn", async () => {
    const { session } = await renderLearnerTurn();
    expect(session.audioFrameCount).toBe(0);

    await advanceTime(500);

    expect(session.audioFrameCount).toBe(5);
  });

  it("drops the unplayed question when the tutor is interrupted", async () => {
    const { session } = await renderCall();

    await pressButton(/Tap to speak/);
    await advanceTime(TURN_DURATION_MS);

    expect(getSentEvents(session, "interrupt")).toEqual([{ type: "interrupt", lastPlayedSeq: 1 }]);
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("drops a reply that was in transit during an interruption", async () => {
    const { session } = await renderCall();
    session.isUnreachable = true;
    await pressButton(/Tap to speak/);

    await act(async () => session.sendNextTurn());

    expect(screen.queryByText("Ah, tu es allée chez Léa !")).toBeNull();
  });

  it("shows the tip until the learner has taken a turn", async () => {
    await renderLearnerTurn();
    expect(screen.getByText("You and Camille take turns")).toBeOnTheScreen();

    await pressButton("Done");

    expect(screen.queryByText("You and Camille take turns")).toBeNull();
  });

  it("says that it cannot hear when the tutor prompts a learner who was never heard", async () => {
    const { session } = await renderLearnerTurn();

    await receiveEvent(session, { type: "turn_state", state: "thinking" });

    expect(screen.getByText(/We can’t hear you/)).toBeOnTheScreen();
  });

  it("says that it cannot hear on Done before any speech", async () => {
    const { session } = await renderLearnerTurn();
    session.isUnreachable = true;

    await pressButton("Done");

    expect(screen.getByText(/We can’t hear you/)).toBeOnTheScreen();
  });

  it("offers Done to a learner who mutes after speaking", async () => {
    const { session } = await renderLearnerTurn();
    await receiveSpeechSegment(session);
    await pressControl("switch", "Mute");

    await pressButton("Done");

    expect(getSentEvents(session, "finish_turn")).toHaveLength(1);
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

describe("controls", () => {
  it("closes the microphone and pauses the server's timers on Mute", async () => {
    const { session, services } = await renderLearnerTurn();

    await pressControl("switch", "Mute");

    expect(services.callAudio.activity).toBe("idle");
    expect(session.clientEvents.at(-1)).toEqual({ type: "pause" });
  });

  it("switches to the earpiece", async () => {
    const { services } = await renderCall();

    await pressControl("switch", "Speaker");

    expect(services.callAudio.isSpeakerOn).toBe(false);
  });

  it("holds the tutor's sentence from Pause to Resume", async () => {
    const { session } = await renderCall();
    await pressButton("Pause");
    await advanceTime(TURN_DURATION_MS);

    await pressButton("Resume");
    await advanceTime(FAKE_SOUND_DURATION_MS);

    expect(getSentEvents(session, "playback_finished")).toEqual([{ type: "playback_finished", seq: 1 }]);
  });

  it("replays the audio of the last turn on Repeat", async () => {
    const { services } = await renderLearnerTurn();
    const turnSounds = services.callAudio.playedSounds.splice(0).slice(-2);

    await pressButton("Repeat");
    await advanceTime(TURN_DURATION_MS);

    expect(services.callAudio.playedSounds).toEqual(turnSounds);
  });

  it("replays the last turn more slowly on Slower", async () => {
    const { api } = await renderLearnerTurn();

    await pressControl("switch", "Slower");

    expect(api.getRequests("POST /speech")).toMatchObject([
      { body: { text: "Salut Maya !", isSlower: true } },
      { body: { text: QUESTION, isSlower: true } },
    ]);
  });

  it("does not replace an English sentence with its French on Slower", async () => {
    const sentences: ScriptedTurn["sentences"] = [
      { fr: "Écoute.", en: "Listen.", language: "en" },
      { fr: "Ça va ?", en: "How are you?" },
    ];
    const { api } = await renderLearnerTurn({ session: createFakeCallSession([{ sentences, hint: YES_HINT }]) });

    await pressControl("switch", "Slower");

    expect(api.getRequests("POST /speech")).toMatchObject([{ body: { text: "Ça va ?" } }]);
  });

  it("sends the speed to the server on Slower", async () => {
    const { session } = await renderLearnerTurn();

    await pressControl("switch", "Slower");

    expect(getSentEvents(session, "set_speed")).toEqual([{ type: "set_speed", isSlower: true }]);
  });

  it("sends typed text as a turn", async () => {
    const { session } = await renderCall();
    await pressButton("Type");

    fireEvent.changeText(screen.getByLabelText("Your reply"), "  Très bien ");
    await pressButton("Send");

    expect(getSentEvents(session, "text_turn")).toEqual([{ type: "text_turn", text: "Très bien" }]);
  });

  it("does not hang up after a double tap on Send", async () => {
    const { api } = await renderCall();
    await pressButton("Type");
    fireEvent.changeText(screen.getByLabelText("Your reply"), "Très bien");
    await pressButton("Send");

    await pressButton("End");

    expect(api.getRequests(`POST /calls/${CALL_ID}/end`)).toEqual([]);
  });

  it("keeps a draft when the field is closed", async () => {
    await renderCall();
    await pressButton("Type");
    fireEvent.changeText(screen.getByLabelText("Your reply"), "Je suis");

    await pressButton("Back to speaking");
    await pressButton("Type");

    expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("Je suis");
  });

  it("names the limit for a text of 2,001 characters", async () => {
    await renderCall();
    await pressButton("Type");

    fireEvent.changeText(screen.getByLabelText("Your reply"), "a".repeat(2_001));

    expect(screen.getByText("Keep it to 2,000 characters.")).toBeOnTheScreen();
  });
});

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
