import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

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
