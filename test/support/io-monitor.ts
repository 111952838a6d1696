import type { FileStorage } from "@/storage/file-storage";
import type { KeyValueStorage } from "@/storage/key-value-storage";

export type IoOperation =
  | keyof KeyValueStorage
  | Exclude<keyof FileStorage, "getUri">
  | "read"
  | "write";

export interface IoCall {
  readonly operation: IoOperation;
  /** The database name, or the name of the file storage ("document" or "cache"). */
  readonly resource: string;
  /** The storage keys or file paths that the call names. */
  readonly keys: readonly string[];
}

/** Records the calls of all storage fakes that share it, in order, and injects their failures. */
export interface IoMonitor {
  readonly calls: IoCall[];
  /** Rejects each matching call before it has an effect. `index` counts from 0 at this call. */
  failWhen(predicate: (call: IoCall, index: number) => boolean): void;
  /** Simulates a full disk: calls that need space fail; reads and removals succeed. */
  failWrites(): void;
  clearFailures(): void;
  /** Called by the fakes. Throws if the call has to fail. */
  recordCall(call: IoCall): void;
}

const WRITE_OPERATIONS = new Set<IoOperation>(["setMany", "copyFrom", "openWriter", "write"]);

export function createIoMonitor(): IoMonitor {
  const calls: IoCall[] = [];
  let shouldFail: ((call: IoCall, index: number) => boolean) | null = null;
  let callIndex = 0;

  function failWhen(predicate: (call: IoCall, index: number) => boolean): void {
    shouldFail = predicate;
    callIndex = 0;
  }

  return {
    calls,
    failWhen,
    failWrites: () => failWhen((call) => WRITE_OPERATIONS.has(call.operation)),
    clearFailures() {
      shouldFail = null;
    },
    recordCall(call) {
      calls.push(call);
      const isFailure = shouldFail?.(call, callIndex) ?? false;
      callIndex += 1;
      if (isFailure) throw new Error(`Injected failure of ${call.operation} on "${call.resource}"`);
    },
  };
}
