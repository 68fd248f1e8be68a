import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "@/tests/app/support/device-state";

export async function submitEmail(email = "maya@example.com"): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  await advanceTime(10);
}

export async function enterCode(code = "482193"): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Code"), code);
  await advanceTime(10);
}
