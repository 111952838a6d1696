import { splitBreakdown } from "@/domain/breakdown-split";

function toInstant(time: string): string {
  return `2027-01-12T${time}:00+01:00`;
}

const SIX = { id: "six", start: toInstant("06:00"), end: toInstant("07:00") };
const SEVEN = { id: "seven", start: toInstant("07:00"), end: toInstant("08:00") };
const EIGHT = { id: "eight", start: toInstant("08:00"), end: toInstant("09:00") };

test("splitBreakdown divides the duration among the intervals that it overlaps", () => {
  const shares = splitBreakdown({ start: toInstant("06:30"), durationMin: 90 }, [
    SIX,
    SEVEN,
    EIGHT,
  ]);

  expect(shares).toEqual([
    { intervalId: "six", minutes: 30 },
    { intervalId: "seven", minutes: 60 },
  ]);
});

test("splitBreakdown leaves out the minutes outside the intervals", () => {
  const shares = splitBreakdown({ start: toInstant("05:00"), durationMin: 70 }, [SIX]);

  expect(shares).toEqual([{ intervalId: "six", minutes: 10 }]);
});

test("splitBreakdown leaves out the minutes in a break", () => {
  const breaks = [{ start: toInstant("06:15"), end: toInstant("06:45") }];

  const shares = splitBreakdown({ start: toInstant("06:00"), durationMin: 30 }, [
    { ...SIX, breaks },
  ]);

  expect(shares).toEqual([{ intervalId: "six", minutes: 15 }]);
});

test("splitBreakdown leaves out a planned-off interval", () => {
  const intervals = [{ ...SIX, status: "planned_off" as const }, SEVEN];

  const shares = splitBreakdown({ start: toInstant("06:30"), durationMin: 40 }, intervals);

  expect(shares).toEqual([{ intervalId: "seven", minutes: 10 }]);
});

test("splitBreakdown compares instants that have different offsets", () => {
  const shares = splitBreakdown({ start: "2027-01-12T00:50:00-05:00", durationMin: 5 }, [SIX]);

  expect(shares).toEqual([{ intervalId: "six", minutes: 5 }]);
});
