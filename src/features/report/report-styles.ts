import { type Colors, darkColors, lightColors, type StatusTone } from "@/theme/colors";

import type { Markup } from "./markup";

const TONES: readonly StatusTone[] = ["neutral", "success", "warning", "danger", "info"];

/** In greyscale, the lighter red keeps a bar's label legible and the lighter violet marks scrap. */
export const printColors: Colors = {
  ...lightColors,
  danger: { ...lightColors.danger, fill: darkColors.danger.text },
  scrap: darkColors.scrap,
};

// The print view cannot load the app's fonts. These are the system fonts of iOS and Android.
const FONT_FAMILIES = "-apple-system, Roboto, Helvetica, Arial, sans-serif";

/** A4 less its margins is 186 × 273 mm, or 703 × 1031 px. */
export function renderStyles(colors: Colors): Markup {
  const border = `1px solid ${colors.controlBorder}`;
  const toneRules = TONES.map(
    (tone) => `.${tone} { color: ${colors[tone].text}; background: ${colors[tone].background}; }`,
  );
  const source = `<style>
    @page { size: A4; margin: 12mm; }
    * { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
    body { width: 185mm; margin: 0 auto; color: ${colors.textPrimary};
      font: 10px/13px ${FONT_FAMILIES}; -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body > * + * { margin-top: 8px; }
    h1, h2, th, .medium { font-weight: 500; }
    h1 { font-size: 20px; line-height: 26px; letter-spacing: -0.3px; }
    h1.long { font-size: 14px; letter-spacing: 0; }
    h2 { flex: none; font-size: 11px; line-height: 14px; }
    .secondary, .detail, th { color: ${colors.textSecondary}; }
    .detail, th, .legend, footer { font-size: 9px; line-height: 12px; }
    .truncated, td, th { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    .row, .card-header { display: flex; align-items: center; justify-content: space-between; }
    .row > * + *, .card-header > * + * { margin-left: 10px; }
    .wrapping { white-space: normal; overflow-wrap: anywhere; }
    .fixed { flex: none; }
    .growing { flex: 1; }
    .numeric { text-align: right; font-variant-numeric: tabular-nums; }
    .period { font-size: 14px; line-height: 26px; }
    .result { padding: 7px 10px; border-bottom: ${border}; }
    .result .medium { font-size: 13px; line-height: 18px; }
    .notice { padding: 3px 10px; border: 1px solid; border-radius: 6px; overflow-wrap: anywhere; }
    .card { border: ${border}; border-radius: 8px; break-inside: avoid;
      -webkit-box-decoration-break: clone; box-decoration-break: clone; }
    .card-header { padding: 5px 10px; border-bottom: 1px solid ${colors.border}; }
    .card-body { padding: 3px 10px; }
    .tiles { display: flex; }
    .tile { flex: 1; padding: 6px 8px 6px 10px; }
    .tile + .tile { border-left: ${border}; }
    .tile .row > * + * { margin-left: 2px; }
    .figure { font-size: 19px; line-height: 24px; font-weight: 500; letter-spacing: -0.4px; }
    .badge { flex: none; padding: 0 4px; border-radius: 3px; font-size: 9px; font-weight: 500; }
    ${toneRules.join("\n")}
    .chart { display: block; width: 100%; overflow: visible; }
    /* Red and green print as the same grey, so a red bar has an outline. */
    .chart rect[fill="${colors.danger.fill}"] { stroke: ${colors.textPrimary}; stroke-width: 1.5; }
    .swatch.outlined { border: 1px solid ${colors.textPrimary}; }
    .legend { padding: 2px 0; color: ${colors.textSecondary}; }
    .legend span { display: inline-block; margin-right: 10px; }
    .swatch { display: inline-block; width: 8px; height: 8px; margin-right: 4px; border-radius: 2px; }
    .columns { display: grid; grid-template-columns: 1fr 2.2fr; gap: 8px; }
    .halves { display: grid; grid-template-columns: 1fr 1.1fr; gap: 12px; align-items: start; }
    .step { padding: 3px 0 2px; }
    .bar { display: flex; height: 7px; margin: 1px 0; border-radius: 2px; overflow: hidden;
      background: ${colors.surfaceMuted}; }
    .empty { padding: 8px 0; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    tr { break-inside: avoid; }
    th { text-align: left; }
    td, th { padding: 1px 0 1px 8px; }
    td:first-child, th:first-child { padding-left: 0; }
    tr + tr td, thead + tbody td { border-top: 1px solid ${colors.border}; }
    .halves td, .comparison td, .comparison th { padding-top: 2px; padding-bottom: 2px; }
    .card-header { break-after: avoid; }
    footer { break-before: avoid; break-inside: avoid; }
  </style>`;
  return { source };
}
