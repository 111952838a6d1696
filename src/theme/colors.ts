export type StatusTone = "neutral" | "success" | "warning" | "danger" | "info";

export type TextTone = "primary" | "secondary" | "onPrimary" | StatusTone;

export interface StatusColors {
  readonly fill: string;
  readonly text: string;
  readonly background: string;
}

export interface Colors extends Readonly<Record<StatusTone, StatusColors>> {
  readonly background: string;
  readonly surface: string;
  readonly surfaceMuted: string;
  readonly border: string;
  readonly controlBorder: string;
  readonly textPrimary: string;
  readonly textSecondary: string;
  readonly primary: string;
  readonly onPrimary: string;
  /** Text drawn on a success, warning or danger fill. */
  readonly onFill: string;
  readonly scrap: string;
  readonly backdrop: string;
}

export const lightColors: Colors = {
  background: "#FAFAFA",
  surface: "#FFFFFF",
  surfaceMuted: "#F5F5F5",
  border: "#E5E5E5",
  controlBorder: "#D4D4D4",
  textPrimary: "#171717",
  textSecondary: "#666666",
  primary: "#171717",
  onPrimary: "#FAFAFA",
  onFill: "#171717",
  neutral: { fill: "#D4D4D4", text: "#666666", background: "#F5F5F5" },
  success: { fill: "#10B981", text: "#047857", background: "#ECFDF5" },
  warning: { fill: "#F59E0B", text: "#B45309", background: "#FFFBEB" },
  danger: { fill: "#EF4444", text: "#B91C1C", background: "#FEF2F2" },
  info: { fill: "#2563EB", text: "#1D4ED8", background: "#EFF6FF" },
  scrap: "#8B5CF6",
  backdrop: "rgba(0, 0, 0, 0.4)",
};

export const darkColors: Colors = {
  background: "#0F0F0F",
  surface: "#191919",
  surfaceMuted: "#262626",
  border: "#2E2E2E",
  controlBorder: "#444444",
  textPrimary: "#F5F5F5",
  textSecondary: "#A3A3A3",
  primary: "#F5F5F5",
  onPrimary: "#171717",
  onFill: "#171717",
  neutral: { fill: "#444444", text: "#A3A3A3", background: "#262626" },
  success: { fill: "#10B981", text: "#34D399", background: "#0C2A20" },
  warning: { fill: "#F59E0B", text: "#FBBF24", background: "#2E220A" },
  danger: { fill: "#EF4444", text: "#F87171", background: "#331414" },
  info: { fill: "#3B82F6", text: "#60A5FA", background: "#12213D" },
  scrap: "#A78BFA",
  backdrop: "rgba(0, 0, 0, 0.64)",
};

export const reasonColors = [
  "#E11D48",
  "#2563EB",
  "#0D9488",
  "#7C3AED",
  "#64748B",
  "#D97706",
  "#65A30D",
  "#DB2777",
  "#0891B2",
  "#92400E",
] as const;

export function getTextColor(colors: Colors, tone: TextTone): string {
  if (tone === "primary") return colors.textPrimary;
  if (tone === "secondary") return colors.textSecondary;
  if (tone === "onPrimary") return colors.onPrimary;
  return colors[tone].text;
}
