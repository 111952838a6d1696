import { rm } from "node:fs/promises";
import path from "node:path";

import { expect, type Page, test } from "@playwright/test";
import type { TFunction } from "i18next";

import { getTranslator } from "@/i18n/translator";

import {
  collectConsoleProblems,
  openApp,
  type OpenAppOptions,
  waitForStableContent,
} from "../support/browser/preview";
import { copySeededProfile, launchProfile } from "./seeded-profile";
import { ALL_VARIANTS, BASIC_VARIANTS, type Variant } from "./variants";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");

export interface ShotContext {
  readonly page: Page;
  /** Translates into the variant's language. */
  readonly t: TFunction;
  readonly isPhone: boolean;
}

export interface Shot extends OpenAppOptions {
  /** The file is screenshots/<name>.<variant>.png. */
  readonly name: string;
  /** "full" is taken in every variant, "other" on one phone and one tablet. */
  readonly state: "full" | "other";
  readonly steps?: (context: ShotContext) => Promise<void>;
}

async function takeShot(shot: Shot, variant: Variant, profileDirectory: string): Promise<void> {
  const { viewport, colorScheme, language } = variant;
  const isPhone = viewport.width < 600;
  const context = await launchProfile(profileDirectory, language, {
    viewport,
    colorScheme,
    deviceScaleFactor: isPhone ? 2 : 1,
  });
  const problems = collectConsoleProblems(context);
  const page = await context.newPage();

  try {
    await openApp(page, shot);
    await shot.steps?.({ page, t: getTranslator(language), isPhone });
  } finally {
    // The screenshot of a failed shot shows where its steps stopped.
    await waitForStableContent(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${shot.name}.${variant.name}.png`),
    });
    await context.close();
    expect.soft(problems, "console errors and warnings").toEqual([]);
  }
}

/** Declares one test per variant, titled "<name> @<variant>" for use with `--grep`. */
export function defineShot(shot: Shot): void {
  for (const variant of shot.state === "full" ? ALL_VARIANTS : BASIC_VARIANTS) {
    test(`${shot.name} @${variant.name}`, async () => {
      const profileDirectory = await copySeededProfile(shot.scenario ?? "demo", variant.language);
      try {
        await takeShot(shot, variant, profileDirectory);
      } finally {
        await rm(profileDirectory, { recursive: true, force: true });
      }
    });
  }
}
