import { openApp } from "../support/browser/preview";
import { expect, test } from "./fixtures";

test("the OEE of a new machine's first capture is the same after a reload", async ({ page }) => {
  await openApp(page, { scenario: "empty", now: "2027-01-12T07:05:00+01:00" });
  await page.getByRole("button", { name: "Add machine" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Press 1");
  await page.getByLabel("Ideal cycle time").fill("30");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("button", { name: "Capture 1 due" }).click();
  await page.getByRole("button", { name: "9", exact: true }).click();
  await page.getByRole("button", { name: "0", exact: true }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  const machineCard = page.getByRole("button", { name: /^Press 1, OEE today/ });
  await expect(machineCard).toContainText("75.0%");
  // The browser's history follows a back navigation asynchronously.
  await page.waitForURL(({ pathname }) => pathname === "/");

  await page.reload();

  await expect(machineCard).toContainText("75.0%");
});
