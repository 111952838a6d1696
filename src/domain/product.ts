import { removeById } from "./collection";
import { collectFailures, type Failure } from "./failure";
import { MAX_ACTIVE_PRODUCT_COUNT } from "./limits";
import type { Product } from "./machine";
import { validateCycleSec, validateName } from "./typed-input";

/** `products` are the machine's stored products, which may include `product`. */
export function validateProduct(product: Product, products: readonly Product[]): Failure[] {
  const others = removeById(products, product.id);
  const isOverLimit =
    product.active && others.filter(({ active }) => active).length >= MAX_ACTIVE_PRODUCT_COUNT;
  return collectFailures({
    name: validateName(
      product.name,
      others.map(({ name }) => name),
    ),
    idealCycleSec: validateCycleSec(product.idealCycleSec),
    active: isOverLimit
      ? { code: "tooMany", entity: "products", maxCount: MAX_ACTIVE_PRODUCT_COUNT }
      : null,
  });
}
