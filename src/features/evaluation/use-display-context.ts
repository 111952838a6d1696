import { useTranslation } from "react-i18next";

import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";

import type { DisplayContext } from "./display-context";

export function useDisplayContext(): DisplayContext {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  return { t, format, colors };
}
