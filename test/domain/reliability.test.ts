import { calculateReliability } from "@/domain/reliability";
import { EMPTY_TOTALS } from "@/domain/totals";

const REASONS = [
  { id: "jam", category: "availability" },
  { id: "slow", category: "performance" },
] as const;

const CAPTURED_TOTALS = { ...EMPTY_TOTALS, plannedMin: 2010 * 60, downMin: 10 * 60 };
const REPAIRS = { count: 4, endedCount: 4, durationMin: (2 + 4 + 1.5 + 2.5) * 60 };

test("2,000 h of runtime with repairs of 2, 4, 1.5 and 2.5 h give 500 h and 2.5 h", () => {
  const totals = { ...CAPTURED_TOTALS, breakdownsByReasonId: { jam: REPAIRS } };

  expect(calculateReliability(totals, REASONS)).toEqual({
    breakdownCount: 4,
    mtbfMin: 30_000,
    mttrMin: 150,
  });
});

test.each([
  ["no breakdown", {}, 0],
  ["an ongoing breakdown", { jam: { count: 1, endedCount: 0, durationMin: 0 } }, 1],
  ["performance breakdowns", { slow: REPAIRS }, 4],
])("both means are null with %s only", (_, breakdownsByReasonId, breakdownCount) => {
  const totals = { ...CAPTURED_TOTALS, breakdownsByReasonId };

  expect(calculateReliability(totals, REASONS)).toEqual({
    breakdownCount,
    mtbfMin: null,
    mttrMin: null,
  });
});

test("mtbfMin is null without captured time", () => {
  const totals = { ...EMPTY_TOTALS, breakdownsByReasonId: { jam: REPAIRS } };

  expect(calculateReliability(totals, REASONS).mtbfMin).toBeNull();
});
