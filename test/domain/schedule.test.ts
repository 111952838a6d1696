import fc from "fast-check";

import { validateShift } from "@/domain/machine-setup";
import { buildIntervalWindows, type IntervalWindow, type ShiftPattern } from "@/domain/schedule";

import { buildShift } from "../support/builders";
import { formatSpan } from "../support/stored-data";
import { resetTimeZone, setTimeZone } from "../support/time-zone";

afterEach(resetTimeZone);

function buildWindows(
  shift: Partial<ShiftPattern>,
  productionDay = "2027-01-12",
  intervalMin = 60,
): IntervalWindow[] {
  return buildIntervalWindows({ shifts: [buildShift(shift)], intervalMin, productionDay });
}

function sumPlannedMin(windows: readonly IntervalWindow[]): number {
  return windows.reduce((sum, { plannedMin }) => sum + plannedMin, 0);
}

test("a window has local times with their offset", () => {
  expect(buildWindows({})[0]).toMatchObject({
    shiftId: "early",
    start: "2027-01-12T06:00:00+01:00",
    end: "2027-01-12T07:00:00+01:00",
    plannedMin: 60,
  });
});

test("a window follows the device's time zone", () => {
  setTimeZone("Asia/Kathmandu");

  expect(buildWindows({})[0]?.start).toBe("2027-01-12T06:00:00+05:45");
});

test("the last window is shortened to the end of the shift", () => {
  const windows = buildWindows({ end: "11:30" }, "2027-01-12", 240);

  expect(windows.map(formatSpan)).toEqual(["06:00-10:00", "10:00-11:30"]);
});

test.each([
  ["equal start and end", "06:00", "2027-01-12", 24, 1440],
  ["a night shift", "22:00", "2027-01-12", 8, 480],
  ["the night in which an hour is skipped", "22:00", "2027-03-27", 7, 420],
  ["the night in which an hour is repeated", "22:00", "2026-10-24", 9, 540],
])("windows step in elapsed time for %s", (_, start, productionDay, count, plannedMin) => {
  const windows = buildWindows({ start, end: "06:00" }, productionDay);

  expect([windows.length, sumPlannedMin(windows)]).toEqual([count, plannedMin]);
});

test("the two windows of a repeated hour have distinct offsets", () => {
  const windows = buildWindows({ start: "22:00", end: "06:00" }, "2026-10-24");

  expect(windows.slice(4, 6).map(({ start }) => start)).toEqual([
    "2026-10-25T02:00:00+02:00",
    "2026-10-25T02:00:00+01:00",
  ]);
});

test("a break reduces plannedMin", () => {
  const windows = buildWindows({ breaks: [{ start: "09:00", end: "09:30" }] });

  expect(windows.map(({ plannedMin }) => plannedMin)).toEqual([60, 60, 60, 30, 60, 60, 60, 60]);
});

test("a break after midnight reduces the night shift", () => {
  const breaks = [{ start: "01:45", end: "02:15" }];

  expect(sumPlannedMin(buildWindows({ start: "22:00", end: "06:00", breaks }))).toBe(450);
});

test("a window wholly inside a break is not generated", () => {
  const windows = buildWindows({ end: "09:00", breaks: [{ start: "07:00", end: "08:00" }] });

  expect(windows.map(formatSpan)).toEqual(["06:00-07:00", "08:00-09:00"]);
});

test("a shift has no windows on a weekday that it excludes", () => {
  expect(buildWindows({ weekdays: [1, 2, 3, 4, 5] }, "2027-01-16")).toEqual([]);
});

describe("in any time zone", () => {
  const timeArbitrary = fc
    .integer({ min: 0, max: 287 })
    .map((step) => new Date(step * 300_000).toISOString().slice(11, 16));

  /** The days of 2027 on which the offset changes, with the days before them, and one plain day. */
  function listNotableDays(): string[] {
    const days = ["2027-01-12"];
    for (let dayOfYear = 1; dayOfYear <= 365; dayOfYear += 1) {
      const offsetMin = new Date(2027, 0, dayOfYear - 1, 12).getTimezoneOffset();
      if (offsetMin === new Date(2027, 0, dayOfYear + 1, 12).getTimezoneOffset()) continue;
      days.push(new Date(Date.UTC(2027, 0, dayOfYear)).toISOString().slice(0, 10));
    }
    return days;
  }

  function getShiftBoundsMs({ start, end }: ShiftPattern, day: string): [number, number] {
    const nextDay = new Date(Date.parse(day) + 86_400_000).toISOString().slice(0, 10);
    return [Date.parse(`${day}T${start}`), Date.parse(`${end > start ? day : nextDay}T${end}`)];
  }

  const caseArbitrary = fc.record({
    timeZone: fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
    dayIndex: fc.nat(),
    intervalMin: fc.constantFrom(15, 30, 60, 120, 240, 480),
    times: fc.array(timeArbitrary, { minLength: 4, maxLength: 4 }),
  });

  test("windows cover a shift without gap or overlap", () => {
    const property = fc.property(caseArbitrary, ({ timeZone, dayIndex, intervalMin, times }) => {
      setTimeZone(timeZone);
      const days = listNotableDays();
      const day = days[dayIndex % days.length] ?? "";
      const shift = buildShift({ start: times[0], end: times[1] });
      const [startMs, endMs] = getShiftBoundsMs(shift, day);
      fc.pre(startMs < endMs);

      const windows = buildWindows(shift, day, intervalMin);

      const starts = windows.map(({ start }) => Date.parse(start));
      const ends = windows.map(({ end }) => Date.parse(end));
      expect([...starts, endMs]).toEqual([startMs, ...ends]);
      expect(sumPlannedMin(windows)).toBe((endMs - startMs) / 60_000);
    });

    fc.assert(property, { seed: 1, numRuns: 400 });
  });

  test("the windows of two valid shifts do not overlap", () => {
    const property = fc.property(caseArbitrary, ({ timeZone, dayIndex, intervalMin, times }) => {
      setTimeZone(timeZone);
      const days = listNotableDays();
      const productionDay = days[dayIndex % days.length] ?? "";
      const [firstStart, firstEnd, secondStart, secondEnd] = times.sort();
      const first = buildShift({ start: firstStart, end: firstEnd });
      const second = buildShift({ id: "late", name: "Late", start: secondStart, end: secondEnd });
      fc.pre(validateShift(second, [first]).length === 0);

      const windows = buildIntervalWindows({ shifts: [second, first], intervalMin, productionDay });

      const bounds = windows.flatMap(({ start, end }) => [Date.parse(start), Date.parse(end)]);
      expect(bounds).toEqual([...bounds].sort((left, right) => left - right));
    });

    fc.assert(property, { seed: 2, numRuns: 150 });
  });
});
