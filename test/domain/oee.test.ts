import fc from "fast-check";

import { calculateOee, calculatePlantOee, calculateTimeSplit, type OeeTotals } from "@/domain/oee";

import { toPercents } from "../support/stored-figures";

function buildTotals({
  plannedMin = 60,
  downMin = 0,
  cycleSec = 30,
  goodPcs = 0,
  scrapPcs = 0,
}): OeeTotals {
  const idealMin = (cycleSec * (goodPcs + scrapPcs)) / 60;
  return { plannedMin, downMin, idealMin, goodIdealMin: (cycleSec * goodPcs) / 60 };
}

test.each([
  [
    "90 good, 10 scrap, 10 min down",
    { downMin: 10, goodPcs: 90, scrapPcs: 10 },
    [83.3, 100, 90, 75],
  ],
  [
    "77 good, 3 scrap, 7 min down",
    { downMin: 7, goodPcs: 77, scrapPcs: 3 },
    [88.3, 75.5, 96.3, 64.2],
  ],
  ["more pieces than possible", { goodPcs: 150 }, [100, 100, 100, 100]],
  ["no runtime", { downMin: 60 }, [0, null, null, 0]],
  ["no pieces", { downMin: 30 }, [50, 0, null, 0]],
  ["scrap only", { scrapPcs: 60 }, [100, 50, 0, 0]],
  ["no planned time", { plannedMin: 0 }, [null, null, null, null]],
])("calculateOee returns A, P, Q and OEE for %s", (_, input, expected) => {
  expect(toPercents(calculateOee(buildTotals(input)))).toEqual(expected);
});

test.each([
  ["Vorne", 420, 47, 1, 19_271, 423, 2, [88.81, 86.11, 97.8, 74.79]],
  ["ReliaMag", 420, 60, 60, 320, 16, 1, [85.7, 88.9, 95, 72.4]],
  ["Firgelli", 960, 120, 30, 1440, 144, 1, [87.5, 85.7, 90, 67.5]],
])(
  "calculateOee matches the example published by %s",
  (_, plannedMin, downMin, cycleSec, totalPcs, scrapPcs, digitCount, expected) => {
    const goodPcs = totalPcs - scrapPcs;
    const totals = buildTotals({ plannedMin, downMin, cycleSec, goodPcs, scrapPcs });

    expect(toPercents(calculateOee(totals), digitCount)).toEqual(expected);
  },
);

test("calculatePlantOee caps the performance of each machine on its own", () => {
  const figures = calculatePlantOee([buildTotals({ goodPcs: 150 }), buildTotals({ goodPcs: 90 })]);

  expect(toPercents(figures)).toEqual([100, 87.5, 100, 87.5]);
});

test("calculatePlantOee returns null figures without machines", () => {
  expect(toPercents(calculatePlantOee([]))).toEqual([null, null, null, null]);
});

test("calculateTimeSplit divides the planned minutes into four parts", () => {
  expect(calculateTimeSplit(buildTotals({ downMin: 10, goodPcs: 90, scrapPcs: 10 }))).toEqual({
    downMin: 10,
    performanceLossMin: 0,
    qualityLossMin: 5,
    productiveMin: 45,
  });
});

describe("for any totals", () => {
  const totalsArbitrary = fc
    .record({
      runtimeMin: fc.integer({ min: 0, max: 480 }),
      downMin: fc.integer({ min: 0, max: 480 }),
      cycleSec: fc.constantFrom(0.001, 0.7, 2.5, 30, 600),
      goodPcs: fc.integer({ min: 0, max: 2000 }),
      scrapPcs: fc.integer({ min: 0, max: 2000 }),
    })
    .filter(({ runtimeMin, downMin }) => runtimeMin + downMin > 0)
    .map((input) => buildTotals({ ...input, plannedMin: input.runtimeMin + input.downMin }));

  test("the time split adds up to plannedMin and has no negative part", () => {
    const property = fc.property(totalsArbitrary, (totals) => {
      const parts: number[] = Object.values(calculateTimeSplit(totals));

      expect(parts.reduce((sum, part) => sum + part)).toBeCloseTo(totals.plannedMin, 9);
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test("the plant OEE is the mean of the machines' OEE weighted by plannedMin", () => {
    const property = fc.property(totalsArbitrary, totalsArbitrary, (first, second) => {
      const productiveMin =
        first.plannedMin * (calculateOee(first).oee ?? 0) +
        second.plannedMin * (calculateOee(second).oee ?? 0);

      const { oee } = calculatePlantOee([first, second]);

      expect(oee).toBeCloseTo(productiveMin / (first.plannedMin + second.plannedMin), 9);
    });

    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});
