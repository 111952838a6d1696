import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";

import { SheetScrollView } from "@/ui/sheet-scroll-view";

afterEach(() => jest.restoreAllMocks());

test("the keyboard scrolls the focused input and its label to the top", () => {
  const inputRef = createRef<TextInput>();
  render(
    <SheetScrollView contentStyle={null}>
      <TextInput ref={inputRef} />
    </SheetScrollView>,
  );
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo");
  const input = inputRef.current;
  if (input === null) throw new Error("inputRef is not attached");
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  jest
    .spyOn(input, "measureLayout")
    .mockImplementation((_content, onSuccess) => onSuccess(16, 400, 358, 48));

  DeviceEventEmitter.emit("keyboardDidShow", {});

  expect(scrollTo).toHaveBeenCalledWith({ y: 368 });
});
