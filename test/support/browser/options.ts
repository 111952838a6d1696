import { existsSync } from "node:fs";
import path from "node:path";

import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export const PREVIEW_URL = process.env.PREVIEW_URL ?? "http://localhost:8081";

export const CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  timezoneId: "Europe/Berlin",
} satisfies BrowserContextOptions;

function findChromium(): string {
  if (process.env.CHROMIUM_PATH !== undefined) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Without a GPU, emulating one costs more CPU time than software rendering.
  return { executablePath: findChromium(), args: ["--font-render-hinting=none", "--disable-gpu"] };
}
