import {
  createDraftState,
  type DraftAction,
  type DraftState,
  isDraftChanged,
  reduceDraft,
} from "@/features/capture/capture-draft";
import { buildCapturePreview } from "@/features/capture/capture-preview";
import { type CaptureSource, readCaptureSource } from "@/store/capture-reads";
import { runQuery } from "@/store/run-command";

import { getInterval, startStoreWithMachine, unwrapResult } from "../../support/test-store";

let source: CaptureSource;

beforeAll(async () => {
  const { store } = await startStoreWithMachine();
  const interval = await getInterval(store, "2027-01-12 06:00");
  source = unwrapResult(await runQuery(store, (context) => readCaptureSource(context, interval)));
});

function createDigitActions(digits: string): DraftAction[] {
  return Array.from(digits, (digit) => ({ type: "typeDigit", digit }));
}

function applyActions(...actions: DraftAction[]): DraftState {
  return actions.reduce(reduceDraft, createDraftState(source));
}

const FOCUS_GOOD: DraftAction = { type: "focus", target: { field: "goodPcs" } };
const FOCUS_SCRAP: DraftAction = { type: "focus", target: { field: "scrapPcs" } };
const FOCUS_JAM_WITH_BREAKDOWN: DraftAction = {
  type: "focus",
  target: { field: "reason", reasonId: "jam", breakdownMin: 12 },
};

describe("reduceDraft", () => {
  test("drops leading zeros", () => {
    expect(applyActions(...createDigitActions("007")).draft.goodPcs).toBe(7);
  });

  test("replaces the value with the first digit after a focus", () => {
    const state = applyActions(...createDigitActions("90"), FOCUS_GOOD, ...createDigitActions("8"));

    expect(state.draft.goodPcs).toBe(8);
  });

  test("empties the field when its last digit is deleted", () => {
    const state = applyActions(...createDigitActions("9"), { type: "deleteDigit" });

    expect(state.draft.goodPcs).toBeUndefined();
  });

  test.each([
    ["25", 13],
    ["5", 0],
  ])("typing %s over 12 breakdown minutes gives %i stepper minutes", (digits, stepperMin) => {
    const state = applyActions(FOCUS_JAM_WITH_BREAKDOWN, ...createDigitActions(digits));

    expect(state.draft.stepperMinByReasonId).toEqual({ jam: stepperMin });
  });
});

test("isDraftChanged is false after a stepper returns to its initial value", () => {
  const state = applyActions(
    { type: "setStepperMin", reasonId: "jam", minutes: 1 },
    { type: "setStepperMin", reasonId: "jam", minutes: 0 },
  );

  expect(isDraftChanged(state)).toBe(false);
});

describe("buildCapturePreview", () => {
  function getPreview(...actions: DraftAction[]) {
    return buildCapturePreview(source.captureContext, applyActions(...actions).draft);
  }

  test("has no OEE while the good count is empty", () => {
    expect(getPreview().figures.oee).toBeNull();
  });

  test("offers the unexplained minutes to every reason except a quality reason", () => {
    const preview = getPreview(
      ...createDigitActions("90"),
      FOCUS_SCRAP,
      ...createDigitActions("10"),
    );

    expect(preview.reasons.map(({ assignableMin }) => assignableMin)).toEqual([10, 10, 10, 0]);
  });

  test("rounds unexplained minutes down", () => {
    expect(getPreview(...createDigitActions("99")).unexplainedMin).toBe(10);
  });

  test("rejects a count above 1,000,000", () => {
    expect(getPreview(...createDigitActions("1000001")).failures).toEqual([
      { code: "outOfRange", min: 0, max: 1_000_000, field: "goodPcs" },
    ]);
  });
});
