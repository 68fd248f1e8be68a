import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates } from "@/tests/app/support/device-state";
import { pressButton } from "@/tests/app/support/user-actions";

export async function submitEmail(email = "maya@example.com"): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  await pressButton("Send code");
}

export async function enterCode(code = "482193"): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Code"), code);
  await flushUpdates();
}
