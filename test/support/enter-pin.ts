import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates } from "./render-app";

/** Presses the keys of `pin` on the visible keypad and waits for the result. */
export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) fireEvent.press(screen.getByRole("button", { name: digit }));
  await flushUpdates();
}
