import { test as baseTest, expect } from "@playwright/test";

import { collectConsoleProblems, disableFastRefresh } from "../support/browser/preview";

export { expect };

/** Each test has its own storage, and fails on any console error or warning. */
export const test = baseTest.extend({
  context: async ({ context }, provide) => {
    await disableFastRefresh(context);
    const problems = collectConsoleProblems(context);
    await provide(context);
    expect(problems, "console errors and warnings").toEqual([]);
  },
});
