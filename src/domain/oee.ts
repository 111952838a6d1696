/** Sums over captured intervals. Ideal minutes are pieces multiplied by their ideal cycle time. */
export interface OeeTotals {
  readonly plannedMin: number;
  readonly downMin: number;
  readonly idealMin: number;
  readonly goodIdealMin: number;
}

/** Ratios from 0 to 1, or `null` where a ratio is undefined. */
export interface OeeFigures {
  readonly availability: number | null;
  readonly performance: number | null;
  readonly quality: number | null;
  readonly oee: number | null;
}

/** The four parts add up to `plannedMin`. */
export interface TimeSplit {
  readonly downMin: number;
  readonly performanceLossMin: number;
  readonly qualityLossMin: number;
  readonly productiveMin: number;
}

export type OeeRating = "onTarget" | "nearTarget" | "belowTarget";

const NEAR_TARGET_POINTS = 10;

export function calculateOee({
  plannedMin,
  downMin,
  idealMin,
  goodIdealMin,
}: OeeTotals): OeeFigures {
  if (plannedMin <= 0) return { availability: null, performance: null, quality: null, oee: null };
  const runtimeMin = plannedMin - downMin;
  if (runtimeMin <= 0) return { availability: 0, performance: null, quality: null, oee: 0 };
  const availability = runtimeMin / plannedMin;
  if (idealMin <= 0) return { availability, performance: 0, quality: null, oee: 0 };
  const performance = Math.min(1, idealMin / runtimeMin);
  const quality = goodIdealMin / idealMin;
  return { availability, performance, quality, oee: availability * performance * quality };
}

export function calculateTimeSplit(totals: OeeTotals): TimeSplit {
  const { performance, quality } = calculateOee(totals);
  const downMin = Math.min(totals.downMin, totals.plannedMin);
  const runtimeMin = totals.plannedMin - downMin;
  const netRuntimeMin = runtimeMin * (performance ?? 0);
  const productiveMin = netRuntimeMin * (quality ?? 0);
  return {
    downMin,
    performanceLossMin: runtimeMin - netRuntimeMin,
    qualityLossMin: netRuntimeMin - productiveMin,
    productiveMin,
  };
}

/** Sums machines after capping each one's performance, so that none offsets another's loss. */
export function sumPlantTotals(totalsByMachine: readonly OeeTotals[]): OeeTotals {
  const sum = { plannedMin: 0, downMin: 0, idealMin: 0, goodIdealMin: 0 };
  for (const totals of totalsByMachine) {
    const { downMin, qualityLossMin, productiveMin } = calculateTimeSplit(totals);
    sum.plannedMin += totals.plannedMin;
    sum.downMin += downMin;
    sum.idealMin += productiveMin + qualityLossMin;
    sum.goodIdealMin += productiveMin;
  }
  return sum;
}

export function calculatePlantOee(totalsByMachine: readonly OeeTotals[]): OeeFigures {
  return calculateOee(sumPlantTotals(totalsByMachine));
}

/** Percentage points from `targetOeePct` to `oee` as displayed, with one decimal. */
export function getTargetGapPoints(oee: number, targetOeePct: number): number {
  // The epsilon keeps a tie such as 74.95 from rounding down through binary representation.
  const oeeTenths = Math.round(oee * 1000 + 1e-7);
  return (oeeTenths - Math.round(targetOeePct * 10)) / 10;
}

export function rateOee(oee: number, targetOeePct: number): OeeRating {
  const gapPoints = getTargetGapPoints(oee, targetOeePct);
  if (gapPoints >= 0) return "onTarget";
  return gapPoints >= -NEAR_TARGET_POINTS ? "nearTarget" : "belowTarget";
}
