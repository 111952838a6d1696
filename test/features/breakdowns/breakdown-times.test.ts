import { resolveEndMs, resolveStartMs } from "@/features/breakdowns/breakdown-times";

function parseJanuaryTime(dayAndTime: string): number {
  return Date.parse(`2027-01-${dayAndTime}:00+01:00`);
}

test.each([
  { dayEnd: "13T00:00", now: "12T23:59", time: "06:30", expected: "12T06:30" },
  { dayEnd: "13T06:00", now: "13T01:55", time: "01:30", expected: "13T01:30" },
  { dayEnd: "13T06:00", now: "13T01:55", time: "23:00", expected: "12T23:00" },
  { dayEnd: "13T06:00", now: "13T01:55", time: "06:30", expected: "12T06:30" },
  { dayEnd: "13T06:00", now: "12T23:50", time: "00:10", expected: "13T00:10" },
  { dayEnd: "13T06:00", now: "12T06:10", time: "05:50", expected: "12T05:50" },
])(
  "resolveStartMs gives $expected for $time at $now if the production day ends $dayEnd",
  ({ dayEnd, now, time, expected }) => {
    const startMs = resolveStartMs(time, {
      productionDay: "2027-01-12",
      productionDayEndMs: parseJanuaryTime(dayEnd),
      nowMs: parseJanuaryTime(now),
    });

    expect(startMs).toBe(parseJanuaryTime(expected));
  },
);

test.each([
  { time: "00:10", expected: "13T00:10" },
  { time: "23:50", expected: "12T23:50" },
])("resolveEndMs gives $expected for $time shortly after midnight", ({ time, expected }) => {
  const endMs = resolveEndMs(time, parseJanuaryTime("12T23:00"), parseJanuaryTime("13T00:20"));

  expect(endMs).toBe(parseJanuaryTime(expected));
});
