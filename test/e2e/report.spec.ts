import { readFile } from "node:fs/promises";

import { openApp } from "../support/browser/preview";
import { expect, test } from "./fixtures";

test("the month of a machine at every limit prints on one A4 page", async ({ page, context }) => {
  await openApp(page, { url: "/evaluation?periodKind=month", scenario: "extremes" });
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Report" }).click();
  // The preview's printer stores the HTML itself.
  const html = await readFile(await (await downloadPromise).path(), "utf8");

  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
});
