import { validateMachineSetup, validateShift } from "@/domain/machine-setup";

import { buildMachineSetup, buildReason, buildShift } from "../support/builders";

function buildReasons(count: number, active = true): ReturnType<typeof buildReason>[] {
  return Array.from({ length: count }, (_, index) =>
    buildReason({ id: `${active}-${index}`, name: `${active} ${index}`, active }),
  );
}

test("validateMachineSetup accepts 50 active reasons besides inactive ones", () => {
  const reasons = [...buildReasons(50), ...buildReasons(3, false)];

  expect(validateMachineSetup(buildMachineSetup({ reasons }), [])).toEqual([]);
});

test.each([
  ["name", "required", { name: " " }],
  ["name", "duplicateName", { name: "mill 3" }],
  ["description", "textTooLong", { description: "x".repeat(1001) }],
  ["idealCycleSec", "notPositive", { idealCycleSec: 0 }],
  ["idealCycleSec", "notPositive", { idealCycleSec: -1 }],
  ["idealCycleSec", "outOfRange", { idealCycleSec: Number.NaN }],
  ["idealCycleSec", "outOfRange", { idealCycleSec: Infinity }],
  ["intervalMin", "invalidIntervalMin", JSON.parse('{ "intervalMin": 45 }')],
  ["targetOeePct", "outOfRange", { targetOeePct: 101 }],
  ["shifts", "tooMany", { shifts: Array.from({ length: 7 }, () => buildShift()) }],
  ["reasons", "tooMany", { reasons: buildReasons(51) }],
  ["reasons.copy", "duplicateName", { reasons: [buildReason(), buildReason({ id: "copy" })] }],
  [
    "shifts.late",
    "duplicateName",
    { shifts: [buildShift(), buildShift({ id: "late", start: "14:00", end: "22:00" })] },
  ],
])("validateMachineSetup refuses %s with %s", (field, code, overrides) => {
  const failures = validateMachineSetup(buildMachineSetup(overrides), ["Mill 3"]);

  expect(failures).toMatchObject([{ field, code }]);
});

test.each([
  ["on one day", { end: "14:15" }, { start: "14:00", end: "22:00" }],
  ["across midnight", {}, { start: "22:00", end: "06:30" }],
  ["from Sunday into Monday", { weekdays: [1] }, { start: "22:00", end: "06:30", weekdays: [7] }],
])("validateShift names both shifts of an overlap %s", (_, first, second) => {
  const failures = validateShift(buildShift({ name: "Second", ...second }), [buildShift(first)]);

  expect(failures).toMatchObject([
    { code: "shiftsOverlap", firstName: "Early shift", secondName: "Second" },
  ]);
});

test.each([
  ["touch", {}, { start: "14:00", end: "06:00" }],
  ["share their hours but no weekday", { weekdays: [1, 2] }, { weekdays: [6, 7] }],
])("validateShift accepts shifts that %s", (_, first, second) => {
  expect(validateShift(buildShift({ name: "Second", ...second }), [buildShift(first)])).toEqual([]);
});

test.each([
  ["invalidTime", { start: "24:00" }],
  ["noWeekday", { weekdays: [] }],
  ["breakOutsideShift", { breaks: [{ start: "13:45", end: "14:15" }] }],
  ["breakOutsideShift", { breaks: [{ start: "05:45", end: "06:15" }] }],
  ["breakOutsideShift", { breaks: [{ start: "09:00", end: "09:00" }] }],
  [
    "breaksOverlap",
    {
      breaks: [
        { start: "09:00", end: "09:30" },
        { start: "09:15", end: "09:45" },
      ],
    },
  ],
])("validateShift returns %s for %j", (code, overrides) => {
  expect(validateShift(buildShift(overrides), [])).toMatchObject([{ code }]);
});
