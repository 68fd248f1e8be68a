import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { SpeakButton } from "@/components/speak-button";
import { advanceTime, setAppState } from "@/tests/app/support/device-state";
import { createErrorResponse, withholdResponse } from "@/tests/app/support/fake-api";
import { renderScreen } from "@/tests/app/support/render-screen";

function TwoPhrases(): ReactElement {
  return (
    <>
      <SpeakButton text="Bonjour" />
      <SpeakButton text="Merci" />
    </>
  );
}

async function listenTo(text: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name: `Listen to ${text}` }));
  await advanceTime(10);
}

describe("SpeakButton", () => {
  it("plays the text in the tutor's voice", async () => {
    const { api, services } = await renderScreen("Phrasebook", TwoPhrases);

    await listenTo("Bonjour");

    expect(api.getRequests("POST /speech")).toMatchObject([{ body: { text: "Bonjour", speaker: "tutor" } }]);
    expect(services.mediaAudio.players).toMatchObject([{ state: "playing" }]);
  });

  it("stops one phrase when another starts", async () => {
    const { services } = await renderScreen("Phrasebook", TwoPhrases);

    await listenTo("Bonjour");
    await listenTo("Merci");

    expect(services.mediaAudio.players).toMatchObject([{ state: "released" }, { state: "playing" }]);
  });

  it("replays a phrase without a second request", async () => {
    const { api, services } = await renderScreen("Phrasebook", TwoPhrases);
    await listenTo("Bonjour");
    await act(async () => services.mediaAudio.players[0]?.emitEvent({ type: "finished" }));

    await listenTo("Bonjour");

    expect(api.getRequests("POST /speech")).toHaveLength(1);
  });

  it("stops when the app enters the background", async () => {
    const { services } = await renderScreen("Phrasebook", TwoPhrases);
    await listenTo("Bonjour");

    await setAppState("background");

    expect(services.mediaAudio.players).toMatchObject([{ state: "released" }]);
  });

  it("keeps waiting for a slow speech service after 10 s", async () => {
    await renderScreen("Phrasebook", TwoPhrases, { routes: { "POST /speech": withholdResponse } });
    await listenTo("Bonjour");

    await advanceTime(11_000);

    expect(screen.getByRole("button", { name: "Listen to Bonjour" })).toBeBusy();
  });

  it("reports a failed speech service", async () => {
    await renderScreen("Phrasebook", TwoPhrases, {
      routes: { "POST /speech": createErrorResponse(503, "ai_unavailable") },
    });

    await listenTo("Bonjour");

    expect(screen.getByText(/isn’t answering right now/)).toBeOnTheScreen();
  });
});
