import { useTranslation } from "react-i18next";

import type { LossReason } from "@/domain/machine";
import { useAppState } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";

export function useReasonLabel(reasonId: string): Pick<LossReason, "name" | "colour"> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reason = useAppState((state) => state.lossReasons.find(({ id }) => id === reasonId));
  return reason ?? { name: t("common.unknownReason"), colour: colors.neutral.fill };
}
