import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { AndroidDateTimePicker } from "@/platform/device/android-date-time-picker";
import { IosDateTimePicker } from "@/platform/device/ios-date-time-picker";
import type { DateTimePickerProps } from "@/platform/services";

import { renderWithUi } from "../../support/render-with-ui";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date("2027-01-12T06:30:00+01:00");
const SELECTED_DATE = new Date("2027-01-12T07:45:00+01:00");
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 60 } };

function buildProps(): DateTimePickerProps {
  return {
    mode: "time",
    title: "Start",
    value: INITIAL_DATE,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

describe("AndroidDateTimePicker", () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => jest.clearAllMocks());

  test("opens a 24-hour dialog at the given value", () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    expect(openDialog).toHaveBeenCalledWith(
      expect.objectContaining({ mode: "time", value: INITIAL_DATE, is24Hour: true }),
    );
  });

  test("does not reset the dialog when its props change", () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} value={SELECTED_DATE} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test("confirms the selected value", () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test("cancels when the dialog is dismissed", () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test("dismisses an open dialog when it unmounts", () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});

describe("IosDateTimePicker", () => {
  test("confirms the wheel's last value only on Done", async () => {
    const props = buildProps();
    renderWithUi(<IosDateTimePicker {...props} />);
    const wheel = await screen.findByTestId("date-time-wheel");
    fireEvent(wheel, "valueChange", CHANGE_EVENT, SELECTED_DATE);

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test("cancels when the sheet is closed", async () => {
    const props = buildProps();
    renderWithUi(<IosDateTimePicker {...props} />);

    fireEvent.press(await screen.findByRole("button", { name: "Close" }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
