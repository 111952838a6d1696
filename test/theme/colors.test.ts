import { darkColors, lightColors, type Colors } from "@/theme/colors";

const STATUS_TONES = ["neutral", "success", "warning", "danger", "info"] as const;

/** WCAG 2.2 relative luminance of a "#RRGGBB" color. */
function calculateLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrast(text: string, background: string): number {
  const luminances = [calculateLuminance(text), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors: Colors): (readonly [text: string, background: string])[] {
  const texts = [
    colors.textPrimary,
    colors.textSecondary,
    ...STATUS_TONES.map((tone) => colors[tone].text),
  ];
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted];
  return [
    ...texts.flatMap((text) => surfaces.map((surface) => [text, surface] as const)),
    ...STATUS_TONES.map((tone) => [colors[tone].text, colors[tone].background] as const),
    [colors.textPrimary, colors.border],
    [colors.textSecondary, colors.border],
    [colors.textPrimary, colors.controlBorder],
    [colors.onPrimary, colors.primary],
    [colors.onFill, colors.success.fill],
    [colors.onFill, colors.warning.fill],
    [colors.onFill, colors.danger.fill],
  ];
}

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("every text and background pair of the %s theme has a contrast of at least 4.5", (_, colors) => {
  const failingPairs = listTextPairs(colors).filter(
    ([text, background]) => calculateContrast(text, background) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
