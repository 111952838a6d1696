import { buildActionRow } from "@/features/export/action-rows";
import { createCsvNames } from "@/features/export/csv-names";
import { getTranslator } from "@/i18n/translator";

import { buildAction } from "../../support/action-builders";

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
