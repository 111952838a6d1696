import type { BreakdownPhoto } from "@/domain/breakdown-form-values";
import type { Breakdown } from "@/domain/day-record";
import type { Result } from "@/domain/failure";
import { type BreakdownInput, saveBreakdown } from "@/store/breakdown-commands";

import { buildBreakdownInput } from "./builders";
import { type TestStore, unwrapResult } from "./test-store";

export const NEW_PHOTO: BreakdownPhoto = { kind: "new", uri: "file:///camera/photo.jpg" };

/** `start` is a day and a time in the device's zone, such as "2027-01-12 06:30". */
export function toLocalMs(start: string): number {
  return Date.parse(start.replace(" ", "T"));
}

export function submitBreakdown(
  { store }: TestStore,
  start: string,
  durationMin: number | null,
  {
    isNew = true,
    isSameStop,
    ...overrides
  }: Partial<BreakdownInput> & { readonly isNew?: boolean; readonly isSameStop?: boolean } = {},
): Promise<Result<Breakdown>> {
  const input = buildBreakdownInput({ startMs: toLocalMs(start), durationMin, ...overrides });
  return saveBreakdown(store, input, { isNew, isSameStop });
}

/** Throws if the command fails. */
export async function addBreakdown(
  ...parameters: Parameters<typeof submitBreakdown>
): Promise<Breakdown> {
  return unwrapResult(await submitBreakdown(...parameters));
}
