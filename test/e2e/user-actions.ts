import type { Locator, Page } from "@playwright/test";

import { openApp, waitForStableContent } from "../support/browser/preview";
import { expect } from "./fixtures";

/** Restarts the app on the data of the "empty" scenario. `time` is such as "2027-01-11 06:05". */
export async function restartAppAt(page: Page, time: string): Promise<void> {
  // A history traversal that is still pending would abort the page load.
  await waitForStableContent(page);
  await openApp(page, { scenario: "empty", now: `${time.replace(" ", "T")}:00+01:00` });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getMachineCard(page: Page, machineName: string): Locator {
  return getButton(page, new RegExp(`^${machineName}, OEE today`));
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function selectSegment(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function typeDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await pressButton(page, digit);
}

export async function expectToast(page: Page, message: string | RegExp): Promise<void> {
  await expect(page.getByRole("status")).toContainText(message);
}

/** Presses a button that opens the share sheet and returns the path of the shared file. */
export async function shareFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return (await download).path();
}

export async function pickFile(page: Page, buttonName: string, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(filePath);
}
