import { useState } from "react";

import type { Failure } from "@/domain/failure";
import { useAppStore } from "@/store/store-hooks";
import { useLongOperation } from "@/store/use-long-operation";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { createCsvExport, type CsvExport, type CsvExportRequest } from "./create-csv-export";

export type ExportState =
  | { readonly status: "idle" }
  | { readonly status: "running"; readonly percent: number }
  | { readonly status: "finished"; readonly result: CsvExport }
  | { readonly status: "failed"; readonly failure: Failure };

interface CsvExportControl {
  readonly state: ExportState;
  readonly startExport: (request: CsvExportRequest) => void;
  readonly cancelExport: () => void;
  /** Drops a result or failure that no longer matches the form. */
  readonly clearResult: () => void;
}

const IDLE: ExportState = { status: "idle" };

/** Unmounting cancels a running export. */
export function useCsvExport(): CsvExportControl {
  const store = useAppStore();
  const playHaptic = useHaptic();
  const { progress, runOperation } = useLongOperation();
  const [outcome, setOutcome] = useState<ExportState>(IDLE);

  const { submit: startExport } = useSubmit(async (request: CsvExportRequest) => {
    setOutcome(IDLE);
    const result = await runOperation((options) => createCsvExport(store, request, options));
    if (result.ok) {
      playHaptic("success");
      setOutcome({ status: "finished", result: result.value });
    } else if (result.failure.code !== "cancelled") {
      playHaptic("error");
      setOutcome({ status: "failed", failure: result.failure });
    }
  });

  return {
    state: progress.percent === null ? outcome : { status: "running", percent: progress.percent },
    startExport,
    cancelExport: progress.cancelOperation,
    clearResult: () => setOutcome(IDLE),
  };
}
