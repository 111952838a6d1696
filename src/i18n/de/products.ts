import type { productsTexts as english } from "../en/products";
import type { Translation } from "../translation";

export const productsTexts: Translation<typeof english> = {};
