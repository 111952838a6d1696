import type { DayRecord, Interval } from "@/domain/day-record";
import { packDayRecord, unpackDayRecord } from "@/storage/backup/packed-day";

const DAY = { machineId: "press-1", productionDay: "2027-01-12" };

const DUE_INTERVAL: Interval = {
  ...DAY,
  id: "first",
  shiftId: "early",
  shiftName: "Early shift",
  start: "2027-01-12T06:00:00+01:00",
  end: "2027-01-12T07:00:00+01:00",
  breaks: [],
  plannedMin: 60,
  status: "due",
  goodPcs: 0,
  scrapPcs: 0,
  note: "",
};

/** `Required` makes a new field of the schema a type error here. */
const COMPLETE_INTERVAL: Required<Interval> = {
  ...DUE_INTERVAL,
  id: "second",
  breaks: [{ start: "2027-01-12T06:30:00+01:00", end: "2027-01-12T06:45:00+01:00" }],
  status: "captured",
  goodPcs: 60,
  note: "60",
  capturedAt: "2027-01-12T07:05:00+01:00",
  idealCycleSec: 2.5,
  productId: "bracket",
  closureId: "holiday",
  startsAtSplit: false,
};

const LOSS = {
  intervalId: "first",
  reasonId: "jam",
  category: "availability",
  minutes: 5,
} as const;

function buildRecord(overrides: Partial<DayRecord>): DayRecord {
  return { ...DAY, intervals: [], lossEntries: [], breakdowns: [], ...overrides };
}

function buildPackedDay(intervals: Record<string, number[]>, values: unknown[]): unknown {
  return { ...DAY, intervals, lossEntries: {}, breakdowns: [], values };
}

test.each<[string, Partial<DayRecord>]>([
  ["no rows", {}],
  ["optional fields in only one interval", { intervals: [DUE_INTERVAL, COMPLETE_INTERVAL] }],
  [
    "default and other loss ids",
    {
      lossEntries: [
        { ...LOSS, id: "first:jam" },
        { ...LOSS, id: "first:stop", breakdownId: "stop" },
        { ...LOSS, id: "other" },
      ],
    },
  ],
])("a record with %s is unpacked unchanged", (_, overrides) => {
  const record = buildRecord(overrides);

  expect(unpackDayRecord(JSON.parse(packDayRecord(record)))).toStrictEqual(record);
});

test("packDayRecord writes each value once and omits default loss ids", () => {
  const lossEntries = [
    { ...LOSS, id: "first:jam" },
    { ...LOSS, id: "first:tool", reasonId: "tool" },
  ];

  expect(JSON.parse(packDayRecord(buildRecord({ lossEntries })))).toEqual({
    ...DAY,
    intervals: {},
    lossEntries: { intervalId: [0, 0], reasonId: [1, 2], category: [3, 3], minutes: [4, 4] },
    breakdowns: [],
    values: ["first", "jam", "tool", "availability", 5],
  });
});

test.each([
  ["a day without values", buildRecord({})],
  ["an index outside values", buildPackedDay({ productId: [1] }, ["bracket"])],
  ["a fractional index", buildPackedDay({ productId: [0.5] }, ["bracket"])],
  ["columns of different lengths", buildPackedDay({ id: [0, 0], productId: [0] }, ["a"])],
  ["more than 2,000,000 characters", buildPackedDay({ note: [0, 0, 0] }, ["x".repeat(700_000)])],
])("unpackDayRecord refuses %s", (_, input) => {
  expect(unpackDayRecord(input)).toBeUndefined();
});
