import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getTargetPcs, type Totals } from "@/domain/totals";
import { NO_VALUE } from "@/i18n/number-format";
import { useFormat } from "@/i18n/use-format";
import { FigureTiles } from "@/ui/figure-tiles";

/** A larger count does not fit half the card's width. */
const MAX_HALF_WIDTH_COUNT = 9_999_999;

interface PieceTilesProps {
  readonly totals: Totals;
  readonly targetOeePct: number;
}

export function PieceTiles({ totals, targetOeePct }: PieceTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatPercent } = useFormat();
  const { goodPcs, scrapPcs } = totals;
  const hasData = totals.capturedCount > 0;
  const target = t("common.target", { value: formatInteger(getTargetPcs(totals, targetOeePct)) });
  const share = formatPercent(scrapPcs / Math.max(1, goodPcs + scrapPcs));
  const tiles = [
    { label: t("common.good"), value: formatInteger(goodPcs), caption: target },
    {
      label: t("common.scrap"),
      value: formatInteger(scrapPcs),
      caption: t("dashboard.scrapShare", { share }),
    },
  ];
  return (
    <FigureTiles
      columnCount={Math.max(goodPcs, scrapPcs) > MAX_HALF_WIDTH_COUNT ? 1 : 2}
      tiles={hasData ? tiles : tiles.map(({ label }) => ({ label, value: NO_VALUE }))}
    />
  );
}
