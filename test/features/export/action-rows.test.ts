import { buildActionRow, isActionInRange } from "@/features/export/action-rows";
import { createCsvNames } from "@/features/export/csv-names";
import { getTranslator } from "@/i18n/translator";

import { buildAction } from "../../support/action-builders";

test.each([
  ["2027-01-05", undefined, true],
  ["2027-03-01", undefined, false],
  ["2027-01-05", "2027-01-31", false],
  ["2027-01-05", "2027-02-01", true],
  ["2027-01-05", "2027-03-10", true],
  ["2027-02-10", "2027-01-20", true],
  ["2027-03-05", "2027-03-10", false],
])("created %s and done %s, isActionInRange(February) is %s", (createdDay, doneDay, expected) => {
  const createdAt = `${createdDay}T09:00:00+01:00`;
  const doneAt = doneDay && `${doneDay}T09:00:00+01:00`;
  const february = { firstDay: "2027-02-01", lastDay: "2027-02-28" };

  expect(isActionInRange(buildAction({ createdAt, doneAt }), february)).toBe(expected);
});

test("a verified action's change from 6 to 4 min/h is the number -33", () => {
  const t = getTranslator("en");
  const names = createCsvNames(t, { shifts: [], lossReasons: [] }, "Press 1", []);
  const action = buildAction({
    status: "verified",
    baselineTotals: { lossMin: 60, plannedMin: 600 },
    resultTotals: { lossMin: 40, plannedMin: 600 },
  });

  expect(buildActionRow(action, names, t)).toMatchObject({ status: "Verified", change: -33 });
});
