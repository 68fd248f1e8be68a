import { fireEvent, screen } from "@testing-library/react-native";
import type { Role } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/double-tap-guard";

import { advanceTime, flushUpdates } from "./device-state";

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

/** Presses a button inside a `DoubleTapGuard`, once the guard accepts touches. */
export async function pressGuardedButton(name: string): Promise<void> {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

/** Presses the last match, which is the one in the sheet if one is open. */
export async function pressText(text: string): Promise<void> {
  fireEvent.press(screen.getAllByText(text).at(-1)!);
  await flushUpdates();
}
