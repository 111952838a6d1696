import {
  getIsoWeekNumber,
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listSubPeriods,
} from "@/domain/period";

test.each([
  ["day", "2027-01-12", "2027-01-12", "2027-01-12"],
  ["week", "2027-01-03", "2026-12-28", "2027-01-03"],
  ["week", "2027-01-04", "2027-01-04", "2027-01-10"],
  ["month", "2028-02-10", "2028-02-01", "2028-02-29"],
  ["month", "2026-12-31", "2026-12-01", "2026-12-31"],
  ["year", "2027-06-15", "2027-01-01", "2027-12-31"],
] as const)("getPeriod returns the %s of %s as %s to %s", (kind, day, firstDay, lastDay) => {
  expect(getPeriod(kind, day)).toEqual({ kind, firstDay, lastDay });
});

test("getNextPeriod does not skip February from 31 January", () => {
  expect(getNextPeriod(getPeriod("month", "2027-01-31")).firstDay).toBe("2027-02-01");
});

test("getPreviousPeriod crosses the year boundary", () => {
  expect(getPreviousPeriod(getPeriod("week", "2027-01-04")).firstDay).toBe("2026-12-28");
});

test.each([
  ["week", 7],
  ["month", 31],
  ["year", 12],
] as const)("listSubPeriods divides a %s with a clock change into %i parts", (kind, count) => {
  expect(listSubPeriods(getPeriod(kind, "2027-03-28"))).toHaveLength(count);
});

test("getIsoWeekNumber returns 53 for 1 January 2027", () => {
  expect(getIsoWeekNumber("2027-01-01")).toBe(53);
});
