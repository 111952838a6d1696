import { createSuccess, type Failure, type Result } from "@/domain/failure";
import type { Product } from "@/domain/machine";
import { validateProduct } from "@/domain/product";
import { getNameKey } from "@/domain/typed-input";
import {
  createCycleInput,
  type CycleInput,
  EMPTY_CYCLE_INPUT,
  parseCycleInput,
} from "@/features/setup/cycle-input";
import type { Language } from "@/i18n/translator";

export interface ProductForm extends Omit<Product, "idealCycleSec"> {
  readonly cycle: CycleInput;
}

export function createEmptyProductForm(id: string, machineId: string): ProductForm {
  return { id, machineId, name: "", active: true, cycle: EMPTY_CYCLE_INPUT };
}

export function createProductForm(product: Product, language: Language): ProductForm {
  const { idealCycleSec, ...fields } = product;
  return { ...fields, cycle: createCycleInput(idealCycleSec, language) };
}

/** Fails with every failure of the form. `products` are the machine's stored products. */
export function parseProductForm(
  { cycle, ...fields }: ProductForm,
  products: readonly Product[],
): Result<Product, Failure[]> {
  const cycleSec = parseCycleInput(cycle);
  // A valid value replaces one that does not parse, so that the name is still validated.
  const product = { ...fields, idealCycleSec: cycleSec.ok ? cycleSec.value : 1 };
  const failures = validateProduct(product, products);
  if (!cycleSec.ok) failures.push(cycleSec.failure);
  return failures.length === 0 ? createSuccess(product) : { ok: false, failure: failures };
}

/** The products whose name contains `searchText`: active ones first, then by name. */
export function searchProducts(
  products: readonly Product[],
  searchText: string,
  language: Language,
): Product[] {
  const searchKey = getNameKey(searchText);
  const collator = new Intl.Collator(language, { numeric: true });
  return products
    .filter(({ name }) => getNameKey(name).includes(searchKey))
    .sort(
      (first, second) =>
        Number(second.active) - Number(first.active) || collator.compare(first.name, second.name),
    );
}
