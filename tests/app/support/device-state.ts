import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const FLUSH_STEP_COUNT = 3;
const FLUSH_STEP_MS = 10;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function installFakeAppState(): void {
  AppState.currentState = "active";
  appStateListeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_eventType, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes a chain of requests and renders. It takes several steps, because a response renders only after `act`. */
export async function flushUpdates(): Promise<void> {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

/** Moves the app to the background and back to the foreground. */
export async function reopenApp(): Promise<void> {
  await setAppState("background");
  await setAppState("active");
  await flushUpdates();
}
