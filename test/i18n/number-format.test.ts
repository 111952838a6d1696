import { createFormat } from "@/i18n/format";

const english = createFormat("en");
const german = createFormat("de");

test.each([
  [0.746, "74.6%"],
  [1, "100.0%"],
  [0, "0.0%"],
  [null, "–"],
])("formatPercent formats %p as %p", (ratio, expected) => {
  expect(english.formatPercent(ratio)).toBe(expected);
});

test("formatPercent uses a decimal comma and a no-break space in German", () => {
  expect(german.formatPercent(0.746)).toBe("74,6\u00A0%");
});

test.each([
  [0.285, 0, "29%"],
  [0.575, 0, "58%"],
  [0.5005, 1, "50.1%"],
  [0.50049, 1, "50.0%"],
] as const)("formatPercent rounds %p to %p decimals as %p", (ratio, fractionDigits, expected) => {
  expect(english.formatPercent(ratio, fractionDigits)).toBe(expected);
});

test.each([
  [-1 / 3, "−33%"],
  [0.125, "+13%"],
  [-0.125, "−13%"],
  [-0.001, "0%"],
])("formatSignedPercent formats %p as %p", (ratio, expected) => {
  expect(english.formatSignedPercent(ratio)).toBe(expected);
});

test("formatSignedPoints converts a ratio difference to percentage points", () => {
  expect(english.formatSignedPoints(0.018)).toBe("+1.8 pts");
});

test.each([
  [-0.044, "4.4 pts below target"],
  [0.1, "10 pts above target"],
  [-0.01, "1 pt below target"],
  [-0.0001, "On target"],
])("formatTargetGap formats %p as %p", (ratioDifference, expected) => {
  expect(english.formatTargetGap(ratioDifference)).toBe(expected);
});

test.each([
  ["en", "11,455"],
  ["de", "11.455"],
] as const)("formatInteger groups thousands in %s", (language, expected) => {
  expect(createFormat(language).formatInteger(11455)).toBe(expected);
});

test("formatNumber omits trailing zeros", () => {
  expect(german.formatNumber(2.5)).toBe("2,5");
});

test.each([
  [0, "0 min"],
  [41, "41 min"],
  [59.6, "1 h"],
  [341, "5 h 41 min"],
  [-90, "−1 h 30 min"],
])("formatDuration formats %p minutes as %p", (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

test.each([
  [0, "0 kB"],
  [120, "1 kB"],
  [999_500, "1.0 MB"],
  [34_560_000, "34.6 MB"],
  [1_200_000_000, "1.2 GB"],
])("formatFileSize(%i) is %s", (sizeBytes, expected) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expected);
});
