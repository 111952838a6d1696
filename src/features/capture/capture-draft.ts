import { type CaptureEntry, createZeroEntry, getDefaultProductId } from "@/domain/capture";
import { type Interval, listIntervalLosses } from "@/domain/day-record";
import type { CaptureSource } from "@/store/capture-reads";

// Both allow values above the limit, so that a typing error gets a message instead of a lost digit.
const MAX_PIECE_DIGIT_COUNT = 8;
const MAX_MINUTE_DIGIT_COUNT = 4;

export type PieceField = "goodPcs" | "scrapPcs";

/** A `CaptureEntry` whose piece counts are `undefined` while their fields are empty. */
export type CaptureDraft = Omit<CaptureEntry, PieceField> &
  Readonly<Record<PieceField, number | undefined>>;

export type KeypadTarget =
  | { readonly field: PieceField }
  | { readonly field: "reason"; readonly reasonId: string; readonly breakdownMin: number };

export interface DraftState {
  readonly initialDraft: CaptureDraft;
  readonly draft: CaptureDraft;
  readonly target: KeypadTarget;
  /** The digits typed into `target`. While `undefined`, the next digit replaces its value. */
  readonly typedText: string | undefined;
}

export type DraftAction =
  | { readonly type: "focus"; readonly target: KeypadTarget }
  | { readonly type: "typeDigit"; readonly digit: string }
  | { readonly type: "deleteDigit" }
  | { readonly type: "clearTarget" }
  | { readonly type: "setStepperMin"; readonly reasonId: string; readonly minutes: number }
  | {
      readonly type: "change";
      readonly changes: Partial<Pick<CaptureDraft, "isPlannedOff" | "note" | "productId">>;
    }
  | { readonly type: "reset"; readonly interval: Interval };

export type DraftDispatch = (action: DraftAction) => void;

function createBlankDraft({ status, note }: Interval, productId: string | undefined): CaptureDraft {
  const isPlannedOff = status === "planned_off";
  return {
    ...createZeroEntry(productId),
    isPlannedOff,
    note,
    goodPcs: undefined,
    scrapPcs: undefined,
  };
}

function createState(draft: CaptureDraft): DraftState {
  return { initialDraft: draft, draft, target: { field: "goodPcs" }, typedText: undefined };
}

export function createDraftState({ record, captureContext }: CaptureSource): DraftState {
  const { interval } = captureContext;
  const { id, status, goodPcs, scrapPcs } = interval;
  const blankDraft = createBlankDraft(interval, getDefaultProductId(record, captureContext));
  if (status !== "captured") return createState(blankDraft);
  const stepperMinByReasonId = Object.fromEntries(
    listIntervalLosses(record, id)
      .filter(({ breakdownId }) => breakdownId === undefined)
      .map(({ reasonId, minutes }) => [reasonId, minutes]),
  );
  return createState({ ...blankDraft, goodPcs, scrapPcs, stepperMinByReasonId });
}

function getStepperMin(draft: CaptureDraft, reasonId: string): number {
  return draft.stepperMinByReasonId[reasonId] ?? 0;
}

function setStepperMin(draft: CaptureDraft, reasonId: string, minutes: number): CaptureDraft {
  const stepperMinByReasonId = { ...draft.stepperMinByReasonId, [reasonId]: Math.max(0, minutes) };
  return { ...draft, stepperMinByReasonId };
}

/** The digits of the keypad's target. A reason's digits include its breakdown minutes. */
export function getTargetText({ draft, target, typedText }: DraftState): string {
  if (typedText !== undefined) return typedText;
  if (target.field !== "reason") return draft[target.field]?.toString() ?? "";
  return String(target.breakdownMin + getStepperMin(draft, target.reasonId));
}

function setTargetText(state: DraftState, typedText: string): DraftState {
  const { draft, target } = state;
  if (target.field === "reason") {
    const stepperMin = Number(typedText) - target.breakdownMin;
    return { ...state, typedText, draft: setStepperMin(draft, target.reasonId, stepperMin) };
  }
  const pieceCount = typedText === "" ? undefined : Number(typedText);
  return { ...state, typedText, draft: { ...draft, [target.field]: pieceCount } };
}

function appendDigit(state: DraftState, digit: string): DraftState {
  const text = String(Number(`${state.typedText ?? ""}${digit}`));
  const isReason = state.target.field === "reason";
  const maxDigitCount = isReason ? MAX_MINUTE_DIGIT_COUNT : MAX_PIECE_DIGIT_COUNT;
  return text.length > maxDigitCount ? state : setTargetText(state, text);
}

export function reduceDraft(state: DraftState, action: DraftAction): DraftState {
  switch (action.type) {
    case "focus":
      return { ...state, target: action.target, typedText: undefined };
    case "typeDigit":
      return appendDigit(state, action.digit);
    case "deleteDigit":
      return setTargetText(state, getTargetText(state).slice(0, -1));
    case "clearTarget":
      return setTargetText(state, "");
    case "setStepperMin":
      return {
        ...state,
        draft: setStepperMin(state.draft, action.reasonId, action.minutes),
        typedText: state.target.field === "reason" ? undefined : state.typedText,
      };
    case "change":
      return { ...state, draft: { ...state.draft, ...action.changes } };
    case "reset":
      return createState(createBlankDraft(action.interval, state.initialDraft.productId));
  }
}

export function toCaptureEntry(draft: CaptureDraft): CaptureEntry {
  return { ...draft, goodPcs: draft.goodPcs ?? 0, scrapPcs: draft.scrapPcs ?? 0 };
}

export function isDraftChanged({ draft, initialDraft }: DraftState): boolean {
  const fields = ["isPlannedOff", "goodPcs", "scrapPcs", "note", "productId"] as const;
  return (
    fields.some((field) => draft[field] !== initialDraft[field]) ||
    Object.keys(draft.stepperMinByReasonId).some(
      (reasonId) => getStepperMin(draft, reasonId) !== getStepperMin(initialDraft, reasonId),
    )
  );
}
