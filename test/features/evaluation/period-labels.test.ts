import { EMPTY_TOTALS } from "@/domain/totals";
import {
  formatCoverage,
  formatShortDuration,
  formatShortPeriod,
} from "@/features/evaluation/period-labels";
import { createFormat } from "@/i18n/format";
import { getTranslator } from "@/i18n/translator";
import { lightColors } from "@/theme/colors";

const display = { t: getTranslator("en"), format: createFormat("en"), colors: lightColors };

test.each([
  [581, "9 h 41 min"],
  [1694, "28.2 h"],
  [10_340, "172 h"],
])("formatShortDuration formats %i minutes as %s", (minutes, expectedText) => {
  expect(formatShortDuration(minutes, display.format)).toBe(expectedText);
});

test.each([
  [1, 0, "1 of 1 interval captured"],
  [8660, 4, "8,660 of 8,664 intervals captured"],
  [0, 0, undefined],
])(
  "formatCoverage formats %i captured and %i due intervals",
  (capturedCount, dueCount, expectedText) => {
    const sums = { totals: { ...EMPTY_TOTALS, capturedCount }, dueCount };

    expect(formatCoverage(sums, display)).toBe(expectedText);
  },
);

test("formatShortPeriod names one year for a week across New Year", () => {
  const period = { kind: "week", firstDay: "2026-12-28", lastDay: "2027-01-03" } as const;

  expect(formatShortPeriod(period, display.format)).toBe("28 Dec – 3 Jan 2027");
});
