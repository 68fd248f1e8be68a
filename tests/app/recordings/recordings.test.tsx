import { act, fireEvent, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { estimateSpeechLevels } from "@/app/recordings/estimate-speech-levels";
import { RecordingScreen } from "@/app/recordings/recording-screen";
import { RecordingsScreen } from "@/app/recordings/recordings-screen";
import { buildCallDetails, CALL_ID, RECORDING_KEY } from "@/tests/app/support/build-call";
import { API_URL, createErrorResponse } from "@/tests/app/support/fake-api";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const EMPTY_PAGE = { calls: [], nextCursor: null };

async function renderRecording(): Promise<RenderedScreen> {
  const details = { ...buildCallDetails(), recordingDurationMs: 200_000 };
  const routes = { "GET /calls": { calls: [details.call], nextCursor: null }, [`GET /calls/${CALL_ID}`]: details };
  const rendered = await renderScreen("Recordings", RecordingsScreen, {
    routes,
    screens: { Recording: RecordingScreen },
  });
  fireEvent.press(await screen.findByText("Monday, January 11"));
  await screen.findByText("Tell me about your day.");
  return rendered;
}

describe("Recordings", () => {
  it("has an empty state", async () => {
    await renderScreen("Recordings", RecordingsScreen, { routes: { "GET /calls": EMPTY_PAGE } });

    expect(await screen.findByText("No recordings yet")).toBeOnTheScreen();
  });
});

describe("Recording", () => {
  it("streams the audio with the learner's token", async () => {
    const { services } = await renderRecording();

    await pressButton("Play");

    const source = { uri: `${API_URL}/media/${RECORDING_KEY}`, headers: { Authorization: "Bearer test-token" } };
    expect(services.mediaAudio.players).toMatchObject([{ source, state: "playing" }]);
  });

  it("keeps the screen on once playback starts", async () => {
    jest.mocked(useKeepAwake).mockClear();
    await renderRecording();
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressButton("Play");

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("seeks to a line when it is tapped", async () => {
    const { services } = await renderRecording();

    fireEvent.press(screen.getByText("I went to the market."));

    expect(services.mediaAudio.players).toMatchObject([{ positionMs: 2_400, state: "playing" }]);
  });

  it("shows the length of the audio, not of the call, before playback", async () => {
    await renderRecording();

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "0:00 of 3:20" });
  });

  it("skips forward with a screen reader's increment action", async () => {
    const { services } = await renderRecording();

    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

    expect(services.mediaAudio.players).toMatchObject([{ positionMs: 10_000 }]);
  });

  it("changes the speed during playback", async () => {
    const { services } = await renderRecording();
    await pressButton("Play");

    await pressButton("Speed 1×");

    expect(services.mediaAudio.players).toMatchObject([{ rate: 0.75 }]);
  });

  it("hides the English on request", async () => {
    await renderRecording();

    await pressButton("Hide English");

    expect(screen.queryByText("Tell me about your day.")).toBeNull();
  });

  it("reports a playback failure", async () => {
    const { services } = await renderRecording();
    await pressButton("Play");

    act(() => services.mediaAudio.players[0]?.emitEvent({ type: "failed" }));

    expect(screen.getByText("This recording didn’t play")).toBeOnTheScreen();
  });

  it.each([
    [204, new Response(null, { status: 204 })],
    [404, createErrorResponse(404, "not_found")],
  ])("returns to a list without the call when its deletion is answered with %i", async (_status, response) => {
    const { api } = await renderRecording();
    api.routes[`DELETE /calls/${CALL_ID}`] = response;
    api.routes["GET /calls"] = EMPTY_PAGE;

    await pressButton("Delete recording");
    await pressButton("Delete");

    expect(await screen.findByText("No recordings yet")).toBeOnTheScreen();
  });

  it("shows a failed deletion", async () => {
    const { api } = await renderRecording();
    api.routes[`DELETE /calls/${CALL_ID}`] = createErrorResponse(500, "internal_error");

    await pressButton("Delete recording");
    await pressButton("Delete");

    expect(await screen.findByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });
});

describe("estimateSpeechLevels", () => {
  it("ignores a typed line, which has no audio", () => {
    const spokenLine = { fr: "Bonjour Maya", recordingOffsetMs: 0 };
    const typedLine = { fr: "Ça va bien", recordingOffsetMs: null };

    expect(estimateSpeechLevels([spokenLine, typedLine], 8)).toEqual(estimateSpeechLevels([spokenLine], 8));
  });
});
