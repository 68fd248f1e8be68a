import { act, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { SpeakButton } from "@/components/speak-button";
import { advanceTime, setAppState } from "@/tests/app/support/device-state";
import { createErrorResponse, createPendingResponse } from "@/tests/app/support/fake-api";
import { renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

function SpeakButtons(): ReactElement {
  return (
    <>
      <SpeakButton text="Bonjour" />
      <SpeakButton text="Merci" />
    </>
  );
}

async function playPhrase(text: string): Promise<void> {
  await pressButton(`Listen to ${text}`);
}

describe("SpeakButton", () => {
  it("plays the text in the tutor's voice", async () => {
    const { api, services } = await renderScreen("Phrasebook", SpeakButtons);

    await playPhrase("Bonjour");

    expect(api.getRequests("POST /speech")).toMatchObject([{ body: { text: "Bonjour", speaker: "tutor" } }]);
    expect(services.mediaAudio.players).toMatchObject([{ state: "playing" }]);
  });

  it("stops one phrase when another starts", async () => {
    const { services } = await renderScreen("Phrasebook", SpeakButtons);

    await playPhrase("Bonjour");
    await playPhrase("Merci");

    expect(services.mediaAudio.players).toMatchObject([{ state: "released" }, { state: "playing" }]);
  });

  it("replays a phrase without a second request", async () => {
    const { api, services } = await renderScreen("Phrasebook", SpeakButtons);
    await playPhrase("Bonjour");
    await act(async () => services.mediaAudio.players[0]?.emitEvent({ type: "finished" }));

    await playPhrase("Bonjour");

    expect(api.getRequests("POST /speech")).toHaveLength(1);
  });

  it("stops when the app enters the background", async () => {
    const { services } = await renderScreen("Phrasebook", SpeakButtons);
    await playPhrase("Bonjour");

    await setAppState("background");

    expect(services.mediaAudio.players).toMatchObject([{ state: "released" }]);
  });

  it("keeps waiting for a slow speech service after 10 s", async () => {
    await renderScreen("Phrasebook", SpeakButtons, { routes: { "POST /speech": createPendingResponse } });
    await playPhrase("Bonjour");

    await advanceTime(11_000);

    expect(screen.getByRole("button", { name: "Listen to Bonjour" })).toBeBusy();
  });

  it("reports a failed speech service", async () => {
    await renderScreen("Phrasebook", SpeakButtons, {
      routes: { "POST /speech": createErrorResponse(503, "ai_unavailable") },
    });

    await playPhrase("Bonjour");

    expect(screen.getByText(/isn’t answering right now/)).toBeOnTheScreen();
  });
});
