import {
  countEntriesPerShift,
  describeWeekdays,
  listTimelineSpans,
} from "@/features/setup/shift-display";
import { appendBreak, createShiftDraft } from "@/features/setup/shift-drafts";
import { applyShiftPreset, findShiftPreset } from "@/features/setup/shift-presets";
import { createFormat } from "@/i18n/format";
import { getTranslator } from "@/i18n/translator";

import { buildShift } from "../../support/builders";

const t = getTranslator("en");
const context = { t, createId: () => "new-id" };
const nightShift = buildShift({ id: "night", name: "Night", start: "22:00", end: "06:00" });

test("applyShiftPreset leaves a shift with the preset's times unchanged", () => {
  const shift = buildShift({ name: "A", breaks: [{ start: "09:00", end: "09:30" }] });

  expect(applyShiftPreset("two", [shift], context)[0]).toEqual(shift);
});

test("applyShiftPreset keeps the id of a shift with the preset's name", () => {
  const shifts = applyShiftPreset("one", [buildShift({ start: "07:00" })], context);

  expect(shifts).toMatchObject([{ id: "early", start: "06:00", end: "14:00" }]);
});

test("applyShiftPreset gives an added shift the weekdays of the first shift", () => {
  const shifts = applyShiftPreset("two", [buildShift({ weekdays: [1, 2] })], context);

  expect(shifts[1]).toMatchObject({ id: "new-id", name: "Late shift", weekdays: [1, 2] });
});

test("findShiftPreset returns undefined for other times", () => {
  expect(findShiftPreset([nightShift])).toBeUndefined();
});

test("createShiftDraft starts at the end of the last shift", () => {
  const draft = createShiftDraft("new-id", [buildShift({ end: "22:00" })]);

  expect(draft).toMatchObject({ start: "22:00", end: "06:00" });
});

test("appendBreak adds 30 minutes in the middle of a night shift", () => {
  expect(appendBreak(nightShift).breaks).toEqual([{ start: "02:00", end: "02:30" }]);
});

test.each([
  [[1, 2, 3, 4, 5, 6, 7], "Every day"],
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [[6, 7], "Sat, Sun"],
  [[1, 3, 5], "Mon, Wed, Fri"],
])("describeWeekdays describes %j as %s", (weekdays, expected) => {
  expect(describeWeekdays(weekdays, t, createFormat("en"))).toBe(expected);
});

test("countEntriesPerShift counts a shortened last interval", () => {
  expect(countEntriesPerShift([buildShift({ end: "14:30" })], 60)).toBe(9);
});

test("listTimelineSpans splits a shift at midnight", () => {
  expect(listTimelineSpans(nightShift)).toEqual([
    { startMin: 0, endMin: 360 },
    { startMin: 1320, endMin: 1440 },
  ]);
});
