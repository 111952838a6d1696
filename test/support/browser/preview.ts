import { type BrowserContext, expect, type Page } from "@playwright/test";

import type { ScenarioName } from "../../../dev/scenarios";
import { DEFAULT_NOW } from "../fake-clock";

const STARTUP_TIMEOUT_MS = 60_000;

export interface OpenAppOptions {
  readonly url?: string;
  readonly scenario?: ScenarioName;
  /** The ISO 8601 time at which the app's clock starts. */
  readonly now?: string;
  /** Keeps changes in memory, so that the seeded databases stay as they are. */
  readonly isVolatile?: boolean;
  readonly timeoutMs?: number;
}

/** Answers Metro's sockets locally, so that a saved source file cannot reload the page. */
export async function disableFastRefresh(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
}

/** Returns an array that receives every console error, console warning and uncaught exception. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on("console", (message) => {
    if (message.type() === "error" || message.type() === "warning") problems.push(message.text());
  });
  context.on("weberror", (webError) => problems.push(webError.error().stack ?? "Uncaught error"));
  return problems;
}

/** Opens the preview and waits until the scenario is seeded and the app is mounted. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { url = "/", scenario = "demo", now = DEFAULT_NOW } = options;
  const query = new URLSearchParams({ scenario, now });
  if (options.isVolatile) query.set("volatile", "true");
  await page.goto(`${url}${url.includes("?") ? "&" : "?"}${query.toString()}`);

  const outcome = page.getByTestId(/^scenario-(ready|failed)$/);
  await outcome.waitFor({ timeout: options.timeoutMs ?? STARTUP_TIMEOUT_MS });
  expect(await page.getByTestId("scenario-failed").allTextContents()).toEqual([]);
}

/** Answers the open date or time picker. `value` is "2027-01-12" or "06:30". */
export async function confirmDateTime(page: Page, value: string): Promise<void> {
  const picker = page.getByTestId("date-time-picker");
  await picker.locator("input").fill(value);
  await picker.getByRole("button", { name: "OK" }).click();
}

/** Waits until the markup has been unchanged for 400 ms, or for 5 s if it keeps changing. */
export async function waitForStableContent(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const deadlineMs = performance.now() + 5000;
    let previousHtml: string;
    do {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 400));
      await document.fonts.ready;
    } while (document.body.innerHTML !== previousHtml && performance.now() < deadlineMs);
  });
}
