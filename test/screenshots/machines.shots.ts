import { defineShot } from "./define-shot";

defineShot({ name: "machines", state: "full" });
defineShot({ name: "machines-empty", state: "other", scenario: "empty" });
defineShot({ name: "machines-extremes", state: "other", scenario: "extremes" });
defineShot({ name: "machines-damaged", state: "other", scenario: "damaged" });
defineShot({ name: "archive-empty", state: "other", url: "/archive" });
defineShot({
  name: "archive",
  state: "other",
  url: "/machines/extreme/setup",
  scenario: "extremes",
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t("setup.archive.action") }).click();
    await page.getByRole("button", { name: t("setup.archive.confirm"), exact: true }).click();
    await page.getByRole("button", { name: t("machines.archive.title") }).click();
  },
});
