import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import Papa from "papaparse";

import { confirmDateTime } from "../support/browser/preview";
import { expect, test } from "./fixtures";
import {
  expectToast,
  fillField,
  getButton,
  getMachineCard,
  openTab,
  pickFile,
  pressButton,
  restartAppAt,
  selectSegment,
  shareFile,
  typeDigits,
} from "./user-actions";

type Capture = readonly [heading: string, goodPcs: string];

const MACHINES = [
  { name: "Press", cycleSec: "30", intervalMin: "240", shiftPreset: "One shift" },
  { name: "Lathe", cycleSec: "60", intervalMin: "480", shiftPreset: "Three shifts" },
  { name: "Packer", cycleSec: "10", intervalMin: "480", shiftPreset: "One shift" },
];

const PRESS_MORNING = "06:00–10:00 · Press";

/** A day's queue after `PRESS_MORNING`. Press runs at 75%, Lathe at 80% and Packer at 70%. */
const REST_OF_DAY: readonly Capture[] = [
  ["06:00–14:00 · Lathe", "384"],
  ["06:00–14:00 · Packer", "2016"],
  ["10:00–14:00 · Press", "360"],
  ["14:00–22:00 · Lathe", "384"],
  ["22:00–06:00 · Lathe", "384"],
];

const FULL_DAY: readonly Capture[] = [[PRESS_MORNING, "360"], ...REST_OF_DAY];

async function captureDueIntervals(page: Page, captures: readonly Capture[]): Promise<void> {
  await pressButton(page, `Capture ${captures.length} due`);
  for (const [index, [heading, goodPcs]] of captures.entries()) {
    const remainingCount = captures.length - index - 1;
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
    await typeDigits(page, goodPcs);
    await pressButton(page, remainingCount === 0 ? "Save" : `Save and next (${remainingCount})`);
  }
  await expect(getMachineCard(page, "Lathe")).toHaveAccessibleName(/Up to date/);
}

async function openWeekEvaluation(page: Page): Promise<void> {
  await openTab(page, "Evaluation");
  await selectSegment(page, "Week");
}

async function expectWeekOee(page: Page): Promise<void> {
  // Productive minutes: Press 1,820 of 2,400, Lathe 5,760 of 7,200, Packer 1,680 of 2,400.
  for (const oee of ["75.8%", "80.0%", "70.0%", "77.2%"]) {
    await expect(page.getByText(oee).filter({ visible: true }).first()).toBeVisible();
  }
}

test("a new user works a week, and a backup brings it back after deleting all data", async ({
  page,
}) => {
  test.setTimeout(360_000);

  await test.step("Monday: set up three machines", async () => {
    await restartAppAt(page, "2027-01-11 06:05");
    await expect(page.getByText("Add your first machine")).toBeVisible();
    for (const { name, cycleSec, intervalMin, shiftPreset } of MACHINES) {
      await pressButton(page, "Add machine");
      await fillField(page, "Name", name);
      await fillField(page, "Ideal cycle time", cycleSec);
      await page.getByRole("combobox", { name: "Capture every" }).selectOption(intervalMin);
      await selectSegment(page, shiftPreset);
      await pressButton(page, "Save");
      await expect(getMachineCard(page, name)).toBeVisible();
    }
  });

  await test.step("Monday: close the plant for the weekend", async () => {
    await openTab(page, "Settings");
    await pressButton(page, /^Calendar/);
    await page.getByRole("radio", { name: /^Sat 16 Jan/ }).click();
    await pressButton(page, "No production");
    await pressButton(page, /^Last day, /);
    await confirmDateTime(page, "2027-01-17");
    await pressButton(page, "Save");
    await expect(page.getByRole("radio", { name: /^Sun 17 Jan, No production/ })).toBeVisible();
  });

  await test.step("Monday: log a breakdown with a photo", async () => {
    await restartAppAt(page, "2027-01-11 10:05");
    await getMachineCard(page, "Press").click();
    await pressButton(page, "Breakdown");
    await pressButton(page, /^Start, /);
    await confirmDateTime(page, "08:00");
    await fillField(page, "Duration", "30");
    await page.getByRole("checkbox", { name: "Material jam" }).click();
    await fillField(page, "What happened?", "Strip jammed at the feeder");
    await pressButton(page, "Add photo");
    await expect(getButton(page, "Remove photo 1")).toBeVisible();
    await pressButton(page, "Save");
    await expect(getButton(page, /Strip jammed at the feeder/)).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("Monday: capture the interval that holds the breakdown", async () => {
    await pressButton(page, /^Capture /);
    await typeDigits(page, "400");
    await pressButton(page, "Next");
    await typeDigits(page, "10");
    await pressButton(page, "Save");
    // 400 good pieces of 480 possible ones.
    await expect(page.getByRole("group", { name: "OEE this shift, 83.3%" })).toBeVisible();
  });

  await test.step("Tuesday: capture Monday's day and night shifts", async () => {
    await restartAppAt(page, "2027-01-12 06:05");
    await captureDueIntervals(page, REST_OF_DAY);
    await expect(getMachineCard(page, "Lathe")).toContainText("Yesterday: 80.0%");
  });

  await test.step("Wednesday: capture Tuesday with a typo and correct it", async () => {
    await restartAppAt(page, "2027-01-13 06:05");
    await captureDueIntervals(page, [[PRESS_MORNING, "36"], ...REST_OF_DAY]);
    await expect(getMachineCard(page, "Press")).toContainText("Yesterday: 41.3%");
    await getMachineCard(page, "Press").click();
    await pressButton(page, "Previous shift");
    await pressButton(page, /^06:00–10:00, .*36 of 480/);
    await typeDigits(page, "360");
    await pressButton(page, "Save");
    await expect(page.getByRole("group", { name: "OEE this shift, 75.0%" })).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("Wednesday: report an ongoing breakdown and end it after a restart", async () => {
    await getMachineCard(page, "Packer").click();
    await pressButton(page, "Breakdown");
    await page.getByRole("checkbox", { name: "Still stopped" }).click();
    await pressButton(page, /^Start, /);
    await confirmDateTime(page, "06:00");
    await page.getByRole("combobox", { name: "Loss reason" }).selectOption("Tool breakage");
    await pressButton(page, "Save");
    await expectToast(page, "Breakdown saved");
    await restartAppAt(page, "2027-01-13 07:30");
    await expect(getMachineCard(page, "Packer")).toContainText("Stopped 1 h 30 min");
    await getMachineCard(page, "Packer").click();
    await pressButton(page, "Running again");
    await expectToast(page, "Running again after 1 h 30 min");
    await pressButton(page, "Back");
  });

  await test.step("Wednesday: create an action from the Pareto chart", async () => {
    await getMachineCard(page, "Press").click();
    await pressButton(page, "Evaluation");
    await selectSegment(page, "Pareto");
    await selectSegment(page, "Week");
    await getButton(page, /^Material jam, 30 min/)
      .first()
      .click();
    await pressButton(page, "Create action");
    await fillField(page, "Title", "Fit a guide rail");
    await pressButton(page, "Save");
    await expectToast(page, "Action saved");
  });

  await test.step("Thursday: capture Wednesday and complete the action", async () => {
    await restartAppAt(page, "2027-01-14 05:55");
    await openTab(page, "Actions");
    await selectSegment(page, "Done");
    await pressButton(page, "Save");
    await expect(getButton(page, /Fit a guide rail.*Done · day 1 of 14/)).toBeVisible();
    await restartAppAt(page, "2027-01-14 06:05");
    await captureDueIntervals(page, FULL_DAY);
  });

  await test.step("Sunday: catch up on Thursday and Friday, and review the week", async () => {
    await restartAppAt(page, "2027-01-17 18:00");
    await captureDueIntervals(page, [...FULL_DAY, ...FULL_DAY]);
    await expect(getMachineCard(page, "Packer")).toContainText("Fri 15 Jan: 70.0%");
    await openWeekEvaluation(page);
    await expectWeekOee(page);
  });

  await test.step("Sunday: export the week's intervals", async () => {
    await openTab(page, "Settings");
    await pressButton(page, /^CSV export/);
    await pressButton(page, "Create files");
    const csv = await readFile(await shareFile(page, "Share Intervals"), "utf8");
    const { data: rows } = Papa.parse<Record<string, string>>(csv, {
      header: true,
      skipEmptyLines: true,
    });
    const goodPcs = rows.reduce((sum, row) => sum + Number(row["Good pieces"]), 0);
    // Press 3,640, Lathe 5,760, Packer 10,080.
    expect(goodPcs).toBe(19_480);
    await pressButton(page, "Back");
  });

  const backupPath = await test.step("Sunday: create a backup", async () => {
    await pressButton(page, /^Backup/);
    const filePath = await shareFile(page, "Create backup");
    await pressButton(page, "Back");
    return filePath;
  });

  await test.step("Sunday: delete all data", async () => {
    await pressButton(page, /^Delete all data/);
    await pressButton(page, "Delete all data");
    await pressButton(page, "Delete everything");
    await expect(page.getByText("Add your first machine")).toBeVisible();
  });

  await test.step("Sunday: restore the backup", async () => {
    await pressButton(page, "Restore a backup");
    await pickFile(page, "Choose file", backupPath);
    await pressButton(page, "Restore");
    await expectToast(page, "Backup restored");
    await openWeekEvaluation(page);
    await expectWeekOee(page);
    await openTab(page, "Breakdowns");
    await pressButton(page, /Strip jammed at the feeder/);
    await expect(getButton(page, "Photo 1").locator("img")).toHaveJSProperty("naturalWidth", 1200);
  });

  await test.step("two weeks later, the action is verified", async () => {
    await restartAppAt(page, "2027-01-28 06:05");
    await openTab(page, "Actions");
    await expect(getButton(page, /Fit a guide rail.*Verified/)).toBeVisible();
    // 30 minutes in the 24 captured hours before, and none in the 16 hours after.
    await expect(page.getByText("−100%").first()).toBeVisible();
  });
});
