import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EarlierResult } from "@/domain/action";
import { calculateEffectiveness } from "@/domain/effectiveness";
import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

import { describeComparison } from "./action-effect";
import { STATUS_TONES } from "./action-status";

interface EarlierResultsCardProps {
  /** Oldest first. The card shows the latest first. */
  readonly results: readonly EarlierResult[];
}

export function EarlierResultsCard({ results }: EarlierResultsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <Card title={t("actions.earlier.title")} isFlush>
      {[...results].reverse().map((result, index) => {
        const { status } = calculateEffectiveness(result);
        const label = t(status === "done" ? "actions.effect.noResult" : `actions.status.${status}`);
        return (
          <ListRow
            key={index}
            title={t("actions.earlier.result", {
              status: label,
              date: format.formatDate(result.doneAt),
            })}
            subtitle={describeComparison(result, { t, format })}
            dotColor={colors[STATUS_TONES[status]].fill}
            hasDivider={index > 0}
          />
        );
      })}
    </Card>
  );
}
