import { defineShot, type ShotContext } from "./define-shot";

const PRESS_URL = "/machines/press-2/evaluation";
const LAST_WEEK_URL = `${PRESS_URL}?day=2027-01-04`;
const EXTREME_URL = "/machines/extreme/evaluation";

function pressBar(index: number): (context: ShotContext) => Promise<void> {
  return ({ page }) =>
    page
      .getByRole("group", { name: /pieces per|Stückzahl pro|by reason|nach Grund/ })
      .getByRole("button")
      .nth(index)
      .click();
}

async function scrollDown({ page }: ShotContext): Promise<void> {
  await page.getByRole("group", { name: /^MTBF/ }).scrollIntoViewIfNeeded();
}

defineShot({ name: "evaluation-week", state: "full", url: LAST_WEEK_URL });
defineShot({ name: "evaluation-week-end", state: "other", url: LAST_WEEK_URL, steps: scrollDown });
defineShot({ name: "evaluation-day", state: "other", url: `${PRESS_URL}?periodKind=day` });
defineShot({
  name: "evaluation-month",
  state: "other",
  url: `${PRESS_URL}?periodKind=month&day=2026-12-01`,
});
defineShot({
  name: "evaluation-year",
  state: "other",
  url: `${PRESS_URL}?periodKind=year&day=2026-12-01`,
});
defineShot({ name: "evaluation-tab", state: "other", url: "/evaluation?machineId=press-2" });
defineShot({
  name: "evaluation-day-sheet",
  state: "other",
  url: LAST_WEEK_URL,
  steps: pressBar(1),
});
defineShot({
  name: "evaluation-hour-sheet",
  state: "other",
  url: `${PRESS_URL}?periodKind=day`,
  steps: pressBar(1),
});
defineShot({ name: "evaluation-empty", state: "other", url: `${PRESS_URL}?day=2020-01-01` });
defineShot({
  name: "evaluation-no-machines",
  state: "other",
  url: "/evaluation",
  scenario: "empty",
});
defineShot({ name: "evaluation-extremes", state: "other", url: EXTREME_URL, scenario: "extremes" });
defineShot({ name: "pareto", state: "full", url: `${LAST_WEEK_URL}&view=pareto` });
defineShot({
  name: "pareto-sheet",
  state: "full",
  url: `${LAST_WEEK_URL}&view=pareto`,
  steps: pressBar(0),
});
defineShot({
  name: "pareto-ongoing",
  state: "other",
  url: "/machines/mill-3/evaluation?view=pareto",
});
defineShot({
  name: "pareto-extremes",
  state: "other",
  url: `${EXTREME_URL}?view=pareto`,
  scenario: "extremes",
});
defineShot({ name: "evaluation-damaged", state: "other", url: PRESS_URL, scenario: "damaged" });
defineShot({
  name: "evaluation-loading",
  state: "other",
  url: LAST_WEEK_URL,
  scenario: "slow-reads",
});
defineShot({
  name: "evaluation-read-error",
  state: "other",
  url: LAST_WEEK_URL,
  scenario: "failed-reads",
});
defineShot({ name: "evaluation-not-found", state: "other", url: "/machines/missing/evaluation" });
defineShot({
  name: "pareto-empty",
  state: "other",
  url: `${PRESS_URL}?day=2020-01-01&view=pareto`,
});
defineShot({ name: "evaluation-new-year-week", state: "full", url: `${PRESS_URL}?day=2026-12-28` });
