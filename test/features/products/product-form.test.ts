import type { Product } from "@/domain/machine";
import { searchProducts } from "@/features/products/product-form";

function buildProduct(name: string, active = true): Product {
  return { id: name, machineId: "press-1", name, idealCycleSec: 30, active };
}

function searchNames(products: readonly Product[], searchText: string): string[] {
  return searchProducts(products, searchText, "en").map(({ name }) => name);
}

test("searchProducts ignores case and surrounding spaces", () => {
  expect(searchNames([buildProduct("Bracket"), buildProduct("Cap")], " ACK ")).toEqual(["Bracket"]);
});

test("searchProducts orders numbers in names by value", () => {
  const products = [buildProduct("Cap 10"), buildProduct("Cap 9")];

  expect(searchNames(products, "")).toEqual(["Cap 9", "Cap 10"]);
});

test("searchProducts lists inactive products last", () => {
  expect(searchNames([buildProduct("A", false), buildProduct("B")], "")).toEqual(["B", "A"]);
});
