import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { cp, mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { type BrowserContext, type BrowserContextOptions, chromium } from "@playwright/test";

import type { Language } from "@/i18n/translator";

import type { ScenarioName } from "../../dev/scenarios";
import { CONTEXT_OPTIONS, getLaunchOptions, PREVIEW_URL } from "../support/browser/options";
import { disableFastRefresh, openApp } from "../support/browser/preview";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
// Outside the repository, because Metro watches every directory in it.
const CACHE_DIRECTORY = path.join(tmpdir(), "taktlog-screenshot-profiles");
const MAX_PROFILE_AGE_MS = 60 * 60 * 1000;

/** A change in one of these directories can change the seeded data. */
const SEED_SOURCE_DIRECTORIES = ["dev", "src/domain", "src/storage", "src/store"];

const LOCALES: Record<Language, string> = { en: "en-GB", de: "de-DE" };

function hashSeedSources(): string {
  // IndexedDB is per origin, so a profile is valid for one PREVIEW_URL only.
  const hash = createHash("sha256").update(PREVIEW_URL);
  for (const directoryName of SEED_SOURCE_DIRECTORIES) {
    const directory = path.join(ROOT_DIRECTORY, directoryName);
    const fileNames = readdirSync(directory, { recursive: true, encoding: "utf8" });
    for (const fileName of fileNames.filter((name) => /\.tsx?$/.test(name)).sort()) {
      hash.update(readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest("hex").slice(0, 12);
}

export async function launchProfile(
  profileDirectory: string,
  language: Language,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    ...CONTEXT_OPTIONS,
    ...options,
    locale: LOCALES[language],
  });
  await disableFastRefresh(context);
  return context;
}

async function seedProfile(
  profileDirectory: string,
  scenario: ScenarioName,
  language: Language,
): Promise<void> {
  const context = await launchProfile(profileDirectory, language);
  try {
    await openApp(await context.newPage(), { scenario });
  } finally {
    await context.close();
  }
}

async function removeOutdatedProfiles(sourceHash: string): Promise<void> {
  for (const name of await readdir(CACHE_DIRECTORY)) {
    const directory = path.join(CACHE_DIRECTORY, name);
    const modifiedAtMs = statSync(directory, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    const isOutdated = !name.endsWith(sourceHash) && Date.now() - modifiedAtMs > MAX_PROFILE_AGE_MS;
    if (isOutdated) await rm(directory, { recursive: true, force: true });
  }
}

async function getSeededProfile(scenario: ScenarioName, language: Language): Promise<string> {
  const sourceHash = hashSeedSources();
  const directory = path.join(CACHE_DIRECTORY, `${scenario}-${language}-${sourceHash}`);
  if (existsSync(directory)) return directory;

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await removeOutdatedProfiles(sourceHash);
  const pendingDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, "pending-"));
  try {
    await seedProfile(pendingDirectory, scenario, language);
    await rename(pendingDirectory, directory);
  } catch (error) {
    // A concurrent worker may have finished the same profile first.
    if (!existsSync(directory)) throw error;
  } finally {
    await rm(pendingDirectory, { recursive: true, force: true });
  }
  return directory;
}

/** Returns a new Chromium profile directory in which `scenario` is seeded. The caller removes it. */
export async function copySeededProfile(
  scenario: ScenarioName,
  language: Language,
): Promise<string> {
  const seededDirectory = await getSeededProfile(scenario, language);
  const copyDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, "copy-"));
  await cp(seededDirectory, copyDirectory, { recursive: true });
  return copyDirectory;
}
