import { calculateOee, calculateTimeSplit, type OeeTotals } from "@/domain/oee";
import type { PeriodKind } from "@/domain/period";
import { getLostMin } from "@/domain/plant";
import type { Totals } from "@/domain/totals";
import type { Format } from "@/i18n/format";
import { NO_VALUE, roundDecimal } from "@/i18n/number-format";
import type { FigureTile } from "@/ui/figure-tiles";

import type { DisplayContext } from "./display-context";
import { formatShortDuration } from "./period-labels";

/** Eight digits do not fit a tile on a small phone. */
const MIN_ABBREVIATED_PCS = 10_000_000;

/** The change between the two ratios as displayed, so that the three numbers add up. */
export function getChangeBadge(
  ratio: number | null,
  previousRatio: number | null | undefined,
  format: Format,
): FigureTile["badge"] {
  if (ratio === null || previousRatio === null || previousRatio === undefined) return undefined;
  const change = roundDecimal(ratio, 3) - roundDecimal(previousRatio, 3);
  const label = format.formatSignedPoints(change);
  if (change === 0) return { label, tone: "neutral" };
  return { label, tone: change > 0 ? "success" : "danger" };
}

interface OeeTilesInput {
  readonly totals: OeeTotals & Pick<Totals, "scrapPcs">;
  readonly targetOeePct: number;
  /** Absent while the previous period loads. */
  readonly previous?: { readonly kind: PeriodKind; readonly totals: OeeTotals };
}

/** OEE, availability, performance and quality, each with its change against `previous`. */
export function listOeeTiles(
  { totals, targetOeePct, previous }: OeeTilesInput,
  { t, format }: DisplayContext,
): [FigureTile, ...FigureTile[]] {
  const figures = calculateOee(totals);
  const previousFigures = previous && calculateOee(previous.totals);
  const { downMin, performanceLossMin } = calculateTimeSplit(totals);
  const previousOee = previousFigures?.oee ?? null;
  const captions = {
    oee:
      previous && previousOee !== null
        ? t(`evaluation.valueBefore.${previous.kind}`, { value: format.formatPercent(previousOee) })
        : t("common.target", { value: format.formatTargetPct(targetOeePct) }),
    availability: t("evaluation.stoppedTime", { duration: format.formatDuration(downMin) }),
    performance: t("evaluation.slowTime", {
      duration: format.formatDuration(performanceLossMin),
    }),
    quality: t("evaluation.scrapCount", { pieces: format.formatInteger(totals.scrapPcs) }),
  };
  const getTile = (name: keyof typeof captions): FigureTile => ({
    label: t(`common.${name}`),
    value: format.formatPercent(figures[name]),
    badge: getChangeBadge(figures[name], previousFigures?.[name], format),
    caption: captions[name],
  });
  return [getTile("oee"), getTile("availability"), getTile("performance"), getTile("quality")];
}

/** In two rows, the factors share the second one. A phone shows them further down the page. */
export function arrangeTiles(
  [oeeTile, ...factorTiles]: readonly [FigureTile, ...FigureTile[]],
  secondTile: FigureTile,
  layout: { readonly isPhone: boolean; readonly hasTwoPanes: boolean },
): FigureTile[] {
  if (layout.isPhone) return [oeeTile, secondTile];
  if (layout.hasTwoPanes) return [oeeTile, ...factorTiles, secondTile];
  return [oeeTile, secondTile, ...factorTiles];
}

export function getLostTimeTile(totals: OeeTotals, { t, format }: DisplayContext): FigureTile {
  return {
    label: t("plant.lostTime"),
    value: totals.plannedMin > 0 ? formatShortDuration(getLostMin(totals), format) : NO_VALUE,
    caption: t("plant.ofCapturedTime", {
      duration: formatShortDuration(totals.plannedMin, format),
    }),
  };
}

export function getGoodPiecesTile(
  goodPcs: number,
  targetPcs: number,
  { t, format }: DisplayContext,
): FigureTile {
  const millions = t("evaluation.millions", { value: format.formatNumber(goodPcs / 1_000_000) });
  return {
    label: t("common.goodPieces"),
    value: goodPcs < MIN_ABBREVIATED_PCS ? format.formatInteger(goodPcs) : millions,
    caption: t("common.target", { value: format.formatInteger(targetPcs) }),
  };
}
