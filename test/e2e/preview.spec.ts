import { openApp } from "../support/browser/preview";
import { expect, test } from "./fixtures";

test("the scenario outlasts a navigation without query parameters", async ({ page }) => {
  await openApp(page, { scenario: "empty" });

  await page.goto("/");
  await page.getByTestId("scenario-ready").waitFor();

  const databases = await page.evaluate(() => indexedDB.databases());
  expect(databases.filter(({ name }) => !name?.startsWith("empty-"))).toEqual([]);
});
