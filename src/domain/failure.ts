/** Identifies an interval in a message and in a link to its capture form. */
export interface IntervalLocation {
  readonly machineId: string;
  readonly productionDay: string;
  readonly id: string;
  readonly start: string;
  readonly end: string;
}

type InputFailure =
  | { readonly code: "required" }
  | { readonly code: "textTooLong"; readonly maxLength: number }
  | { readonly code: "duplicateName"; readonly name: string }
  | { readonly code: "notAnInteger" }
  | { readonly code: "notANumber" }
  | { readonly code: "notPositive" }
  | { readonly code: "outOfRange"; readonly min: number; readonly max: number }
  | { readonly code: "invalidDate" }
  | { readonly code: "invalidTime" }
  | { readonly code: "dateInFuture" }
  | { readonly code: "reversedRange" }
  | { readonly code: "rangeTooLong"; readonly maxDayCount: number }
  | {
      readonly code: "tooMany";
      readonly entity: "machines" | "shifts" | "breaks" | "reasons" | "products" | "photos";
      readonly maxCount: number;
    };

type SetupFailure =
  | { readonly code: "invalidIntervalMin" }
  | { readonly code: "noWeekday" }
  | { readonly code: "shiftsOverlap"; readonly firstName: string; readonly secondName: string }
  | { readonly code: "breakOutsideShift" }
  | { readonly code: "breaksOverlap" }
  | { readonly code: "categoryLocked"; readonly name: string }
  | { readonly code: "machineArchived" }
  | { readonly code: "machineStopped" }
  | {
      readonly code: "extraShiftOverlaps";
      readonly machineName: string;
      readonly shiftName: string;
    };

type IntervalFailure =
  | { readonly code: "setupIncomplete" }
  | { readonly code: "intervalNotStarted" }
  | { readonly code: "earlyCaptureWhileStopped" }
  | {
      readonly code: "lossesExceedPlanned";
      readonly interval: IntervalLocation;
      readonly lossMin: number;
      readonly plannedMin: number;
    }
  /** The caller asks the user and repeats the command with `isPieceCountConfirmed`. */
  | { readonly code: "pieceCountUnconfirmed"; readonly possiblePcs: number }
  | { readonly code: "intervalHasEntry" }
  | { readonly code: "intervalNotFilled" }
  | { readonly code: "splitOutsideInterval"; readonly start: string; readonly end: string }
  | { readonly code: "splitPartWithoutPlannedTime" }
  | { readonly code: "intervalsNotConsecutive" };

type BreakdownFailure =
  | {
      readonly code: "breakdownsOverlap";
      readonly breakdownId: string;
      readonly reasonName: string;
      readonly start: string;
      readonly durationMin: number | null;
    }
  | { readonly code: "breakdownTooShort" }
  | { readonly code: "breakdownTooLong"; readonly maxDayCount: number }
  | { readonly code: "breakdownEndsAfterToday" }
  | { readonly code: "ongoingStartInFuture" }
  /** The caller asks the user and repeats the command with `isSameStop`. */
  | { readonly code: "sameStopUnanswered"; readonly stepperMin: number };

type StorageFailure =
  | { readonly code: "notFound" }
  | { readonly code: "storageFull" }
  | { readonly code: "storageFailed"; readonly detail: string }
  | { readonly code: "valueTooLarge"; readonly key: string }
  | { readonly code: "valueUnreadable"; readonly key: string }
  | { readonly code: "newerDataVersion" };

export type BackupEntryFailureCode =
  | "backupEntryDamaged"
  | "backupEntryMissing"
  | "backupEntryInvalid"
  | "backupEntryUnsafe"
  | "backupEntryTooLarge";

type BackupFailure =
  | { readonly code: "cancelled" }
  | { readonly code: "notABackup" }
  | { readonly code: "backupIncomplete" }
  | { readonly code: "backupUnsupportedZip" }
  | { readonly code: "backupNewerVersion" }
  | { readonly code: BackupEntryFailureCode; readonly path: string }
  /** The caller asks the user and repeats the command with `firstPhotoDay`. */
  | { readonly code: "backupTooLarge"; readonly firstPhotoDay?: string }
  | { readonly code: "backupShareFailed"; readonly detail: string };

/** The closed set of expected failures. `field` is the path of the input that caused it. */
export type Failure = (
  | InputFailure
  | SetupFailure
  | IntervalFailure
  | BreakdownFailure
  | StorageFailure
  | BackupFailure
) & { readonly field?: string };

export type Result<Value = void, Cause = Failure> =
  | { readonly ok: true; readonly value: Value }
  | { readonly ok: false; readonly failure: Cause };

export function createSuccess<Value>(value: Value): { readonly ok: true; readonly value: Value } {
  return { ok: true, value };
}

export function createFailure(failure: Failure): { readonly ok: false; readonly failure: Failure } {
  return { ok: false, failure };
}

export const SUCCESS: Result = createSuccess(undefined);

/** Lists the failures of a form, each with its key in `failureByField` as `field`. */
export function collectFailures(failureByField: Record<string, Failure | null>): Failure[] {
  return Object.entries(failureByField).flatMap(([field, failure]) =>
    failure === null ? [] : [{ ...failure, field }],
  );
}
