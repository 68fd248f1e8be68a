import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, notifyManager, onlineManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { installFakeAppState } from "./device-state";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ timeZone: "Europe/Paris", uses24hourClock: false }]),
}));

// FlashList's own Jest setup is broken in 2.0.2, so only its measurements are replaced.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The timers are fake, so this timeout costs no real time.
configure({ asyncUtilTimeout: 3_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  // A Wednesday, 10:00 in Paris.
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00:00Z"), doNotFake: ["nextTick", "queueMicrotask"] });
  installFakeAppState();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});
