import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { Stepper } from "@/ui/stepper";

import { KitProviders } from "./kit-providers";

function MinutesStepper() {
  const [minutes, setMinutes] = useState(20);
  return <Stepper label="Jam" value={minutes} min={18} onChange={setMinutes} />;
}

function advanceRepeats(repeatCount: number) {
  for (let index = 0; index < repeatCount; index += 1) act(() => jest.advanceTimersByTime(100));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<MinutesStepper />, { wrapper: KitProviders });
});

test("a press changes the value by one step", () => {
  fireEvent.press(screen.getByLabelText("Increase Jam"));

  expect(screen.getByText("21")).toBeOnTheScreen();
});

test("a hold repeats the step until the release", () => {
  fireEvent(screen.getByLabelText("Increase Jam"), "longPress");
  advanceRepeats(3);
  fireEvent(screen.getByLabelText("Increase Jam"), "pressOut");
  advanceRepeats(3);

  expect(screen.getByText("24")).toBeOnTheScreen();
});

test("a hold stops at min", () => {
  fireEvent(screen.getByLabelText("Decrease Jam"), "longPress");
  advanceRepeats(5);

  expect(screen.getByText("18")).toBeOnTheScreen();
});
