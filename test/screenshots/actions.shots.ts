import { confirmDateTime } from "../support/browser/preview";
import { defineShot, type ShotContext } from "./define-shot";

const VERIFIED_URL = "/machines/press-2/actions/action-1";
const LONG_TEXT = "Werkzeugvoreinstellung an der Schnellwechselstation erneuern";

async function pressButton({ page }: ShotContext, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).first().click();
}

async function fillField({ page }: ShotContext, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Opens the first action whose row shows `statusText`. */
function openAction(context: ShotContext, statusText: string): Promise<void> {
  return pressButton(context, new RegExp(`, ${statusText}`));
}

defineShot({ name: "actions-list", state: "full", url: "/actions" });
defineShot({ name: "actions-of-machine", state: "other", url: "/machines/press-1/actions" });
defineShot({ name: "actions-no-machine", state: "other", url: "/actions", scenario: "empty" });
defineShot({
  name: "actions-extremes",
  state: "other",
  url: "/actions",
  scenario: "extremes",
  steps: async (context) => {
    const { page, t } = context;
    await pressButton(context, t("actions.newAction"));
    await fillField(context, t("actions.form.title"), LONG_TEXT);
    await fillField(context, t("actions.form.owner"), LONG_TEXT);
    await page.getByRole("combobox", { name: t("common.lossReason") }).selectOption({ index: 1 });
    await pressButton(context, t("common.save"));
  },
});
defineShot({
  name: "actions-empty",
  state: "other",
  url: "/machines/packing-line/actions",
});
defineShot({
  name: "actions-no-match",
  state: "other",
  url: "/machines/press-2/actions",
  steps: ({ page }) => page.getByRole("checkbox", { name: / 0$/ }).first().click(),
});

defineShot({
  name: "action-in-progress",
  state: "full",
  url: "/machines/lathe-4/actions/action-2",
});
defineShot({ name: "action-verified", state: "full", url: VERIFIED_URL });
defineShot({
  name: "action-measuring",
  state: "full",
  url: "/actions",
  steps: (context) => openAction(context, context.t("actions.status.done")),
});
defineShot({
  name: "action-ineffective",
  state: "full",
  url: "/actions",
  steps: (context) => openAction(context, context.t("actions.status.ineffective")),
});
defineShot({
  name: "action-reopened",
  state: "full",
  url: "/actions",
  steps: async (context) => {
    await openAction(context, context.t("actions.status.ineffective"));
    await pressButton(context, context.t("actions.reopening.button"));
  },
});
defineShot({
  name: "action-not-enough-data",
  state: "other",
  url: "/actions",
  steps: async (context) => {
    const { page, t } = context;
    await openAction(context, t("actions.status.open"));
    await page.getByRole("radio", { name: t("actions.status.done") }).click();
    await pressButton(context, t("common.save"));
  },
});
defineShot({
  name: "action-backdating",
  state: "other",
  url: "/actions",
  steps: async (context) => {
    const { page, t } = context;
    await openAction(context, t("actions.status.open"));
    await page.getByRole("radio", { name: t("actions.status.done") }).click();
    await pressButton(context, new RegExp(`^${t("actions.form.doneDate")},`));
    await confirmDateTime(page, "2027-01-04");
  },
});
defineShot({
  name: "action-save-failed",
  state: "other",
  url: "/actions",
  scenario: "full-storage",
  steps: async (context) => {
    await openAction(context, context.t("actions.status.open"));
    await context.page.getByRole("radio", { name: "50" }).click();
    await pressButton(context, context.t("common.save"));
  },
});
defineShot({
  name: "action-delete",
  state: "other",
  url: VERIFIED_URL,
  steps: (context) => pressButton(context, context.t("actions.deletion.button")),
});
defineShot({ name: "action-not-found", state: "other", url: "/machines/press-2/actions/unknown" });

defineShot({
  name: "action-new",
  state: "full",
  url: "/actions/new?machineId=press-2&reasonId=press-2-jam",
});
defineShot({
  name: "action-new-invalid",
  state: "other",
  url: "/actions/new",
  steps: async (context) => {
    await fillField(context, context.t("actions.form.progress"), "120");
    await pressButton(context, context.t("common.save"));
  },
});

defineShot({ name: "actions-loading", state: "other", url: "/actions", scenario: "slow-reads" });
defineShot({
  name: "actions-read-error",
  state: "other",
  url: "/actions",
  scenario: "failed-reads",
});
defineShot({ name: "action-loading", state: "other", url: VERIFIED_URL, scenario: "slow-reads" });
defineShot({
  name: "action-read-error",
  state: "other",
  url: VERIFIED_URL,
  scenario: "failed-reads",
});
defineShot({
  name: "action-new-loading",
  state: "other",
  url: "/actions/new?machineId=press-2&reasonId=press-2-jam",
  scenario: "slow-reads",
});
defineShot({
  name: "action-new-read-error",
  state: "other",
  url: "/actions/new?machineId=press-2&reasonId=press-2-jam",
  scenario: "failed-reads",
});
