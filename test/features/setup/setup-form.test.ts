import {
  copyIntoForm,
  createDefaultForm,
  parseSetupForm,
  type SetupForm,
} from "@/features/setup/setup-form";
import { getTranslator, type Language } from "@/i18n/translator";

import { buildReason, buildShift } from "../../support/builders";
import { createFakeCrypto } from "../../support/fake-crypto";

function buildForm(overrides: Partial<SetupForm> = {}, language: Language = "en"): SetupForm {
  const crypto = createFakeCrypto();
  return {
    ...createDefaultForm({ t: getTranslator(language), createId: () => crypto.createId() }),
    name: "Press 1",
    cycle: { unit: "secondsPerPiece", valueText: "30", piecesPerCycleText: "" },
    ...overrides,
  };
}

test("a name and a cycle time complete the default form", () => {
  expect(parseSetupForm(buildForm(), [])).toMatchObject({
    ok: true,
    value: {
      intervalMin: 60,
      targetOeePct: 75,
      shifts: [{ start: "06:00", end: "14:00", weekdays: [1, 2, 3, 4, 5, 6, 7] }],
      reasons: { length: 8 },
    },
  });
});

test("the default names are in the app's language", () => {
  const { shifts, reasons } = buildForm({}, "de");

  expect([shifts[0]?.name, reasons[1]?.name]).toEqual(["Frühschicht", "Rüsten"]);
});

test("an empty target means 75", () => {
  expect(parseSetupForm(buildForm({ targetText: " " }), [])).toMatchObject({
    value: { targetOeePct: 75 },
  });
});

test("parseSetupForm reports every invalid field at once", () => {
  const cycle = { unit: "secondsPerPiece", valueText: "x", piecesPerCycleText: "" } as const;

  const result = parseSetupForm(buildForm({ name: "", cycle, targetText: "101" }), []);

  expect(result).toMatchObject({
    failure: [
      { field: "name", code: "required" },
      { field: "targetOeePct", code: "outOfRange" },
      { field: "idealCycleSec", code: "notANumber" },
    ],
  });
});

describe("copyIntoForm", () => {
  const source = buildForm({
    id: "source",
    name: "Source",
    shifts: [buildShift()],
    reasons: [buildReason(), buildReason({ id: "old", name: "Old", active: false })],
  });

  test("gives shifts and reasons new ids", () => {
    const { shifts, reasons } = copyIntoForm(buildForm(), source, () => "new-id");

    expect([shifts[0]?.id, reasons[0]?.id]).toEqual(["new-id", "new-id"]);
  });

  test("keeps the form's id and name", () => {
    const form = copyIntoForm(buildForm({ id: "target" }), source, () => "new-id");

    expect(form).toMatchObject({ id: "target", name: "Press 1" });
  });

  test("omits inactive reasons", () => {
    const { reasons } = copyIntoForm(buildForm(), source, () => "new-id");

    expect(reasons.map(({ name }) => name)).toEqual(["Material jam"]);
  });
});
