import type { Language } from "@/i18n/translator";

export interface Variant {
  readonly name: string;
  readonly viewport: { readonly width: number; readonly height: number };
  readonly colorScheme: "light" | "dark";
  readonly language: Language;
}

const PHONE: Variant = {
  name: "phone",
  viewport: { width: 390, height: 844 },
  colorScheme: "light",
  language: "en",
};

const TABLET: Variant = { ...PHONE, name: "tablet", viewport: { width: 1280, height: 800 } };

export const BASIC_VARIANTS: readonly Variant[] = [PHONE, TABLET];

export const ALL_VARIANTS: readonly Variant[] = [
  ...BASIC_VARIANTS,
  { ...PHONE, name: "small-phone", viewport: { width: 360, height: 740 } },
  { ...TABLET, name: "portrait-tablet", viewport: { width: 800, height: 1280 } },
  { ...TABLET, name: "small-tablet", viewport: { width: 1024, height: 600 } },
  { ...PHONE, name: "dark-phone", colorScheme: "dark" },
  { ...TABLET, name: "dark-tablet", colorScheme: "dark" },
  { ...PHONE, name: "german-phone", language: "de" },
  { ...TABLET, name: "german-tablet", language: "de" },
];
