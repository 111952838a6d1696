import { defineShot, type ShotContext } from "./define-shot";

const LAST_WEEK_URL = "/evaluation?day=2027-01-04";
const MONTH_URL = "/evaluation?periodKind=month&day=2026-12-01";

async function scrollToGrid({ page }: ShotContext): Promise<void> {
  await page
    .getByRole("group", { name: /^OEE by machine/ })
    .first()
    .scrollIntoViewIfNeeded();
}

defineShot({ name: "plant-tiles", state: "other", url: "/" });
defineShot({ name: "plant-week", state: "full", url: LAST_WEEK_URL });
defineShot({ name: "plant-month-grid", state: "other", url: MONTH_URL, steps: scrollToGrid });
defineShot({
  name: "plant-day-grid",
  state: "other",
  url: "/evaluation?periodKind=day",
  steps: scrollToGrid,
});
defineShot({
  name: "plant-shifts",
  state: "other",
  url: LAST_WEEK_URL,
  steps: ({ page }) => page.getByRole("button", { name: /^Night shift/ }).scrollIntoViewIfNeeded(),
});
defineShot({
  name: "plant-last-day",
  state: "full",
  url: "/evaluation",
  steps: async ({ page, t }) => {
    await page.getByRole("button", { name: t("plant.lastDay") }).click();
    await page.getByText(t("dashboard.losses.title")).waitFor();
  },
});
defineShot({ name: "plant-pareto", state: "other", url: `${LAST_WEEK_URL}&view=pareto` });
defineShot({
  name: "plant-pareto-sheet",
  state: "other",
  url: `${LAST_WEEK_URL}&view=pareto`,
  steps: ({ page }) => page.getByRole("button", { name: /^1\. / }).click(),
});
defineShot({
  name: "plant-shift-sheet",
  state: "other",
  url: LAST_WEEK_URL,
  steps: ({ page }) => page.getByRole("button", { name: /^Early shift/ }).click(),
});
defineShot({ name: "plant-empty", state: "other", url: "/evaluation?day=2020-01-01" });
defineShot({
  name: "plant-fifty-machines",
  state: "other",
  url: "/evaluation",
  scenario: "fifty-machines",
  steps: ({ page, t }) => page.getByText(t("plant.ranking")).waitFor(),
});
defineShot({ name: "plant-damaged", state: "other", url: "/evaluation", scenario: "damaged" });
defineShot({ name: "plant-loading", state: "other", url: LAST_WEEK_URL, scenario: "slow-reads" });
defineShot({
  name: "plant-read-error",
  state: "other",
  url: LAST_WEEK_URL,
  scenario: "failed-reads",
});
