import {
  type ActionFields,
  clearCompletion,
  compareActions,
  getMeasurementDay,
  isActionInRange,
  isActionOverdue,
  isMeasurementOutdated,
  validateActionFields,
} from "@/domain/action";

import { buildAction, buildActionInput, DONE_AT, WINDOW_END } from "../support/action-builders";

const NOW_MS = Date.parse("2027-01-12T11:20:00+01:00");
const baselineTotals = { lossMin: 48, plannedMin: 480 };
const resultTotals = { lossMin: 47, plannedMin: 480 };
const MEASURING = buildAction({ status: "done", doneAt: DONE_AT, baselineTotals });
const INEFFECTIVE = buildAction({ ...MEASURING, status: "ineffective", resultTotals });

describe("validateActionFields", () => {
  test("accepts an action without owner and description", () => {
    expect(validateActionFields(buildActionInput({ owner: "" }), NOW_MS)).toEqual([]);
  });

  test.each<[string, string, Partial<ActionFields>]>([
    ["title", "required", { title: "  " }],
    ["title", "textTooLong", { title: "x".repeat(61) }],
    ["reasonId", "required", { reasonId: "" }],
    ["owner", "textTooLong", { owner: "x".repeat(61) }],
    ["description", "textTooLong", { description: "x".repeat(1001) }],
    ["dueDate", "invalidDate", { dueDate: "2027-02-30" }],
    ["progressPct", "outOfRange", { progressPct: 101 }],
    ["progressPct", "outOfRange", { progressPct: -1 }],
    ["progressPct", "notAnInteger", { progressPct: 12.5 }],
    ["doneAt", "dateInFuture", { status: "done", doneAtMs: NOW_MS + 1 }],
    ["doneAt", "invalidDate", { status: "done", doneAtMs: Number.NaN }],
  ])("rejects %s with %s", (field, code, overrides) => {
    expect(validateActionFields(buildActionInput(overrides), NOW_MS)).toMatchObject([
      { field, code },
    ]);
  });
});

describe("isActionOverdue", () => {
  test.each([
    ["2027-01-20", false],
    ["2027-01-21", true],
  ])("for dueDate 2027-01-20 on %s returns %s", (today, expected) => {
    expect(isActionOverdue(buildAction({ dueDate: "2027-01-20" }), today)).toBe(expected);
  });

  test("returns false for a done action", () => {
    expect(isActionOverdue(MEASURING, "2027-03-01")).toBe(false);
  });
});

test.each([
  ["2027-01-10T15:00:00+01:00", 1],
  [DONE_AT, 1],
  ["2027-01-17T15:00:00+01:00", 7],
  ["2027-01-25T14:59:00+01:00", 14],
  ["2027-03-01T00:00:00+01:00", 14],
])("getMeasurementDay at %s returns %i", (now, expected) => {
  expect(getMeasurementDay(DONE_AT, Date.parse(now))).toBe(expected);
});

test.each([
  { action: MEASURING, nowMs: NOW_MS, expected: false },
  { action: MEASURING, nowMs: Date.parse(WINDOW_END), expected: true },
  { action: INEFFECTIVE, nowMs: Date.parse(WINDOW_END), expected: false },
  { action: INEFFECTIVE, nowMs: NOW_MS, expected: true },
  { action: buildAction(), nowMs: NOW_MS, expected: false },
])(
  "isMeasurementOutdated returns $expected for status $action.status at $nowMs",
  ({ action, nowMs, expected }) => {
    expect(isMeasurementOutdated(action, nowMs)).toBe(expected);
  },
);

describe("clearCompletion", () => {
  test("moves a finished measurement to earlierResults", () => {
    expect(clearCompletion(INEFFECTIVE).earlierResults).toEqual([
      { doneAt: DONE_AT, baselineTotals, resultTotals },
    ]);
  });

  test("drops a running measurement", () => {
    expect(clearCompletion(MEASURING)).toMatchObject({ doneAt: undefined, earlierResults: [] });
  });
});

test("compareActions sorts unfinished actions by dueDate, then the others by status and doneAt", () => {
  const actions = [
    buildAction({ id: "verified-old", status: "verified", doneAt: "2026-11-01T08:00:00+01:00" }),
    buildAction({ id: "verified-new", status: "verified", doneAt: "2026-12-01T08:00:00+01:00" }),
    { ...MEASURING, id: "measuring" },
    { ...INEFFECTIVE, id: "ineffective" },
    buildAction({ id: "due-later", status: "in_progress", dueDate: "2027-02-01" }),
    buildAction({ id: "due-first", dueDate: "2027-01-05" }),
  ];

  expect(actions.sort(compareActions).map(({ id }) => id)).toEqual([
    "due-first",
    "due-later",
    "ineffective",
    "measuring",
    "verified-new",
    "verified-old",
  ]);
});

test.each([
  ["2027-01-05", undefined, true],
  ["2027-03-01", undefined, false],
  ["2027-01-05", "2027-01-31", false],
  ["2027-01-05", "2027-02-01", true],
  ["2027-01-05", "2027-03-10", true],
  ["2027-02-10", "2027-01-20", true],
  ["2027-03-05", "2027-03-10", false],
])("created %s and done %s, isActionInRange(February) is %s", (createdDay, doneDay, expected) => {
  const createdAt = `${createdDay}T09:00:00+01:00`;
  const doneAt = doneDay && `${doneDay}T09:00:00+01:00`;
  const february = { firstDay: "2027-02-01", lastDay: "2027-02-28" };

  expect(isActionInRange(buildAction({ createdAt, doneAt }), february)).toBe(expected);
});
