import { fireEvent, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { ScrollView } from "react-native";

import { formatNextCall } from "@/app/schedule/format-schedule";
import { ScheduleScreen } from "@/app/schedule/schedule-screen";
import { WHEEL_ROW_HEIGHT } from "@/app/schedule/time-wheel/wheel-row";
import { scheduleRequestSchema, type Slot } from "@/shared/api/schedule";
import { buildAccount } from "@/tests/app/support/build-account";
import { flushUpdates } from "@/tests/app/support/device-state";
import {
  createErrorResponse,
  createPendingResponse,
  type FakeApi,
  type FakeRoutes,
} from "@/tests/app/support/fake-api";
import { createFakePushNotifications } from "@/tests/app/support/fake-push-notifications";
import { type AppOptions, type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressText } from "@/tests/app/support/user-actions";

const MONDAY_SLOT: Slot = { weekday: 1, localTime: "09:00", enabled: true };
const FAILING_SAVE = { "PUT /schedule": createErrorResponse(500, "internal_error") };

function createDailySlots(dayCount: number): Slot[] {
  return Array.from({ length: dayCount }, (_, weekday) => ({ ...MONDAY_SLOT, weekday }));
}

function createScheduleRoutes(initialSlots: Slot[]): FakeRoutes {
  let slots = initialSlots;
  const getSchedule = (): object => ({
    slots,
    nextCallAt: slots.some((slot) => slot.enabled) ? "2027-01-18T08:00:00.000Z" : null,
  });
  return {
    "GET /schedule": getSchedule,
    "PUT /schedule": ({ body }) => {
      slots = scheduleRequestSchema.parse(body).slots;
      return getSchedule();
    },
  };
}

async function renderSchedule(slots: Slot[], { routes, ...options }: AppOptions = {}): Promise<RenderedScreen> {
  const app = await renderScreen("Schedule", ScheduleScreen, {
    ...options,
    routes: { ...createScheduleRoutes(slots), ...routes },
  });
  await flushUpdates();
  return app;
}

async function pressLabel(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

function incrementWheel(name: string): void {
  fireEvent(screen.getByLabelText(name), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
}

function getSavedSlots(api: FakeApi): Slot[] {
  return scheduleRequestSchema.parse(api.getRequests("PUT /schedule").at(-1)?.body).slots;
}

describe("the slot sheet", () => {
  it("adds a slot for each chosen weekday", async () => {
    const { api } = await renderSchedule([]);

    await pressLabel("Tuesday, no call yet");
    await pressLabel("Sunday");
    await pressLabel("Save");

    expect(getSavedSlots(api)).toEqual([
      { weekday: 2, localTime: "18:30", enabled: true },
      { weekday: 0, localTime: "18:30", enabled: true },
    ]);
  });

  it("moves a slot by less than an hour without a spacing error", async () => {
    const { api } = await renderSchedule([MONDAY_SLOT]);

    await pressLabel("Edit Monday at 9:00 AM");
    incrementWheel("Minute");
    await pressLabel("Save");

    expect(getSavedSlots(api)).toEqual([{ ...MONDAY_SLOT, localTime: "09:05" }]);
  });

  it("changes 12:30 AM to 12:30 PM", async () => {
    const { api } = await renderSchedule([{ ...MONDAY_SLOT, localTime: "00:30" }]);

    await pressLabel("Edit Monday at 12:30 AM");
    incrementWheel("AM or PM");
    await pressLabel("Save");

    expect(getSavedSlots(api)).toMatchObject([{ localTime: "12:30" }]);
  });

  it("follows a 24-hour device", async () => {
    const [calendar] = getCalendars();

    await jest.mocked(getCalendars).withImplementation(
      () => [{ ...calendar, uses24hourClock: true }],
      async () => {
        await renderSchedule([]);
        await pressLabel("Add a call time");
      },
    );

    expect(screen.getByLabelText("Hour")).toHaveAccessibilityValue({ text: "18" });
    expect(screen.queryByLabelText("AM or PM")).toBeNull();
  });

  it("names the slot that is too close, and a time that works", async () => {
    await renderSchedule([{ weekday: 3, localTime: "18:00", enabled: false }]);

    await pressLabel("Add a call time");
    await pressLabel("Wednesday");

    expect(screen.getByText("You already have one on Wednesday at 6:00 PM. Try 7:00 PM.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Save")).toBeDisabled();
  });

  it("says how many days are over the limit", async () => {
    await renderSchedule(createDailySlots(6));

    await pressLabel("Saturday, no call yet");
    await pressLabel("Sunday");

    expect(screen.getByText(/Remove 1 day to save/)).toBeOnTheScreen();
  });

  it("keeps the choices when the save fails", async () => {
    await renderSchedule([], { routes: FAILING_SAVE });

    await pressLabel("Tuesday, no call yet");
    await pressLabel("Save");

    expect(screen.getByText("That wasn’t saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Tuesday")).toBeChecked();
  });

  it("stays open during a save", async () => {
    await renderSchedule([], { routes: { "PUT /schedule": createPendingResponse } });
    await pressLabel("Tuesday, no call yet");
    await pressLabel("Save");

    await pressLabel("Close");

    expect(screen.getByLabelText("Tuesday")).toBeChecked();
  });

  it("asks for notifications only when the first slot is saved", async () => {
    const pushNotifications = createFakePushNotifications({ permission: "undetermined" });
    await renderSchedule([], { services: { pushNotifications } });
    await pressText("With your morning coffee");
    expect(pushNotifications.permission).toBe("undetermined");

    await pressLabel("Save");

    expect(pushNotifications.permission).toBe("granted");
  });
});

describe("the time wheel", () => {
  async function openMinuteWheel(): Promise<ReturnType<typeof screen.getByLabelText>> {
    await renderSchedule([MONDAY_SLOT]);
    await pressLabel("Monday, call scheduled");
    return screen.getByLabelText("Minute").findByType(ScrollView);
  }

  it("selects the row that is scrolled to its centre", async () => {
    const scrollView = await openMinuteWheel();

    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 15 * WHEEL_ROW_HEIGHT } } });

    expect(screen.getByRole("adjustable", { name: "Minute" })).toHaveAccessibilityValue({ text: "15" });
  });

  it("returns to the middle copy of its labels when it stops in another", async () => {
    const scrollView = await openMinuteWheel();

    fireEvent(scrollView, "momentumScrollEnd", { nativeEvent: { contentOffset: { y: 35 * WHEEL_ROW_HEIGHT } } });

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 23 * WHEEL_ROW_HEIGHT, animated: false });
  });
});

describe("the schedule", () => {
  it("is paused when its only slot is turned off", async () => {
    await renderSchedule([MONDAY_SLOT]);

    await pressLabel("Monday at 9:00 AM");

    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  it("reverts a toggle that was not saved", async () => {
    await renderSchedule([MONDAY_SLOT], { routes: FAILING_SAVE });

    await pressLabel("Monday at 9:00 AM");

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Monday at 9:00 AM")).toBeChecked();
  });

  it("deletes one slot", async () => {
    const { api } = await renderSchedule(createDailySlots(2));

    await pressLabel("Delete Sunday at 9:00 AM");

    expect(getSavedSlots(api)).toEqual([MONDAY_SLOT]);
  });

  it("disables adding an eighth slot", async () => {
    await renderSchedule(createDailySlots(7));

    expect(screen.getByLabelText("Add a call time")).toBeDisabled();
  });

  it("is read-only offline", async () => {
    const { api } = await renderSchedule([MONDAY_SLOT]);

    await api.setOffline(true);

    expect(screen.getByLabelText("Monday at 9:00 AM")).toBeDisabled();
  });

  it("links to the system settings when notifications are off", async () => {
    const pushNotifications = createFakePushNotifications({ permission: "denied" });
    const { services } = await renderSchedule([MONDAY_SLOT], { services: { pushNotifications } });

    await pressText("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("links to the plans when the learner has none", async () => {
    const { navigation } = await renderSchedule([MONDAY_SLOT], {
      account: buildAccount({ entitlement: { freeCallUsed: true } }),
    });

    await pressText("See plans");

    expect(navigation.getCurrentRoute()?.name).toBe("Paywall");
  });

  it.each([
    ["granted", "Ringing in 5 seconds. Try locking your phone."],
    ["denied", "Ringing in 5 seconds. Keep the app open."],
  ] as const)("announces a test ring with notifications %s", async (permission, expectedText) => {
    const pushNotifications = createFakePushNotifications({ permission });
    await renderSchedule([], { routes: { "POST /test-ring": {} }, services: { pushNotifications } });

    await pressText("Test the ring");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("formatNextCall", () => {
  it.each([
    ["2027-01-13T10:00+01:00", "2027-01-13T18:30+01:00", /^Today, 6:30\sPM$/],
    ["2027-01-13T23:50+01:00", "2027-01-14T00:15+01:00", /^Tomorrow, 12:15\sAM$/],
    ["2027-01-13T10:00+01:00", "2027-01-19T09:00+01:00", /^Tue, 9:00\sAM$/],
    ["2027-01-13T10:00+01:00", "2027-01-20T09:00+01:00", /^Next Wed, 9:00\sAM$/],
  ])("at %s describes %s as %s", (now, callAt, expectedText) => {
    expect(formatNextCall(new Date(callAt), new Date(now))).toMatch(expectedText);
  });
});
