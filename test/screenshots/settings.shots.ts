import type { Page } from "@playwright/test";

import { defineShot, type ShotContext } from "./define-shot";

async function enterPin(page: Page, pin: string): Promise<void> {
  await page.getByRole("img", { name: /^0 / }).waitFor();
  for (const digit of pin) await page.getByRole("button", { name: digit, exact: true }).click();
}

async function startExport({ page, t }: ShotContext): Promise<void> {
  await page.getByRole("button", { name: t("export.start") }).click();
}

async function scrollToEnd({ page, t }: ShotContext): Promise<void> {
  await page.getByText(t("settings.offline.description")).scrollIntoViewIfNeeded();
}

defineShot({ name: "settings", state: "full", url: "/settings" });
defineShot({ name: "settings-empty", state: "other", url: "/settings", scenario: "empty" });
defineShot({
  name: "settings-about",
  state: "other",
  url: "/settings",
  scenario: "pin",
  steps: scrollToEnd,
});
defineShot({
  name: "settings-error",
  state: "other",
  url: "/settings",
  scenario: "full-storage",
  steps: ({ page, t }) => page.getByRole("radio", { name: t("settings.themes.dark") }).click(),
});
defineShot({
  name: "settings-oee-guide",
  state: "other",
  url: "/settings",
  scenario: "empty",
  steps: ({ page, t }) => page.getByRole("button", { name: t("settings.oeeGuide.title") }).click(),
});

const PIN_ROUTE = { url: "/settings/pin", scenario: "pin" } as const;

defineShot({
  ...PIN_ROUTE,
  name: "pin-prompt",
  state: "full",
  steps: ({ page }) => enterPin(page, "12"),
});
defineShot({
  ...PIN_ROUTE,
  name: "pin-wrong",
  state: "other",
  steps: ({ page }) => enterPin(page, "0000"),
});
defineShot({
  ...PIN_ROUTE,
  name: "pin-lockout",
  state: "other",
  steps: async ({ page }) => {
    for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(page, "0000");
  },
});
defineShot({
  ...PIN_ROUTE,
  name: "pin-forgotten",
  state: "other",
  steps: ({ page, t }) => page.getByRole("button", { name: t("pin.forgotten.action") }).click(),
});
defineShot({
  ...PIN_ROUTE,
  name: "pin-options",
  state: "other",
  steps: ({ page }) => enterPin(page, "1234"),
});
defineShot({
  ...PIN_ROUTE,
  name: "pin-remove",
  state: "other",
  steps: async ({ page, t }) => {
    await enterPin(page, "1234");
    await page.getByRole("button", { name: t("pin.manage.remove") }).click();
  },
});
defineShot({ ...PIN_ROUTE, name: "pin-new", state: "other", scenario: "empty" });
defineShot({ ...PIN_ROUTE, name: "pin-unreadable", state: "other", scenario: "damaged-pin" });

const EXPORT_ROUTE = { url: "/settings/export" } as const;

defineShot({ ...EXPORT_ROUTE, name: "export", state: "full" });
defineShot({ ...EXPORT_ROUTE, name: "export-empty", state: "other", scenario: "empty" });
defineShot({
  ...EXPORT_ROUTE,
  name: "export-running",
  state: "other",
  scenario: "slow-export",
  steps: startExport,
});
defineShot({
  ...EXPORT_ROUTE,
  name: "export-finished",
  state: "full",
  steps: async (context) => {
    await startExport(context);
    await context.page.getByText(context.t("export.ready")).waitFor();
  },
});
defineShot({
  ...EXPORT_ROUTE,
  name: "export-error",
  state: "other",
  scenario: "full-storage",
  steps: startExport,
});
defineShot({
  ...EXPORT_ROUTE,
  name: "export-damaged",
  state: "other",
  scenario: "damaged",
  steps: async (context) => {
    await startExport(context);
    await context.page.getByText(context.t("export.unreadable", { count: 1 })).waitFor();
  },
});
defineShot({
  name: "export-loading",
  state: "other",
  ...EXPORT_ROUTE,
  scenario: "slow-reads",
});
defineShot({
  name: "export-read-error",
  state: "other",
  ...EXPORT_ROUTE,
  scenario: "failed-reads",
  steps: startExport,
});
defineShot({
  name: "settings-loading",
  state: "other",
  url: "/settings",
  scenario: "slow-reads",
  steps: scrollToEnd,
});
defineShot({
  name: "settings-read-error",
  state: "other",
  url: "/settings",
  scenario: "failed-reads",
  steps: scrollToEnd,
});
