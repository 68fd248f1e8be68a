import { act, fireEvent, screen } from "@testing-library/react-native";

import type { ScriptedTurn } from "@/dev/app/fake-call-script";
import { createFakeCallSession } from "@/dev/app/fake-call-session";
import { CALL_ID } from "@/tests/app/support/build-call";
import { advanceTime } from "@/tests/app/support/device-state";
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

const YES_HINT = { fr: "Oui.", en: "Yes." };
const QUESTION = "Tu as passé un bon week-end ?";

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
