// Worker processes inherit the variable.
process.env.TZ = "Europe/Berlin";

const ESBUILD_TRANSFORMER = "<rootDir>/test/support/jest/esbuild-transformer.js";
const FAIL_ON_CONSOLE = "<rootDir>/test/support/jest/fail-on-console.ts";
const CROSS_PLATFORM_TESTS = "<rootDir>/test/{acceptance,platform}/**/*.test.{ts,tsx}";

/** Packages that are published as ES modules only and contain neither JSX nor Flow. */
const ESM_PACKAGES = "effect|@hugeicons/core-free-icons";

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
};

const nodeProject = {
  ...sharedConfig,
  displayName: "node",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  testPathIgnorePatterns: ["<rootDir>/test/(acceptance|platform)/"],
  transform: { "\\.m?[jt]sx?$": ESBUILD_TRANSFORMER },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
  setupFilesAfterEnv: [FAIL_ON_CONSOLE],
};

function createNativeProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const babelOptions = {
    presets: ["babel-preset-expo"],
    // React Compiler changes when components render, so tests run with it, as the app does.
    caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
  };

  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    transform: {
      [`/node_modules/(${ESM_PACKAGES})/.+\\.m?js$`]: ESBUILD_TRANSFORMER,
      "\\.[jt]sx?$": ["babel-jest", babelOptions],
    },
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${ESM_PACKAGES}|@gorhom|@shopify|@hugeicons|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/jest/mock-native-modules.ts", FAIL_ON_CONSOLE],
  };
}

module.exports = {
  // The first screen test of a run with an empty transform cache compiles React Native.
  testTimeout: 120_000,
  projects: [
    nodeProject,
    createNativeProject("android", [CROSS_PLATFORM_TESTS, "<rootDir>/test/**/*.test.tsx"]),
    createNativeProject("ios", [CROSS_PLATFORM_TESTS]),
  ],
};
