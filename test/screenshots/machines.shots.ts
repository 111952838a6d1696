import { defineShot } from "./define-shot";

defineShot({ name: "machines", state: "full" });
defineShot({ name: "machines-empty", state: "full", scenario: "empty" });
defineShot({ name: "machines-extremes", state: "other", scenario: "extremes" });
defineShot({ name: "machines-damaged", state: "other", scenario: "damaged" });
defineShot({ name: "archive-empty", state: "other", url: "/archive" });
defineShot({ name: "archive", state: "full", url: "/archive", scenario: "incomplete" });
defineShot({
  name: "archive-toast",
  state: "other",
  url: "/machines/extreme/setup",
  scenario: "extremes",
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t("setup.archive.action") }).click();
    await page.getByRole("button", { name: t("setup.archive.confirm"), exact: true }).click();
    await page.getByRole("button", { name: t("machines.archive.title") }).click();
  },
});
defineShot({ name: "machines-loading", state: "other", scenario: "slow-reads" });
defineShot({ name: "machines-partial-error", state: "other", scenario: "failed-reads" });
defineShot({ name: "machines-backup-reminder", state: "other", now: "2027-01-21T06:20:00+01:00" });
defineShot({
  name: "machines-list-end",
  state: "other",
  steps: async ({ page }) => {
    await page.getByRole("button", { name: /^Press 2/ }).hover();
    await page.mouse.wheel(0, 5000);
  },
});
defineShot({ name: "machines-incomplete", state: "other", scenario: "incomplete" });
