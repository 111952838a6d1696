import { confirmDateTime } from "../support/browser/preview";
import { defineShot } from "./define-shot";

const PRODUCTS_URL = "/machines/press-2/products";

defineShot({ name: "products", state: "full", url: PRODUCTS_URL });
defineShot({ name: "products-empty", state: "other", url: "/machines/press-1/products" });
defineShot({
  name: "products-extremes",
  state: "other",
  url: "/machines/extreme/products",
  scenario: "extremes",
});
defineShot({
  name: "products-editor",
  state: "full",
  url: PRODUCTS_URL,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t("products.add") }).click();
    await page.getByLabel(t("setup.name"), { exact: true }).fill("Cap 28");
    await page.getByRole("button", { name: t("setup.cycle.unitLabel") }).click();
    await page.getByRole("radio", { name: t("setup.cycle.unit.secondsPerCycle") }).click();
    await page.getByLabel(t("setup.cycle.label.secondsPerCycle")).fill("24");
    await page.getByLabel(t("setup.cycle.piecesPerCycle")).fill("4");
  },
});
defineShot({
  name: "products-correction",
  state: "other",
  url: PRODUCTS_URL,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: "Bracket S" }).click();
    await page.getByLabel(t("setup.cycle.label.secondsPerPiece")).fill("28");
    await page.getByRole("button", { name: t("common.save") }).click();
    await page.getByRole("radio", { name: t("products.correction.fromDate") }).click();
    await page.getByRole("button", { name: t("common.firstDay") }).click();
    await confirmDateTime(page, "2026-12-01");
    await page.getByText(t("products.correction.oeeAfter")).waitFor();
  },
});
defineShot({ name: "products-loading", state: "other", url: PRODUCTS_URL, scenario: "slow-reads" });
defineShot({ name: "products-error", state: "other", url: PRODUCTS_URL, scenario: "failed-reads" });
