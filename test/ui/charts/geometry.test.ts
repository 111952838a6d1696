import { lightColors } from "@/theme/colors";
import { buildBandAxis } from "@/ui/charts/axes";
import { getBarBox } from "@/ui/charts/bars";
import { wrapText } from "@/ui/charts/chart-text";
import { createValueScale, getBand, listRoundTicks } from "@/ui/charts/scales";

const PLOT = { x: 40, y: 10, width: 200, height: 100 };

test("createValueScale maps 0 to the bottom and maxValue to the top", () => {
  expect([0, 25, 50].map(createValueScale(50, PLOT))).toEqual([110, 60, 10]);
});

test("listRoundTicks ends at or above maxValue", () => {
  expect(listRoundTicks(73)).toEqual([0, 20, 40, 60, 80]);
});

test("getBand spans several columns", () => {
  expect(getBand(PLOT, 10, 2, 3)).toEqual({ x: 80, width: 60, centerX: 110 });
});

test("getBarBox keeps a bar of value 0 visible", () => {
  expect(getBarBox(getBand(PLOT, 4, 0), 110, 110)).toMatchObject({ y: 107, height: 3 });
});

test("buildBandAxis omits labels that would touch", () => {
  const labels = ["10", "11", "12", "13"].map((text, index) => ({ text, centerX: index * 10 }));

  expect(buildBandAxis(PLOT, labels, lightColors)).toMatchObject([{ text: "10" }, { text: "12" }]);
});

test("wrapText breaks at a space and truncates the second line", () => {
  expect(wrapText("Kein Materialnachschub", 60)).toEqual(["Kein", "Material…"]);
});
