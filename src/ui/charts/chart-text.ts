import { typography } from "@/theme/tokens";

export const CHART_FONT_SIZE = typography.caption.fontSize;
export const CHART_LINE_HEIGHT = typography.caption.lineHeight;

// SVG text cannot be measured before it is drawn. These are upper averages of Inter's advances.
const REGULAR_CHARACTER_WIDTH = CHART_FONT_SIZE * 0.6;
const NARROW_CHARACTER_WIDTH = CHART_FONT_SIZE * 0.3;
const WIDE_CHARACTER_WIDTH = CHART_FONT_SIZE * 0.95;
const NARROW_CHARACTERS = " \u00A0.,:;'!|iljtfrI";
const WIDE_CHARACTERS = "%mwMW…";

function getCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return NARROW_CHARACTER_WIDTH;
  return WIDE_CHARACTERS.includes(character) ? WIDE_CHARACTER_WIDTH : REGULAR_CHARACTER_WIDTH;
}

export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width;
}

export function getMaxTextWidth(texts: readonly string[]): number {
  return Math.max(0, ...texts.map(estimateTextWidth));
}

export function truncateText(text: string, maxWidth: number): string {
  if (estimateTextWidth(text) <= maxWidth) return text;
  const characters = Array.from(text);
  while (characters.length > 1 && estimateTextWidth(`${characters.join("")}…`) > maxWidth) {
    characters.pop();
  }
  return `${characters.join("").trimEnd()}…`;
}

/** Breaks `text` at a space into at most two lines, and truncates each to `maxWidth`. */
export function wrapText(text: string, maxWidth: number): string[] {
  const words = text.split(" ");
  let wordCount = words.length;
  while (wordCount > 1 && estimateTextWidth(words.slice(0, wordCount).join(" ")) > maxWidth) {
    wordCount -= 1;
  }
  return [words.slice(0, wordCount).join(" "), words.slice(wordCount).join(" ")]
    .filter((line) => line !== "")
    .map((line) => truncateText(line, maxWidth));
}
