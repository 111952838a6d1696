import { defineShot } from "./define-shot";

const url = "/calendar";

defineShot({ name: "calendar", state: "full", url });
defineShot({ name: "calendar-empty", state: "other", url, scenario: "empty" });
defineShot({
  name: "calendar-closure-error",
  state: "other",
  url,
  scenario: "full-storage",
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t("calendar.noProduction"), exact: true }).click();
    await page.getByRole("button", { name: t("common.save") }).click();
  },
});
defineShot({
  name: "calendar-extra-shift-overlap",
  state: "other",
  url,
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t("calendar.extraShift"), exact: true }).click();
    await page.getByRole("button", { name: t("common.save") }).click();
  },
});
defineShot({ name: "calendar-loading", state: "other", url, scenario: "slow-reads" });
