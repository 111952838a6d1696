import {
  type ActionDraft,
  getFormValues,
  isDraftDirty,
  parseActionForm,
} from "@/features/actions/action-form-values";

import { buildAction } from "../../support/action-builders";

const NOW_MS = Date.parse("2027-01-12T11:20:00+01:00");
const OPEN_VALUES = getFormValues(buildAction());
const VERIFIED_VALUES = getFormValues(
  buildAction({ status: "verified", doneAt: "2026-12-14T09:30:45+01:00" }),
);

function parseDraft(draft: ActionDraft, savedValues = OPEN_VALUES) {
  return parseActionForm({ ...savedValues, ...draft }, savedValues, NOW_MS);
}

test.each([
  ["", "required"],
  ["-5", "notAnInteger"],
  ["12,5", "notAnInteger"],
  ["101", "outOfRange"],
])("parseActionForm rejects the progress %j with %s", (progressText, code) => {
  expect(parseDraft({ progressText })).toMatchObject({ failure: [{ field: "progressPct", code }] });
});

test("parseActionForm ignores the hidden progress of a done action", () => {
  expect(parseDraft({ status: "done", progressText: "x" })).toMatchObject({
    value: { progressPct: 100 },
  });
});

test("parseActionForm reports every empty required field", () => {
  expect(parseDraft({ machineId: "", title: "", reasonId: "" })).toMatchObject({
    failure: [{ field: "machineId" }, { field: "title" }, { field: "reasonId" }],
  });
});

test("parseActionForm omits doneAtMs when only the text of a verified action changed", () => {
  expect(parseDraft({ title: "New title" }, VERIFIED_VALUES)).toMatchObject({
    value: { status: "done", doneAtMs: undefined },
  });
});

test("parseActionForm reads a changed doneDateTime on the local clock", () => {
  expect(parseDraft({ doneDateTime: "2026-10-01T06:15" }, VERIFIED_VALUES)).toMatchObject({
    value: { doneAtMs: Date.parse("2026-10-01T04:15:00Z") },
  });
});

test.each<[ActionDraft | null, boolean]>([
  [null, false],
  [{ owner: "Maintenance" }, false],
  [{ owner: "Tool shop" }, true],
])("isDraftDirty for the draft %j returns %s", (draft, expected) => {
  expect(isDraftDirty(OPEN_VALUES, draft)).toBe(expected);
});
