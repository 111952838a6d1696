import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";

import { Button } from "@/ui/button";
import { Sheet } from "@/ui/sheet";
import { TextField } from "@/ui/text-field";

import { KitProviders } from "./kit-providers";

function NameEditor() {
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState("");
  return (
    <>
      <Button label="Edit" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Shift" isDirty={name !== ""}>
        <TextField label="Name" value={name} onChangeText={setName} />
      </Sheet>
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function openSheet() {
  render(<NameEditor />, { wrapper: KitProviders });
  pressButton("Edit");
}

afterEach(() => jest.restoreAllMocks());

test("an open sheet hides the screen behind it from screen readers", () => {
  openSheet();

  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

test("a text field inside a sheet shows the typed text", () => {
  openSheet();

  fireEvent.changeText(screen.getByLabelText("Name"), "Early");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Early");
});

test("Android Back closes the sheet", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  openSheet();
  const handleBack = addListener.mock.lastCall?.[1];

  act(() => void handleBack?.({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(screen.queryByText("Shift")).toBeNull();
});

test("a changed sheet stays open if the user keeps editing", async () => {
  openSheet();
  fireEvent.changeText(screen.getByLabelText("Name"), "Early");
  pressButton("Close");

  await act(async () => pressButton("Keep editing"));

  expect(screen.getByText("Shift")).toBeOnTheScreen();
});

test("a changed sheet closes if the user discards the changes", async () => {
  openSheet();
  fireEvent.changeText(screen.getByLabelText("Name"), "Early");
  pressButton("Close");

  await act(async () => pressButton("Discard"));

  expect(screen.queryByText("Shift")).toBeNull();
});
