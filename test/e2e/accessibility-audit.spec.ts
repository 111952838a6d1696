import {
  findLowContrastTexts,
  findSmallTargets,
  findUnlabelledControls,
} from "./accessibility-audit";
import { expect, test } from "./fixtures";

test("findUnlabelledControls reports a button without a label", async ({ page }) => {
  await page.setContent('<button></button><button aria-label="Save"></button>');

  expect(await findUnlabelledControls(page)).toEqual([expect.stringMatching(/^button-name/)]);
});

test("findSmallTargets reports 43 dp and accepts 44 dp", async ({ page }) => {
  await page.setContent(`
    <button aria-label="Small" style="width: 44px; height: 43px"></button>
    <button aria-label="Large" style="width: 44px; height: 44px"></button>`);

  expect(await findSmallTargets(page)).toEqual(['"Small" is 44 × 43 dp']);
});

test("findLowContrastTexts reports 4.48:1 and accepts 4.54:1", async ({ page }) => {
  await page.setContent('<p style="color: #777">Light</p><p style="color: #767676">Dark</p>');

  expect(await findLowContrastTexts(page)).toEqual(['"Light" has a contrast of 4.48:1']);
});

test("findLowContrastTexts measures SVG text against the rect below it", async ({ page }) => {
  await page.setContent('<svg><rect width="99" height="99" /><text y="50">75</text></svg>');

  expect(await findLowContrastTexts(page)).toEqual(['"75" has a contrast of 1.00:1']);
});
