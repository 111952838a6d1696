import { removeById, upsertById } from "@/domain/collection";
import { createFailure, createSuccess, type Result, SUCCESS } from "@/domain/failure";
import type { Product } from "@/domain/machine";
import { validateProduct } from "@/domain/product";
import { normalizeName } from "@/domain/typed-input";

import type { AppStore } from "./app-store";
import { type CorrectionOptions, stageCycleCorrection } from "./cycle-correction";
import { readMachine } from "./machine-reads";
import { readMachineUsage } from "./machine-usage";
import { runCommand } from "./run-command";

export function saveProduct(
  store: AppStore,
  product: Product,
  { correctFromDay, onProgress }: CorrectionOptions = {},
): Promise<Result> {
  return runCommand(store, async (context) => {
    const { id, machineId, idealCycleSec } = product;
    await readMachine(context.repository, machineId);
    const storedProducts = context.repository.getProducts(machineId);
    const [failure] = validateProduct(product, await storedProducts.read());
    if (failure !== undefined) return createFailure(failure);
    const normalized = { ...product, name: normalizeName(product.name) };
    await storedProducts.update((products) => upsertById(products, normalized));
    if (correctFromDay === undefined) return SUCCESS;
    const correction = { machineId, productId: id, idealCycleSec, firstDay: correctFromDay };
    return stageCycleCorrection(context, correction, onProgress);
  });
}

/** A product that an interval was captured with becomes inactive instead. */
export function deleteProduct(
  store: AppStore,
  { id, machineId }: Pick<Product, "id" | "machineId">,
): Promise<Result<"deleted" | "deactivated">> {
  return runCommand(store, async ({ repository }) => {
    await readMachine(repository, machineId);
    const isUsed = (await readMachineUsage(repository, machineId)).productIds.has(id);
    await repository.getProducts(machineId).update((products) => {
      if (!isUsed) return removeById(products, id);
      return products.map((product) =>
        product.id === id ? { ...product, active: false } : product,
      );
    });
    return createSuccess(isUsed ? "deactivated" : "deleted");
  });
}
