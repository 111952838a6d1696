// Exports the production entry for Android and iOS, then checks the bundles.
import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist/app";
const MAX_ANDROID_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench)\//;

// The Hermes compiler for Linux is published for x64 only.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";

function exportBundles() {
  const options = [
    "--platform android",
    "--platform ios",
    "--source-maps",
    `--output-dir ${OUTPUT_DIRECTORY}`,
    canCompileBytecode ? "" : "--no-bytecode",
  ];
  execSync(`npx expo export ${options.join(" ")}`, {
    stdio: "inherit",
    env: { ...process.env, APP_VARIANT: "production", EXPO_OFFLINE: "1" },
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkSources(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  // Guards the pattern below against a change in the format of the source paths.
  if (!sources.some((source) => /^\/?src\/app-root\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/app-root.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
}

function checkAndroidSize(bundlePath) {
  if (!canCompileBytecode) {
    console.log("The size check is skipped: the android bundle is not Hermes bytecode");
    return;
  }
  const sizeBytes = statSync(bundlePath).size;
  const message = `The android bundle is ${sizeBytes} bytes; the limit is ${MAX_ANDROID_BUNDLE_BYTES}`;
  if (sizeBytes >= MAX_ANDROID_BUNDLE_BYTES) throw new Error(message);
  console.log(message);
}

exportBundles();
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
const androidBundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata.android.bundle);
checkSources("android", androidBundlePath);
checkSources("ios", path.join(OUTPUT_DIRECTORY, fileMetadata.ios.bundle));
checkAndroidSize(androidBundlePath);
