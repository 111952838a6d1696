import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { type BrowserContext, chromium } from "@playwright/test";

import { isScenarioName, SEEDS } from "../../dev/scenarios";
import { CONTEXT_OPTIONS, getLaunchOptions, PREVIEW_URL } from "../support/browser/options";
import { disableFastRefresh, openApp } from "../support/browser/preview";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SEED_TIMEOUT_MS = 5 * 60_000;
// Profiles are outside the repository, because Metro watches every directory in it.
const PROFILE_PREFIX = path.join(tmpdir(), "taktlog-screenshots-");

/** Covers the seeds and the stored format, so other source changes keep the seeded profile. */
function hashSeedSources(): string {
  const seedPaths = readdirSync(path.join(ROOT_DIRECTORY, "dev/demo")).map(
    (fileName) => `dev/demo/${fileName}`,
  );
  // IndexedDB is per origin, so a profile is valid for one PREVIEW_URL only.
  const hash = createHash("sha256").update(PREVIEW_URL).update(Object.keys(SEEDS).join());
  for (const sourcePath of [...seedPaths.sort(), "src/storage/schema-version.ts"]) {
    hash.update(readFileSync(path.join(ROOT_DIRECTORY, sourcePath)));
  }
  return hash.digest("hex").slice(0, 12);
}

// Workers inherit the variable, so an edit during a run does not change their directory.
const SEEDED_DIRECTORY = (process.env.SEEDED_PROFILE_DIRECTORY ??=
  PROFILE_PREFIX + hashSeedSources());

export async function launchProfile(profileDirectory: string): Promise<BrowserContext> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    ...CONTEXT_OPTIONS,
    deviceScaleFactor: 2,
  });
  await disableFastRefresh(context);
  return context;
}

async function runSeeds(profileDirectory: string): Promise<void> {
  const context = await launchProfile(profileDirectory);
  try {
    const page = await context.newPage();
    for (const scenario of Object.keys(SEEDS).filter(isScenarioName)) {
      await openApp(page, { scenario, timeoutMs: SEED_TIMEOUT_MS });
    }
  } finally {
    await context.close();
  }
}

/** Creates the Chromium profile that holds every seed, unless an earlier run left it. */
export async function createSeededProfile(): Promise<void> {
  if (existsSync(SEEDED_DIRECTORY)) return;
  const pendingDirectory = await mkdtemp(PROFILE_PREFIX);
  try {
    await runSeeds(pendingDirectory);
    // A concurrent run may have finished first.
    if (!existsSync(SEEDED_DIRECTORY)) await rename(pendingDirectory, SEEDED_DIRECTORY);
  } finally {
    await rm(pendingDirectory, { recursive: true, force: true });
  }
}

/** Chromium locks its profile, so each worker needs a copy. The caller removes it. */
export async function copySeededProfile(): Promise<string> {
  const copyDirectory = await mkdtemp(PROFILE_PREFIX);
  await cp(SEEDED_DIRECTORY, copyDirectory, { recursive: true });
  return copyDirectory;
}
