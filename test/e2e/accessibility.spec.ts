import type { Page } from "@playwright/test";

import { openApp, waitForStableContent } from "../support/browser/preview";
import { listRouteNames } from "../support/route-files";
import {
  findLowContrastTexts,
  findSmallTargets,
  findUnlabelledControls,
} from "./accessibility-audit";
import { expect, test } from "./fixtures";

interface ScreenCase {
  /** A URL in the demo plant. */
  readonly url: string;
  /** The button to press at `url`, for a sheet or for a route whose ids are not constant. */
  readonly buttonName?: RegExp;
  readonly heading: string | RegExp;
}

interface RouteCase extends ScreenCase {
  readonly routeName: string;
}

const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  tablet: { width: 1280, height: 800 },
};

const MACHINE_ROUTE = "machines/[machineId]";
const PRESS_URL = "/machines/press-2";
const BREAKDOWN_URL = "/machines/mill-3/breakdowns/ongoing-breakdown";

const ROUTE_CASES: readonly RouteCase[] = [
  { routeName: "(tabs)/index", url: "/", heading: "Machines" },
  { routeName: "(tabs)/evaluation", url: "/evaluation", heading: "Evaluation" },
  { routeName: "(tabs)/breakdowns", url: "/breakdowns", heading: "Breakdowns" },
  { routeName: "(tabs)/actions", url: "/actions", heading: "Actions" },
  { routeName: "(tabs)/settings", url: "/settings", heading: "Settings" },
  { routeName: "+not-found", url: "/unknown", heading: "Nothing here" },
  { routeName: "actions/new", url: "/actions/new?machineId=press-2", heading: "New action" },
  { routeName: "archive", url: "/archive", heading: "Archived machines" },
  { routeName: "calendar", url: "/calendar", heading: "Calendar" },
  { routeName: "machines/new", url: "/machines/new", heading: "New machine" },
  { routeName: `${MACHINE_ROUTE}/index`, url: PRESS_URL, heading: "Press 2" },
  {
    routeName: `${MACHINE_ROUTE}/capture`,
    url: PRESS_URL,
    buttonName: /^07:00–08:00, /,
    heading: "07:00–08:00",
  },
  { routeName: `${MACHINE_ROUTE}/setup`, url: `${PRESS_URL}/setup`, heading: "Machine setup" },
  { routeName: `${MACHINE_ROUTE}/products`, url: `${PRESS_URL}/products`, heading: "Products" },
  {
    routeName: `${MACHINE_ROUTE}/evaluation`,
    url: `${PRESS_URL}/evaluation?view=trend&periodKind=month&day=2026-12-01`,
    heading: "Evaluation",
  },
  {
    routeName: `${MACHINE_ROUTE}/evaluation`,
    url: `${PRESS_URL}/evaluation?view=pareto&periodKind=month`,
    heading: "Evaluation",
  },
  { routeName: `${MACHINE_ROUTE}/actions/index`, url: `${PRESS_URL}/actions`, heading: "Actions" },
  {
    routeName: `${MACHINE_ROUTE}/actions/[actionId]`,
    url: `${PRESS_URL}/actions/action-1`,
    heading: "Did it work?",
  },
  {
    routeName: `${MACHINE_ROUTE}/breakdowns/index`,
    url: "/machines/mill-3/breakdowns",
    heading: "Breakdowns",
  },
  {
    routeName: `${MACHINE_ROUTE}/breakdowns/new`,
    url: `${PRESS_URL}/breakdowns/new`,
    heading: "When",
  },
  {
    routeName: `${MACHINE_ROUTE}/breakdowns/[breakdownId]/index`,
    url: BREAKDOWN_URL,
    heading: "Minutes counted in",
  },
  {
    routeName: `${MACHINE_ROUTE}/breakdowns/[breakdownId]/edit`,
    url: `${BREAKDOWN_URL}/edit`,
    heading: "Edit breakdown",
  },
  { routeName: "settings/backup", url: "/settings/backup", heading: "Backup" },
  { routeName: "settings/delete-all", url: "/settings/delete-all", heading: "Delete all data" },
  { routeName: "settings/export", url: "/settings/export", heading: "CSV export" },
  { routeName: "settings/pin", url: "/settings/pin", heading: /PIN/ },
  { routeName: "settings/restore", url: "/settings/restore", heading: "Restore" },
];

/** Consecutive cases use different routes, so that each navigation closes the open sheet. */
const SHEET_CASES: readonly ScreenCase[] = [
  { url: `${PRESS_URL}/setup`, buttonName: /^Early shift, /, heading: "Edit shift" },
  { url: `${PRESS_URL}/breakdowns`, buttonName: /^Filter/, heading: "Filter" },
  { url: `${PRESS_URL}/setup`, buttonName: /^Material jam/, heading: "Edit reason" },
  { url: "/calendar", buttonName: /^No production$/, heading: "No production" },
  { url: PRESS_URL, buttonName: /^Handover/, heading: "Handover" },
  {
    url: `${PRESS_URL}/evaluation?periodKind=week`,
    buttonName: /^Mon 11 Jan, OEE/,
    heading: "Mon 11 Jan",
  },
];

/** Navigates through the history API, because a page load takes several seconds. */
async function openScreen(page: Page, { url, buttonName, heading }: ScreenCase): Promise<void> {
  await page.evaluate((nextUrl) => {
    history.pushState(null, "", nextUrl);
    dispatchEvent(new PopStateEvent("popstate"));
  }, url);
  if (buttonName !== undefined) await page.getByRole("button", { name: buttonName }).click();
  await expect(page.getByRole("heading", { name: heading }).first()).toBeVisible();
  await expect(page.getByLabel("Loading").filter({ visible: true })).toHaveCount(0);
}

async function expectAccessibleScreen(page: Page): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableContent(page);
    expect.soft(await findLowContrastTexts(page), `texts in ${colorScheme}`).toEqual([]);
  }
  expect.soft(await findUnlabelledControls(page), "unlabelled controls").toEqual([]);
  expect.soft(await findSmallTargets(page), "small targets").toEqual([]);
}

test("every route in src/app has an accessibility case", () => {
  const coveredNames = new Set(ROUTE_CASES.map(({ routeName }) => routeName));

  expect([...coveredNames].sort()).toEqual(listRouteNames());
});

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test(`every route is accessible on a ${deviceName}, in light and dark`, async ({ page }) => {
    test.setTimeout(300_000);
    await page.setViewportSize(viewport);
    await openApp(page);

    for (const screenCase of [...ROUTE_CASES, ...SHEET_CASES]) {
      await test.step(`${screenCase.url}: ${String(screenCase.heading)}`, async () => {
        await openScreen(page, screenCase);
        await expectAccessibleScreen(page);
      });
    }
  });
}
