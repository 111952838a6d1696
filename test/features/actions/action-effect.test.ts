import { describeActionEffect, describeComparison } from "@/features/actions/action-effect";
import { createFormat } from "@/i18n/format";
import { getTranslator } from "@/i18n/translator";

import { buildAction, DONE_AT } from "../../support/action-builders";

const ENGLISH = { t: getTranslator("en"), format: createFormat("en") };
const DAY_7_MS = Date.parse("2027-01-17T16:00:00+01:00");

test.each([
  [60, 40, 600, "−33% (6.0 min/h before, 4.0 min/h after)"],
  [40, 60, 600, "+50% (4.0 min/h before, 6.0 min/h after)"],
  [14, 9, 6000, "−36% (0.14 min/h before, 0.09 min/h after)"],
  [50, 40, 600, "−20% (5.0 min/h before, 4.0 min/h after)"],
  [500, 402, 6000, "−19.6% (5.0 min/h before, 4.0 min/h after)"],
  [5000, 4001, 60_000, "−19.9% (5.0 min/h before, 4.0 min/h after)"],
  [0, 10, 600, "0.0 min/h before, 1.00 min/h after"],
  [0, 0, 600, "No losses before"],
  [60, 40, 420, "Not enough data yet"],
])("describeComparison words %i to %i min in %i min", (before, after, plannedMin, expected) => {
  const comparison = {
    baselineTotals: { lossMin: before, plannedMin },
    resultTotals: { lossMin: after, plannedMin },
  };

  expect(describeComparison(comparison, ENGLISH)).toBe(expected);
});

test("describeActionEffect returns null for an action that is not done", () => {
  expect(describeActionEffect(buildAction(), DAY_7_MS, ENGLISH)).toBeNull();
});

test("describeActionEffect names the day of a running measurement", () => {
  const action = buildAction({ status: "done", doneAt: DONE_AT });

  expect(describeActionEffect(action, DAY_7_MS, ENGLISH)).toBe("Being measured, day 7 of 14");
});
