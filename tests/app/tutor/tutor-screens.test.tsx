import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { ChangeTutorScreen } from "@/app/tutor/change-tutor-screen";
import { projectDetailedMap } from "@/app/tutor/globe/globe-paths";
import { IS_REVEAL_PENDING } from "@/app/tutor/reveal-state";
import { TutorRevealScreen } from "@/app/tutor/tutor-reveal-screen";
import geometry from "@/assets/globe/geometry.json";
import { TUTORS } from "@/shared/characters";
import { buildAccount } from "@/tests/app/support/build-account";
import { advanceTime } from "@/tests/app/support/device-state";
import { createErrorResponse } from "@/tests/app/support/fake-api";
import { createFakeMediaAudio } from "@/tests/app/support/fake-media-audio";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

const SPIN_DURATION_MS = 2_500;

async function renderFinishedReveal(options?: AppOptions): Promise<RenderedScreen> {
  const rendered = await renderScreen("TutorReveal", TutorRevealScreen, options);
  await advanceTime(SPIN_DURATION_MS);
  return rendered;
}

function renderPermissionPrompt(promptAnswer: "granted" | "denied"): Promise<RenderedScreen> {
  return renderFinishedReveal({
    services: { mediaAudio: createFakeMediaAudio({ permission: "undetermined", promptAnswer }) },
  });
}

describe("the globe's geometry", () => {
  it("has under 500 points to project on each frame", () => {
    expect(geometry.coarseLand.flat(2).length).toBeLessThan(500);
  });

  it.each(Object.values(TUTORS))("has the country of $name", (tutor) => {
    expect(projectDetailedMap(tutor).country).not.toBe("");
  });
});

describe("TutorRevealScreen", () => {
  it("hides the tutor while the globe spins", async () => {
    await renderScreen("TutorReveal", TutorRevealScreen);

    expect(screen.getByLabelText("A spinning globe")).toBeOnTheScreen();
    expect(screen.queryByText("Camille")).not.toBeOnTheScreen();
  });

  it("stops on the tutor's city", async () => {
    await renderFinishedReveal({ account: buildAccount({ tutorId: "awa" }) });

    fireEvent(screen.getByLabelText("A globe showing Dakar"), "layout", {
      nativeEvent: { layout: { width: 358, height: 330 } },
    });

    expect(screen.getByText("Dakar")).toBeOnTheScreen();
  });

  it("says why the tutor was chosen", async () => {
    await renderFinishedReveal({ account: buildAccount({ tutorId: "bernard" }) });

    expect(screen.getByText("Why he’s your match")).toBeOnTheScreen();
    expect(screen.getByText("Loves food, like you")).toBeOnTheScreen();
  });

  it("asks for the microphone, then opens the room above the tabs", async () => {
    const { services, navigation } = await renderPermissionPrompt("granted");

    await pressButton("Enter room");

    expect(services.mediaAudio.permission).toBe("granted");
    expect(navigation.getRootState()?.routes).toMatchObject([{ name: "Tabs" }, { name: "Room" }]);
  });

  it("is no longer pending after the learner enters the room", async () => {
    await AsyncStorage.setItem(IS_REVEAL_PENDING.key, "true");
    await renderFinishedReveal();

    await pressButton("Enter room");

    expect(await AsyncStorage.getItem(IS_REVEAL_PENDING.key)).toBe("false");
  });

  it("links to the system settings after a refusal", async () => {
    const { services } = await renderPermissionPrompt("denied");
    await pressButton("Enter room");

    await pressButton("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("still opens the room after a refusal", async () => {
    const { navigation } = await renderPermissionPrompt("denied");
    await pressButton("Enter room");

    await pressButton("Enter room");

    expect(navigation.getCurrentRoute()?.name).toBe("Room");
  });
});

describe("ChangeTutorScreen", () => {
  it("starts on the current tutor, with nothing to save", async () => {
    await renderScreen("ChangeTutor", ChangeTutorScreen);

    expect(screen.getByRole("button", { name: "Camille is your tutor" })).toBeDisabled();
  });

  it("stops on the last tutor selected during a turn", async () => {
    await renderScreen("ChangeTutor", ChangeTutorScreen);
    fireEvent.press(screen.getByRole("radio", { name: "Maude, Montréal" }));
    await advanceTime(100);

    fireEvent.press(screen.getByRole("radio", { name: "Awa, Dakar" }));
    await advanceTime(SPIN_DURATION_MS);

    expect(screen.getByLabelText("A globe showing Dakar")).toBeOnTheScreen();
  });

  it("saves the selected tutor and goes back", async () => {
    const { api, navigation } = await renderScreen("ChangeTutor", ChangeTutorScreen, {
      routes: { "PATCH /me": buildAccount({ tutorId: "awa" }) },
    });
    fireEvent.press(screen.getByRole("radio", { name: "Awa, Dakar" }));

    await pressButton("Switch to Awa");

    expect(api.getRequests("PATCH /me")).toMatchObject([{ body: { tutorPersonaId: "awa" } }]);
    expect(navigation.getCurrentRoute()?.name).toBe("Tabs");
  });

  it("reports a failed save", async () => {
    await renderScreen("ChangeTutor", ChangeTutorScreen, {
      routes: { "PATCH /me": createErrorResponse(500, "internal_error") },
    });
    fireEvent.press(screen.getByRole("radio", { name: "Awa, Dakar" }));

    await pressButton("Switch to Awa");

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
  });

  it("cannot save while offline", async () => {
    const { api } = await renderScreen("ChangeTutor", ChangeTutorScreen);
    fireEvent.press(screen.getByRole("radio", { name: "Awa, Dakar" }));

    await api.setOffline(true);

    expect(screen.getByRole("button", { name: "Switch to Awa" })).toBeDisabled();
  });
});
