import { defineShot } from "./define-shot";

const EDIT_URL = "/machines/press-2/setup";

defineShot({
  name: "setup-new",
  state: "full",
  url: "/machines/new",
  steps: async ({ page, t }) => {
    await page.getByLabel(t("setup.name"), { exact: true }).fill("Press 5");
    await page.getByLabel(t("setup.cycle.label.secondsPerPiece")).fill("30");
    await page.getByRole("radio", { name: t("setup.shifts.preset.three") }).click();
  },
});
defineShot({
  name: "setup-invalid",
  state: "other",
  url: "/machines/new",
  scenario: "empty",
  steps: async ({ page, t }) => {
    await page.getByLabel(t("setup.cycle.label.secondsPerPiece")).fill("0");
    await page.getByRole("button", { name: t("common.save") }).click();
  },
});
defineShot({ name: "setup-edit", state: "full", url: EDIT_URL });
defineShot({
  name: "setup-extremes",
  state: "other",
  url: "/machines/extreme/setup",
  scenario: "extremes",
});
defineShot({
  name: "setup-shift",
  state: "other",
  url: EDIT_URL,
  steps: ({ page, t }) =>
    page.getByRole("button", { name: t("setup.shifts.defaultName.early") }).click(),
});
defineShot({
  name: "setup-reason",
  state: "other",
  url: EDIT_URL,
  steps: ({ page, t }) =>
    page.getByRole("button", { name: t("setup.reasons.defaultName.jam") }).click(),
});
defineShot({
  name: "setup-delete",
  state: "other",
  url: EDIT_URL,
  steps: ({ page, t }) => page.getByRole("button", { name: t("setup.delete.action") }).click(),
});
defineShot({
  name: "setup-no-shift",
  state: "other",
  url: "/machines/no-shift/setup",
  scenario: "incomplete",
});
