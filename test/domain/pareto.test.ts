import { buildPareto } from "@/domain/pareto";

test("buildPareto sums each reason and orders the sums with their cumulative ratio", () => {
  const bars = buildPareto([
    { reasonId: "c", minutes: 20 },
    { reasonId: "a", minutes: 15 },
    { reasonId: "b", minutes: 30 },
    { reasonId: "a", minutes: 35 },
  ]);

  expect(bars).toEqual([
    { reasonId: "a", minutes: 50, cumulativeRatio: 0.5 },
    { reasonId: "b", minutes: 30, cumulativeRatio: 0.8 },
    { reasonId: "c", minutes: 20, cumulativeRatio: 1 },
  ]);
});

test("buildPareto returns no bar for a reason without minutes", () => {
  expect(buildPareto([{ reasonId: "a", minutes: 0 }])).toEqual([]);
});
