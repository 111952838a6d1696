import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE_DP = 44;

/** The Pressable of the preview has a tabindex, whatever its role. */
const CONTROL_SELECTOR = "button, a[href], input, select, textarea, [tabindex]";

/**
 * The only exemption from the target size. Each Pareto bar has a row in the ranking, and a tap
 * anywhere in the trend chart opens a sheet whose Previous and Next buttons reach every bar.
 */
const EXEMPT_BAR_SELECTOR = [
  '[role=group][aria-label="Loss minutes by reason"] > button',
  '[role=group][aria-label^="OEE and pieces per"] > button',
].join(", ");

const LABEL_RULE_IDS = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-meter-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "image-alt",
  "label",
  "link-name",
  "nested-interactive",
  "role-img-alt",
  "select-name",
];

async function findViolations(page: Page, ruleIds: string[]): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ruleIds)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)} ${failureSummary ?? ""}`),
  );
}

export function findUnlabelledControls(page: Page): Promise<string[]> {
  return findViolations(page, LABEL_RULE_IDS);
}

export function findSmallTargets(page: Page): Promise<string[]> {
  const selector = `:is(${CONTROL_SELECTOR}):not(${EXEMPT_BAR_SELECTOR})`;
  return page.locator(selector).evaluateAll((controls, minSizeDp) => {
    return controls.flatMap((control) => {
      if (!control.checkVisibility() || control.closest("[aria-hidden=true]") !== null) return [];
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) >= minSizeDp) return [];
      const label = control.ariaLabel ?? control.outerHTML.slice(0, 200);
      return [`"${label}" is ${Math.round(width)} × ${Math.round(height)} dp`];
    });
  }, MIN_TARGET_SIZE_DP);
}

/**
 * axe-core is not used here: it accepts 3:1 for large text, and it leaves SVG text and text under
 * a transparent overlay undecided.
 */
export function findLowContrastTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_CONTRAST_RATIO = 4.5;
    type Rgb = readonly [red: number, green: number, blue: number];

    function blendColor(cssColor: string, opacity: number, [red, green, blue]: Rgb): Rgb {
      const [topRed = 0, topGreen = 0, topBlue = 0, alpha = 1] =
        cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
      const mixChannel = (top: number, bottom: number) => bottom + (top - bottom) * alpha * opacity;
      return [mixChannel(topRed, red), mixChannel(topGreen, green), mixChannel(topBlue, blue)];
    }

    function getOpacity(element: Element | null): number {
      if (element === null) return 1;
      return Number(getComputedStyle(element).opacity) * getOpacity(element.parentElement);
    }

    function getBackground(element: Element | null): Rgb {
      if (element === null) return [255, 255, 255];
      const { backgroundColor } = getComputedStyle(element);
      return blendColor(backgroundColor, getOpacity(element), getBackground(element.parentElement));
    }

    /** SVG text lies on the rects drawn before it, which are its siblings. */
    function getSvgBackground(text: SVGElement): Rgb {
      const { x, y, width, height } = text.getBoundingClientRect();
      const [centerX, centerY] = [x + width / 2, y + height / 2];
      let background = getBackground(text);
      for (const rect of text.ownerSVGElement?.querySelectorAll("rect") ?? []) {
        const { left, right, top, bottom } = rect.getBoundingClientRect();
        if (centerX < left || centerX > right || centerY < top || centerY > bottom) continue;
        background = blendColor(getComputedStyle(rect).fill, getOpacity(rect), background);
      }
      return background;
    }

    function getLuminance([red, green, blue]: Rgb): number {
      const linearizeChannel = (channel: number) =>
        channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
      return (
        0.2126 * linearizeChannel(red) +
        0.7152 * linearizeChannel(green) +
        0.0722 * linearizeChannel(blue)
      );
    }

    function getContrastRatio(element: Element): number {
      const { color, fill } = getComputedStyle(element);
      const isSvg = element instanceof SVGElement;
      const background = isSvg ? getSvgBackground(element) : getBackground(element);
      const foreground = blendColor(isSvg ? fill : color, getOpacity(element), background);
      const luminances = [getLuminance(foreground), getLuminance(background)];
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    }

    function hasOwnText(element: Element): boolean {
      if (element.matches("input, textarea")) return true;
      return [...element.childNodes].some((node) => node instanceof Text && /\S/.test(node.data));
    }

    return [...document.body.querySelectorAll("*")]
      .filter((element) => hasOwnText(element))
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      // WCAG 1.4.3 sets no minimum for a disabled control.
      .filter((element) => element.closest("[aria-disabled=true]") === null)
      .map((element) => ({ text: element.textContent, ratio: getContrastRatio(element) }))
      .filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO)
      .map(({ text, ratio }) => `"${text}" has a contrast of ${ratio.toFixed(2)}:1`);
  });
}
