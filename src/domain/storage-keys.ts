// A key is "<kind>", "<kind>:<machineId>" or "<kind>:<machineId>:<day or month>".

export type MachineKeyKind = "products" | "actions" | "dayIndex";
export type PeriodKeyKind = "day" | "summary" | "monthTotals" | "breakdownLog";

export interface ParsedKey {
  readonly kind: string;
  readonly machineId: string | undefined;
  readonly period: string | undefined;
}

export function getMachineKey(kind: MachineKeyKind, machineId: string): string {
  return `${kind}:${machineId}`;
}

export function getPeriodKey(kind: PeriodKeyKind, machineId: string, period: string): string {
  return `${kind}:${machineId}:${period}`;
}

export function parseKey(key: string): ParsedKey {
  const [kind = "", machineId, period] = key.split(":");
  return { kind, machineId, period };
}
