import type { Breakdown, DayRecord } from "@/domain/day-record";
import type { Failure } from "@/domain/failure";
import type { LossReason, Machine, Product, Shift } from "@/domain/machine";
import { NO_ATTEMPTS, type PinAttempts, type PinStatus } from "@/domain/pin";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import type { DatabaseName } from "@/storage/control";

/** What the machine list needs of one machine. The object keeps its identity while unchanged. */
export interface MachineState {
  /** The running shift's start date, or the calendar date when no shift is running. */
  readonly productionDay: string;
  /** The record for `productionDay`. Absent if it is unreadable or could not be stored. */
  readonly currentRecord: DayRecord | undefined;
  /** The records of the last 7 production days, and of later ones, with uncaptured intervals. */
  readonly uncapturedRecords: readonly DayRecord[];
  /** The number of due intervals before the last 7 production days. */
  readonly olderDueCount: number;
  readonly ongoingBreakdown: Breakdown | undefined;
  readonly products: readonly Product[];
}

export interface AppState {
  readonly status: "loading" | "ready" | "failed";
  /** From 0 to 1 while missed days are generated at start. */
  readonly loadingRatio: number;
  /** Why `status` is "failed". */
  readonly startFailure: Failure | undefined;
  readonly databaseName: DatabaseName;
  /** The clock, floored to the minute. */
  readonly nowMs: number;
  /** Increments with every committed change, so that queries know when to run again. */
  readonly dataVersion: number;
  /** Set while the latest write failed for lack of space. */
  readonly isStorageFull: boolean;
  /** The keys of the unreadable values met since start. */
  readonly unreadableKeys: readonly string[];
  readonly settings: Settings;
  readonly pinStatus: PinStatus;
  /** Also counts the wrong entries that could not be stored. */
  readonly pinAttempts: PinAttempts;
  /** Includes archived machines. */
  readonly machines: readonly Machine[];
  readonly shifts: readonly Shift[];
  readonly lossReasons: readonly LossReason[];
  readonly machineStateById: Readonly<Record<string, MachineState>>;
}

export function createInitialState(nowMs: number): AppState {
  return {
    status: "loading",
    loadingRatio: 0,
    startFailure: undefined,
    databaseName: "taktlog-a",
    nowMs,
    dataVersion: 0,
    isStorageFull: false,
    unreadableKeys: [],
    settings: DEFAULT_SETTINGS,
    pinStatus: "unset",
    pinAttempts: NO_ATTEMPTS,
    machines: [],
    shifts: [],
    lossReasons: [],
    machineStateById: {},
  };
}
