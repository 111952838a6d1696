import path from "node:path";

import type { Page } from "@playwright/test";

import { defineShot, type ShotContext } from "./define-shot";

const BACKUP_FIXTURE = path.resolve(__dirname, "../fixtures/v1/backup.zip");
const BACKUP_URL = "/settings/backup";
const RESTORE_URL = "/settings/restore";
const DELETE_ALL_URL = "/settings/delete-all";

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function createBackup({ page, t }: ShotContext): Promise<void> {
  await pressButton(page, t("backup.create.action"));
  await page.getByText(t("backup.create.checkCopy")).waitFor({ timeout: 60_000 });
  await page.getByRole("status").waitFor({ state: "detached" });
}

async function chooseFile({ page, t }: ShotContext, filePath = BACKUP_FIXTURE): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, t("backup.restore.choose"));
  await (await fileChooser).setFiles(filePath);
}

async function startRestore(context: ShotContext): Promise<void> {
  await chooseFile(context);
  await pressButton(context.page, context.t("backup.restore.action"));
}

async function confirmRestore(context: ShotContext): Promise<void> {
  await startRestore(context);
  await pressButton(context.page, context.t("backup.restore.confirm"));
}

defineShot({ name: "backup", state: "full", url: BACKUP_URL });
defineShot({ name: "backup-empty", state: "other", url: BACKUP_URL, scenario: "empty" });
defineShot({ name: "backup-created", state: "other", url: BACKUP_URL, steps: createBackup });
defineShot({
  name: "backup-skipped",
  state: "other",
  url: BACKUP_URL,
  scenario: "damaged",
  steps: createBackup,
});
defineShot({
  name: "backup-progress",
  state: "other",
  url: BACKUP_URL,
  scenario: "slow-export",
  steps: ({ page, t }) => pressButton(page, t("backup.create.action")),
});
defineShot({
  name: "backup-error",
  state: "other",
  url: BACKUP_URL,
  scenario: "full-storage",
  steps: ({ page, t }) => pressButton(page, t("backup.create.action")),
});

defineShot({ name: "restore-choose", state: "other", url: RESTORE_URL, scenario: "empty" });
defineShot({ name: "restore", state: "full", url: RESTORE_URL, steps: chooseFile });
defineShot({ name: "restore-confirm", state: "other", url: RESTORE_URL, steps: startRestore });
defineShot({
  name: "restore-refused",
  state: "other",
  url: RESTORE_URL,
  scenario: "empty",
  steps: (context) => chooseFile(context, __filename),
});
defineShot({
  name: "restore-error",
  state: "other",
  url: RESTORE_URL,
  scenario: "full-storage",
  steps: confirmRestore,
});
defineShot({
  name: "restore-done",
  state: "other",
  url: RESTORE_URL,
  async steps(context) {
    await confirmRestore(context);
    await context.page.getByText(context.t("backup.restore.done")).waitFor();
  },
});

defineShot({ name: "delete-all", state: "full", url: DELETE_ALL_URL });
defineShot({
  name: "delete-all-confirm",
  state: "other",
  url: DELETE_ALL_URL,
  steps: ({ page, t }) => pressButton(page, t("backup.deleteAll.title")),
});
defineShot({
  name: "delete-all-error",
  state: "other",
  url: DELETE_ALL_URL,
  scenario: "full-storage",
  async steps({ page, t }) {
    await pressButton(page, t("backup.deleteAll.title"));
    await pressButton(page, t("backup.deleteAll.confirm"));
  },
});

defineShot({ name: "start-failure", state: "full", scenario: "unreadable-machines" });
defineShot({ name: "start-failure-newer", state: "other", scenario: "newer-version" });
