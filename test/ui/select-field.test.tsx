import { Picker } from "@react-native-picker/picker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { SelectField } from "@/ui/select-field";

import { KitProviders } from "./kit-providers";

const OPTIONS = [
  { value: 30, label: "30 min" },
  { value: 60, label: "60 min" },
];

function renderSelectField() {
  const onChange = jest.fn();
  render(<SelectField label="Interval" options={OPTIONS} value={60} onChange={onChange} />, {
    wrapper: KitProviders,
  });
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test("on Android, a picked option is reported with its original value type", () => {
  const onChange = renderSelectField();

  fireEvent(screen.getByLabelText("Interval"), "valueChange", "30");

  expect(onChange).toHaveBeenCalledWith(30);
});

test("on iOS, Done applies the option on the wheel", () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const onChange = renderSelectField();
  fireEvent.press(screen.getByRole("button", { name: "Interval, 60 min" }));
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "30");

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onChange).toHaveBeenCalledWith(30);
});
