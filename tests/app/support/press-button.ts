import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./device-state";

/** Resolves when the requests and renders that the press causes have settled. */
export async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}
