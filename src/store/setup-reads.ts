import { isBeingMeasured } from "@/domain/action";
import { ALL_DAYS, listIndexedMonths } from "@/domain/day-index";
import type { Product } from "@/domain/machine";
import { readDayIndex } from "@/storage/day-records";
import { readMonthRows } from "@/storage/month-values";

import type { StoreContext } from "./app-store";
import { type MachineUsage, readMachineUsage } from "./machine-usage";

export interface SetupUsage extends MachineUsage {
  /** The title of an action whose result window is open, for each reason that has one. */
  readonly measuringTitleByReasonId: ReadonlyMap<string, string>;
  /** Whether an interval was captured with the machine's own cycle time. */
  readonly hasCaptureWithoutProduct: boolean;
}

export async function readSetupUsage(
  { repository }: StoreContext,
  machineId: string,
): Promise<SetupUsage> {
  const usage = await readMachineUsage(repository, machineId);
  const actions = (await repository.getActions(machineId).readIfReadable()) ?? [];
  const months = listIndexedMonths(await readDayIndex(repository, machineId), ALL_DAYS);
  const { rows } = await readMonthRows(repository, machineId, months);
  return {
    ...usage,
    measuringTitleByReasonId: new Map(
      actions.filter(isBeingMeasured).map(({ reasonId, title }) => [reasonId, title]),
    ),
    hasCaptureWithoutProduct: rows.some(
      ({ productId, totals }) => productId === undefined && totals.capturedCount > 0,
    ),
  };
}

export interface ProductCatalog {
  readonly products: readonly Product[];
  /** The products that an interval was captured with. */
  readonly usedProductIds: ReadonlySet<string>;
}

export async function readProductCatalog(
  { repository }: StoreContext,
  machineId: string,
): Promise<ProductCatalog> {
  const products = await repository.getProducts(machineId).read();
  const { productIds } = await readMachineUsage(repository, machineId);
  return { products, usedProductIds: productIds };
}
