import { EMPTY_TOTALS } from "@/domain/totals";
import { listParetoEntries, summarizePareto } from "@/features/evaluation/pareto-entries";
import { buildParetoScene } from "@/features/evaluation/pareto-scene";
import { createFormat } from "@/i18n/format";
import { getTranslator } from "@/i18n/translator";
import { lightColors } from "@/theme/colors";

const display = { t: getTranslator("en"), format: createFormat("en"), colors: lightColors };
const PHONE_SIZE = { width: 296, height: 300 };

function buildEntries(minutesList: readonly number[]): ReturnType<typeof listParetoEntries> {
  const lossMinByReasonId = Object.fromEntries(
    minutesList.map((minutes, index) => [index, minutes]),
  );
  return listParetoEntries({ ...EMPTY_TOTALS, lossMinByReasonId }, [], display);
}

test("summarizePareto counts a reason that ends exactly at 80% as the last main one", () => {
  expect(summarizePareto(buildEntries([50, 30, 20]), display)).toBe(
    "2 reasons cause 80% of 1 h 40 min",
  );
});

test("buildParetoScene sums the reasons that do not fit into one last bar", () => {
  const entries = buildEntries(Array.from({ length: 50 }, () => 10));

  const { targets } = buildParetoScene(entries, PHONE_SIZE, display);

  expect(targets.at(-1)?.label).toBe("46 other reasons, 460 min, 100% cumulative");
});
