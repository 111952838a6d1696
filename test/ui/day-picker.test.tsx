import { screen } from "@testing-library/react-native";

import { DayPicker } from "@/ui/day-picker";

import { renderWithUi } from "../support/render-with-ui";

test.each([
  { value: "2027-01-02", expectedInstant: "2027-01-05T00:00:00+01:00" },
  { value: "2027-01-07", expectedInstant: "2027-01-07T00:00:00+01:00" },
  { value: "2027-01-12", expectedInstant: "2027-01-09T23:59:59+01:00" },
])("a picker limited to 5–9 January opens $value at $expectedInstant", async (testCase) => {
  renderWithUi(
    <DayPicker
      isOpen
      title="From"
      value={testCase.value}
      minDay="2027-01-05"
      maxDay="2027-01-09"
      onClose={jest.fn()}
      onSelect={jest.fn()}
    />,
  );

  const picker = await screen.findByTestId("date-time-picker");

  expect(picker).toHaveProp("value", new Date(testCase.expectedInstant));
});
