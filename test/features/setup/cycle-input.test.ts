import { createCycleInput, type CycleInput, parseCycleInput } from "@/features/setup/cycle-input";

test.each<[CycleInput["unit"], string, string, number]>([
  ["secondsPerPiece", "2,5", "", 2.5],
  ["piecesPerHour", "120", "", 30],
  ["piecesPerHour", "7000", "", 0.5142857],
  ["secondsPerCycle", "24", "4", 6],
])("parseCycleInput reads %s %j %j as %d s", (unit, valueText, piecesPerCycleText, expected) => {
  const result = parseCycleInput({ unit, valueText, piecesPerCycleText });

  expect(result).toEqual({ ok: true, value: expected });
});

test.each<[CycleInput["unit"], string, string, string, string]>([
  ["piecesPerHour", "0", "", "notPositive", "idealCycleSec"],
  ["secondsPerPiece", "0.0001", "", "outOfRange", "idealCycleSec"],
  ["secondsPerCycle", "24", "", "required", "piecesPerCycle"],
  ["secondsPerCycle", "24", "0", "notPositive", "piecesPerCycle"],
  ["secondsPerCycle", "24", "2.5", "notAnInteger", "piecesPerCycle"],
])(
  "parseCycleInput rejects %s %j %j with %s",
  (unit, valueText, piecesPerCycleText, code, field) => {
    const result = parseCycleInput({ unit, valueText, piecesPerCycleText });

    expect(result).toMatchObject({ ok: false, failure: { code, field } });
  },
);

test("createCycleInput writes a German value with a comma and no group separator", () => {
  expect(createCycleInput(1200.5, "de").valueText).toBe("1200,5");
});
