export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { bar: 4, control: 8, card: 12, full: 999 } as const;

export const touchTargets = { regular: 48, large: 56 } as const;

export const iconSizes = { small: 16, regular: 20, large: 24, hero: 32 } as const;

export const durationsMs = { fast: 160, regular: 240 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const fontFamilies = { regular: "Inter_400Regular", medium: "Inter_500Medium" } as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  figure: { fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontSize: 64, lineHeight: 68, letterSpacing: -2 },
} as const;

export type TextVariant = keyof typeof typography;

export const overlayShadow = "0 8px 24px rgba(0, 0, 0, 0.18)";
