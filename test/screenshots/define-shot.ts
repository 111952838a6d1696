import { rm } from "node:fs/promises";
import path from "node:path";

import { test as baseTest, expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { getTranslator, type Language } from "@/i18n/translator";

import {
  collectConsoleProblems,
  openApp,
  type OpenAppOptions,
  waitForStableContent,
} from "../support/browser/preview";
import { pinBundle } from "./pinned-bundle";
import { copySeededProfile, launchProfile } from "./seeded-profile";
import { ALL_VARIANTS, BASIC_VARIANTS, type Variant } from "./variants";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const QUERY_TIMEOUT_MS = 30_000;
const LOCALES: Record<Language, string> = { en: "en-GB", de: "de-DE" };

export interface ShotContext {
  readonly page: Page;
  /** Translates into the variant's language. */
  readonly t: TFunction;
  readonly isPhone: boolean;
}

export interface Shot extends Pick<OpenAppOptions, "url" | "scenario" | "now"> {
  /** The file is screenshots/<name>.<variant>.png. */
  readonly name: string;
  /** "full" is taken in every variant, "other" on one phone and one tablet. */
  readonly state: "full" | "other";
  readonly steps?: (context: ShotContext) => Promise<void>;
  /** Console errors and warnings that match this pattern do not fail the shot. */
  readonly expectedProblem?: RegExp;
}

interface PreviewTab {
  readonly page: Page;
  readonly problems: string[];
  applyVariant(variant: Variant): Promise<void>;
}

/** A worker takes all of its shots in one tab, in which V8 keeps the compiled bundle. */
const test = baseTest.extend<object, { tab: PreviewTab }>({
  tab: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const profileDirectory = await copySeededProfile();
      const context = await launchProfile(profileDirectory);
      await pinBundle(context);
      const page = await context.newPage();
      const session = await context.newCDPSession(page);
      const userAgent = await page.evaluate(() => navigator.userAgent);

      async function applyVariant({ viewport, colorScheme, language }: Variant): Promise<void> {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await page.mouse.move(0, 0);
        await session.send("Emulation.setUserAgentOverride", {
          userAgent,
          acceptLanguage: LOCALES[language],
        });
      }

      await provide({ page, problems: collectConsoleProblems(context), applyVariant });
      await context.close();
      await rm(profileDirectory, { recursive: true, force: true });
    },
    { scope: "worker" },
  ],
});

/** The start screen and skeletons have stable markup, so `waitForStableContent` would accept them. */
async function waitForQueries(page: Page, shot: Shot, t: TFunction): Promise<void> {
  if (shot.scenario === "slow-storage") return;
  await page
    .getByRole("heading", { includeHidden: true })
    .first()
    .waitFor({ state: "attached", timeout: QUERY_TIMEOUT_MS });
  if (shot.scenario?.startsWith("slow-")) return;
  const indicators = page.getByRole("progressbar", { name: t("common.loading"), exact: true });
  await expect(indicators).toHaveCount(0, { timeout: QUERY_TIMEOUT_MS });
}

async function takeShot(tab: PreviewTab, shot: Shot, variant: Variant): Promise<void> {
  const { page, problems } = tab;
  const isPhone = variant.viewport.width < 600;
  const t = getTranslator(variant.language);
  await tab.applyVariant(variant);
  problems.length = 0;

  try {
    await openApp(page, { ...shot, isVolatile: true });
    await waitForQueries(page, shot, t);
    await shot.steps?.({ page, t, isPhone });
    await waitForQueries(page, shot, t);
  } finally {
    // The screenshot of a failed shot shows where its steps stopped.
    await waitForStableContent(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${shot.name}.${variant.name}.png`),
      scale: isPhone ? "device" : "css",
    });
    const unexpectedProblems = problems.filter((problem) => !shot.expectedProblem?.test(problem));
    expect.soft(unexpectedProblems, "console errors and warnings").toEqual([]);
  }
}

/** Declares one test per variant, titled "<name> @<variant>" for use with `--grep`. */
export function defineShot(shot: Shot): void {
  for (const variant of shot.state === "full" ? ALL_VARIANTS : BASIC_VARIANTS) {
    test(`${shot.name} @${variant.name}`, ({ tab }) => takeShot(tab, shot, variant));
  }
}
