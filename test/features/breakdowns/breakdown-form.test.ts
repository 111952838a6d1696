import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import {
  createEmptyValues,
  getStartMs,
  listChipReasons,
  parseBreakdownForm,
} from "@/features/breakdowns/breakdown-form";

import { buildReason } from "../../support/builders";

function buildValues(overrides: Partial<BreakdownFormValues>): BreakdownFormValues {
  const emptyValues = createEmptyValues("b1", "press-1", Date.parse("2027-01-12T11:20:00+01:00"));
  return { ...emptyValues, reasonId: "jam", durationText: "15", ...overrides };
}

test("getStartMs counts the duration back from the opening of the form", () => {
  expect(getStartMs(buildValues({}))).toBe(Date.parse("2027-01-12T11:05:00+01:00"));
});

test("getStartMs ignores the typed duration of an ongoing breakdown", () => {
  const values = buildValues({ isOngoing: true });

  expect(getStartMs(values)).toBe(Date.parse("2027-01-12T11:20:00+01:00"));
});

test.each(["1.5", "-5", "1e3", "5 min"])("parseBreakdownForm refuses the duration %j", (text) => {
  expect(parseBreakdownForm(buildValues({ durationText: text }))).toEqual({
    ok: false,
    failure: [{ code: "notAnInteger", field: "durationMin" }],
  });
});

test("parseBreakdownForm refuses a comment of 1,001 characters", () => {
  expect(parseBreakdownForm(buildValues({ comment: "x".repeat(1001) }))).toEqual({
    ok: false,
    failure: [{ code: "textTooLong", maxLength: 1000, field: "comment" }],
  });
});

test("listChipReasons puts used reasons first and fills up with availability reasons", () => {
  const reasons = [
    buildReason({ id: "jam" }),
    buildReason({ id: "slow", category: "performance" }),
    buildReason({ id: "tool" }),
  ].map((reason) => ({ ...reason, machineId: "press-1" }));

  const chipReasons = listChipReasons(reasons, ["tool", "inactive"]);

  expect(chipReasons.map(({ id }) => id)).toEqual(["tool", "jam"]);
});
