import { useEffect, useRef, useState } from "react";

import type { Failure } from "@/domain/failure";
import { useAppStore } from "@/store/store-hooks";
import { useHaptic } from "@/ui/use-haptic";

import { createCsvExport, type CsvExport, type CsvExportRequest } from "./create-csv-export";

export type ExportState =
  | { readonly status: "idle" }
  | { readonly status: "running"; readonly percent: number }
  | { readonly status: "finished"; readonly result: CsvExport }
  | { readonly status: "failed"; readonly failure: Failure };

interface CsvExportControl {
  readonly state: ExportState;
  readonly startExport: (request: CsvExportRequest) => Promise<void>;
  readonly cancelExport: () => void;
  /** Drops a result or failure that no longer matches the form. */
  readonly clearResult: () => void;
}

const IDLE: ExportState = { status: "idle" };

/** Unmounting cancels a running export. */
export function useCsvExport(): CsvExportControl {
  const store = useAppStore();
  const playHaptic = useHaptic();
  const [state, setState] = useState<ExportState>(IDLE);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function updateProgress(ratio: number): void {
    const percent = Math.floor(ratio * 100);
    setState((previous) =>
      previous.status === "running" && previous.percent === percent
        ? previous
        : { status: "running", percent },
    );
  }

  async function startExport(request: CsvExportRequest): Promise<void> {
    if (controllerRef.current !== null) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    updateProgress(0);
    const options = { signal: controller.signal, onProgress: updateProgress };
    const result = await createCsvExport(store, request, options);
    controllerRef.current = null;
    if (!result.ok) {
      playHaptic("error");
      setState({ status: "failed", failure: result.failure });
    } else if (result.value === "cancelled") {
      setState(IDLE);
    } else {
      playHaptic("success");
      setState({ status: "finished", result: result.value });
    }
  }

  return {
    state,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
    clearResult: () => setState(IDLE),
  };
}
