export interface ReasonMinutes {
  readonly reasonId: string;
  readonly minutes: number;
}

export interface ParetoBar extends ReasonMinutes {
  readonly cumulativeRatio: number;
}

/** Sums `losses` per reason, in descending order. Ties are ordered by `reasonId` to be stable. */
export function buildPareto(losses: readonly ReasonMinutes[]): ParetoBar[] {
  const minutesByReasonId = new Map<string, number>();
  for (const { reasonId, minutes } of losses) {
    minutesByReasonId.set(reasonId, (minutesByReasonId.get(reasonId) ?? 0) + minutes);
  }
  const ranking = [...minutesByReasonId]
    .map(([reasonId, minutes]) => ({ reasonId, minutes }))
    .filter(({ minutes }) => minutes > 0)
    .sort((first, second) => second.minutes - first.minutes || compareIds(first, second));
  const totalMin = ranking.reduce((sum, { minutes }) => sum + minutes, 0);
  let cumulativeMin = 0;
  return ranking.map(({ reasonId, minutes }) => {
    cumulativeMin += minutes;
    return { reasonId, minutes, cumulativeRatio: cumulativeMin / totalMin };
  });
}

function compareIds(first: ReasonMinutes, second: ReasonMinutes): number {
  return first.reasonId < second.reasonId ? -1 : 1;
}

export function rankLosses(lossMinByReasonId: Readonly<Record<string, number>>): ParetoBar[] {
  return buildPareto(
    Object.entries(lossMinByReasonId).map(([reasonId, minutes]) => ({ reasonId, minutes })),
  );
}
