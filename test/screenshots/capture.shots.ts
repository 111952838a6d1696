import { confirmDateTime } from "../support/browser/preview";
import { defineShot, type Shot, type ShotContext } from "./define-shot";

function pressButton({ page }: ShotContext, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

async function typeDigits(context: ShotContext, digits: string): Promise<void> {
  for (const digit of digits) await pressButton(context, digit);
}

async function typePieces(context: ShotContext): Promise<void> {
  await typeDigits(context, "78");
  await pressButton(context, context.t("common.next"));
  await typeDigits(context, "4");
}

async function showLosses({ page, isPhone }: ShotContext): Promise<void> {
  if (isPhone) await page.getByRole("radio").last().click();
}

async function chooseFromMenu(context: ShotContext, title: string): Promise<void> {
  await pressButton(context, context.t("capture.menu.title"));
  await context.page.getByRole("button", { name: title }).click();
}

/** Opens the interval that starts at `startTime` from the dashboard, then runs `steps`. */
function defineCaptureShot(
  { steps, ...shot }: Partial<Shot> & { name: string },
  startTime = "10:00",
) {
  defineShot({
    state: "other",
    url: "/machines/press-2",
    ...shot,
    steps: async (context) => {
      await pressButton(context, new RegExp(`^${startTime}–\\d\\d:\\d\\d, `));
      await context.page.getByRole("button", { name: context.t("capture.menu.title") }).waitFor();
      await steps?.(context);
    },
  });
}

const LATER = "2027-01-12T13:10:00+01:00";

defineCaptureShot({ name: "capture", state: "full", now: LATER, steps: typePieces });
defineCaptureShot({
  name: "capture-losses",
  state: "full",
  steps: async (context) => {
    await typePieces(context);
    await showLosses(context);
  },
});
defineCaptureShot({
  name: "capture-empty",
  steps: (context) => pressButton(context, context.t("common.save")),
});
defineCaptureShot({
  name: "capture-limit",
  steps: async (context) => {
    await showLosses(context);
    await pressButton(context, "Changeover, 0");
    await typeDigits(context, "70");
  },
});
defineCaptureShot({
  name: "capture-implausible",
  steps: async (context) => {
    await typeDigits(context, "900");
    await pressButton(context, context.t("common.save"));
  },
});
defineCaptureShot({
  name: "capture-error",
  scenario: "full-storage",
  steps: async (context) => {
    await typePieces(context);
    await pressButton(context, context.t("common.save"));
  },
});
defineCaptureShot({
  name: "capture-planned-off",
  steps: ({ page }) => page.getByRole("switch").click(),
});
defineCaptureShot({
  name: "capture-note",
  steps: async (context) => {
    await showLosses(context);
    await pressButton(context, context.t("capture.note.add"));
  },
});
defineCaptureShot({
  name: "capture-product",
  steps: (context) => pressButton(context, /^Product, /),
});
defineCaptureShot({
  name: "capture-menu",
  steps: (context) => pressButton(context, context.t("capture.menu.title")),
});
defineCaptureShot({
  name: "capture-split",
  steps: async (context) => {
    await chooseFromMenu(context, context.t("capture.menu.split"));
    await pressButton(context, /^Changeover at, /);
    await confirmDateTime(context.page, "10:25");
  },
});
defineCaptureShot({
  name: "capture-merge",
  now: LATER,
  steps: (context) => chooseFromMenu(context, context.t("capture.menu.merge")),
});
defineCaptureShot({ name: "capture-early" }, "11:00");
defineCaptureShot({ name: "capture-stopped", url: "/machines/mill-3" }, "11:00");
defineCaptureShot({ name: "capture-breakdown", url: "/machines/mill-3", steps: showLosses });
defineCaptureShot({ name: "capture-extremes", url: "/machines/extreme", scenario: "extremes" });
defineCaptureShot({
  name: "capture-due-banner",
  now: "2027-01-12T11:59:40+01:00",
  steps: ({ page }) => page.getByRole("status").waitFor({ timeout: 30_000 }),
});

const OLD_INTERVAL_URL = "/machines/press-2/capture?productionDay=2026-12-01&intervalId=any";

defineShot({
  name: "capture-loading",
  state: "other",
  url: OLD_INTERVAL_URL,
  scenario: "slow-reads",
});
defineShot({
  name: "capture-load-error",
  state: "other",
  url: OLD_INTERVAL_URL,
  scenario: "failed-reads",
});
defineCaptureShot(
  { name: "capture-no-reason", url: "/machines/no-reason", scenario: "incomplete" },
  "11:00",
);
defineCaptureShot({ name: "capture-damaged-products", scenario: "damaged-products" });
