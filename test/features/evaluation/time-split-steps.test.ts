import { listTimeSplitSteps } from "@/features/evaluation/time-split-steps";
import { createFormat } from "@/i18n/format";
import { getTranslator } from "@/i18n/translator";
import { lightColors } from "@/theme/colors";

const DISPLAY = { t: getTranslator("en"), format: createFormat("en"), colors: lightColors };

test.each([
  {
    downMin: 7,
    idealMin: 40,
    goodIdealMin: 38.5,
    expected: ["7 min", "13 min", "2 min", "38 min"],
  },
  { downMin: 0, idealMin: 0.5, goodIdealMin: 0, expected: ["0 min", "1 h", "0 min", "0 min"] },
])("the steps $expected add up to the planned hour", ({ expected, ...totals }) => {
  const [, ...steps] = listTimeSplitSteps({ plannedMin: 60, ...totals }, DISPLAY);

  expect(steps.map(({ duration }) => duration)).toEqual(expected);
});
