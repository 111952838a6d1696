import { confirmDateTime } from "../support/browser/preview";
import { defineShot, type ShotContext } from "./define-shot";

const NEW_URL = "/machines/packing-line/breakdowns/new";
const ONGOING_URL = "/machines/mill-3/breakdowns/ongoing-breakdown";
const COMMENT =
  "Cartons jam at the sealer. Cleared it twice, then found a bent guide. The spare is ordered.";

function pressButton({ page }: ShotContext, name: string): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}

async function fillForm(context: ShotContext, start: string, duration: string): Promise<void> {
  const { page, t } = context;
  await pressButton(context, `${t("breakdowns.form.start")},`);
  await confirmDateTime(page, start);
  await page.getByLabel(t("breakdowns.form.duration")).fill(duration);
  await page.getByRole("checkbox").nth(5).click();
  await page.getByRole("textbox", { name: t("breakdowns.form.comment") }).fill(COMMENT);
}

async function fillFormWithPhotos(context: ShotContext): Promise<void> {
  await fillForm(context, "14:30", "90");
  await pressButton(context, context.t("breakdowns.photos.add"));
  await pressButton(context, context.t("breakdowns.photos.library"));
}

/** The demo's 06:00 interval of "press-2" is captured, with minutes for minor stops. */
async function fillCapturedHour(context: ShotContext, reasonId: string): Promise<void> {
  await fillForm(context, "06:00", "60");
  await context.page.getByRole("combobox").selectOption(reasonId);
}

async function saveAndOpenDetail(context: ShotContext): Promise<void> {
  await fillFormWithPhotos(context);
  await pressButton(context, context.t("common.save"));
  await pressButton(context, COMMENT);
}

defineShot({
  name: "breakdown-form",
  state: "full",
  url: NEW_URL,
  async steps(context) {
    await fillFormWithPhotos(context);
    await context.page.getByText(context.t("breakdowns.form.when")).scrollIntoViewIfNeeded();
  },
});
defineShot({ name: "breakdown-form-empty", state: "other", url: NEW_URL });
defineShot({
  name: "breakdown-form-photos",
  state: "other",
  url: NEW_URL,
  steps: fillFormWithPhotos,
});
defineShot({
  name: "breakdown-form-invalid",
  state: "other",
  url: NEW_URL,
  steps: (context) => pressButton(context, context.t("common.save")),
});
defineShot({
  name: "breakdown-form-unallocated",
  state: "other",
  url: NEW_URL,
  steps: (context) => fillForm(context, "13:00", "600"),
});
defineShot({
  name: "breakdown-form-overlap",
  state: "other",
  url: "/machines/mill-3/breakdowns/new",
  steps: ({ page }) => page.getByRole("checkbox").first().click(),
});
defineShot({
  name: "breakdown-form-denied",
  state: "other",
  url: NEW_URL,
  scenario: "denied-photos",
  steps: (context) => pressButton(context, context.t("breakdowns.photos.add")),
});
defineShot({
  name: "breakdown-form-full-storage",
  state: "other",
  url: NEW_URL,
  scenario: "full-storage",
  async steps(context) {
    await fillForm(context, "14:30", "90");
    await pressButton(context, context.t("common.save"));
  },
});
defineShot({
  name: "breakdown-form-extremes",
  state: "other",
  url: "/machines/extreme/breakdowns/new",
  scenario: "extremes",
});
defineShot({
  name: "breakdown-form-limit",
  state: "other",
  url: "/machines/press-2/breakdowns/new",
  async steps(context) {
    await fillCapturedHour(context, "press-2-maintenance");
    await context.page.getByRole("alert").scrollIntoViewIfNeeded();
  },
});
defineShot({
  name: "breakdown-same-stop-dialog",
  state: "other",
  url: "/machines/press-2/breakdowns/new",
  async steps(context) {
    await fillCapturedHour(context, "press-2-minor-stops");
    await pressButton(context, context.t("common.save"));
    await context.page.getByText(context.t("breakdowns.sameStop.title")).waitFor();
  },
});
defineShot({ name: "breakdown-form-edit", state: "other", url: `${ONGOING_URL}/edit` });
defineShot({
  name: "breakdown-form-loading",
  state: "other",
  url: NEW_URL,
  scenario: "slow-reads",
});
defineShot({
  name: "breakdown-form-read-error",
  state: "other",
  url: NEW_URL,
  scenario: "failed-reads",
});

defineShot({
  name: "breakdown-log-loading",
  state: "other",
  url: "/breakdowns",
  scenario: "slow-reads",
});
defineShot({
  name: "breakdown-log-read-error",
  state: "other",
  url: "/machines/press-1/breakdowns?firstDay=2026-12-01&lastDay=2026-12-31",
  scenario: "failed-reads",
});
defineShot({
  name: "breakdown-log-empty",
  state: "other",
  url: "/machines/new",
  scenario: "empty",
  async steps(context) {
    const { page, t } = context;
    await page.getByRole("textbox", { name: t("setup.name") }).fill("Press 1");
    await page.getByRole("textbox", { name: t("setup.cycle.label.secondsPerPiece") }).fill("30");
    await pressButton(context, t("common.save"));
    await page.getByRole("tab", { name: t("shell.tabs.breakdowns") }).click();
  },
});
defineShot({ name: "breakdown-log", state: "full", url: "/breakdowns" });
defineShot({ name: "breakdown-log-ongoing", state: "other", url: "/machines/mill-3/breakdowns" });
defineShot({
  name: "breakdown-log-fifty-machines",
  state: "other",
  url: "/breakdowns",
  scenario: "fifty-machines",
});
defineShot({
  name: "breakdown-log-filtered",
  state: "other",
  url: "/machines/press-2/breakdowns?reasonId=press-2-jam&firstDay=2026-12-01&lastDay=2026-12-31",
});
defineShot({
  name: "breakdown-log-no-match",
  state: "other",
  url: "/breakdowns",
  async steps({ page, t }) {
    await page.getByRole("searchbox").fill("xylophone");
    await page.getByText(t("breakdowns.log.noMatchTitle")).waitFor();
  },
});
defineShot({
  name: "breakdown-log-no-machine",
  state: "other",
  url: "/breakdowns",
  scenario: "empty",
});
defineShot({
  name: "breakdown-log-extremes",
  state: "other",
  url: "/breakdowns",
  scenario: "extremes",
});
defineShot({
  name: "breakdown-filter-sheet",
  state: "other",
  url: "/breakdowns",
  steps: (context) => pressButton(context, context.t("breakdowns.log.filter")),
});
defineShot({
  name: "breakdown-machine-sheet",
  state: "other",
  url: "/breakdowns",
  steps: (context) => pressButton(context, context.t("breakdowns.newBreakdown")),
});
defineShot({
  name: "breakdown-end-sheet",
  state: "other",
  url: "/machines/mill-3/breakdowns",
  steps: (context) => pressButton(context, context.t("breakdowns.ongoing.chooseEnd")),
});

defineShot({ name: "breakdown-detail", state: "full", url: NEW_URL, steps: saveAndOpenDetail });
defineShot({
  name: "breakdown-delete-dialog",
  state: "other",
  url: NEW_URL,
  async steps(context) {
    await saveAndOpenDetail(context);
    await pressButton(context, context.t("common.delete"));
  },
});
defineShot({
  name: "breakdown-not-found",
  state: "other",
  url: "/machines/press-1/breakdowns/missing",
});
defineShot({ name: "breakdown-detail-ongoing", state: "full", url: ONGOING_URL });
defineShot({
  name: "breakdown-detail-missing-photo",
  state: "other",
  url: ONGOING_URL,
  scenario: "missing-photos",
});
defineShot({
  name: "breakdown-detail-loading",
  state: "other",
  url: ONGOING_URL,
  scenario: "slow-reads",
});
defineShot({
  name: "breakdown-detail-read-error",
  state: "other",
  url: "/machines/press-1/breakdowns/older",
  scenario: "failed-reads",
});
