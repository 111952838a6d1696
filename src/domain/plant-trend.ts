import type { Bucket, BucketState, Evaluation } from "./evaluation";
import { sumMachineTotals } from "./plant";
import { HOUR_MS } from "./time";
import { sumTotals } from "./totals";

/** A plant bucket takes the first of these states that any of its machines has. */
const STATE_PRECEDENCE: readonly BucketState[] = [
  "captured",
  "unreadable",
  "due",
  "open",
  "plannedOff",
  "filteredOut",
];

/** Sums the buckets of each machine first, so that its performance is capped once. */
function sumBuckets(
  bucketsByMachine: readonly (readonly Bucket[])[],
): Pick<Bucket, "totals" | "dueCount" | "state"> {
  const buckets = bucketsByMachine.flat();
  const states = new Set(buckets.map(({ state }) => state));
  const totalsByMachine = bucketsByMachine.map((machineBuckets) =>
    sumTotals(machineBuckets.map(({ totals }) => totals)),
  );
  return {
    totals: sumMachineTotals(totalsByMachine),
    dueCount: buckets.reduce((sum, { dueCount }) => sum + dueCount, 0),
    state: STATE_PRECEDENCE.find((state) => states.has(state)) ?? "noShift",
  };
}

/** An interval cannot be divided, so hours that one machine's interval spans form one bucket. */
function mergeHourBuckets(bucketsByMachine: readonly (readonly Bucket[])[]): Bucket[] {
  const spans = bucketsByMachine
    .flat()
    .flatMap((bucket) => {
      if (bucket.range.kind !== "hours") return [];
      const { startMs, hourCount } = bucket.range;
      return [{ bucket, startMs, endMs: startMs + hourCount * HOUR_MS }];
    })
    .sort((first, second) => first.startMs - second.startMs);
  const firstMs = Math.min(...spans.map((span) => span.startMs));
  const lastMs = Math.max(...spans.map((span) => span.endMs));

  const mergedBuckets: Bucket[] = [];
  let startMs = firstMs;
  while (startMs < lastMs) {
    const members = new Set<Bucket>();
    let endMs = startMs + HOUR_MS;
    for (const span of spans) {
      if (span.startMs < startMs || span.startMs >= endMs) continue;
      members.add(span.bucket);
      endMs = Math.max(endMs, span.endMs);
    }
    const hourCount = (endMs - startMs) / HOUR_MS;
    mergedBuckets.push({
      ...sumBuckets(bucketsByMachine.map((buckets) => buckets.filter((item) => members.has(item)))),
      key: String(startMs),
      columnIndex: (startMs - firstMs) / HOUR_MS,
      columnSpan: hourCount,
      range: { kind: "hours", startMs, hourCount, intervals: [] },
    });
    startMs = endMs;
  }
  return mergedBuckets;
}

/** The plant's trend from `evaluations` of one period, each machine capped on its own. */
export function listPlantBuckets(evaluations: readonly Evaluation[]): Bucket[] {
  const [first] = evaluations;
  if (first === undefined) return [];
  const bucketsByMachine = evaluations.map(({ buckets }) => buckets);
  if (first.period.kind === "day") return mergeHourBuckets(bucketsByMachine);

  // In a longer period, every machine has the same sub-periods at the same indexes.
  return first.buckets.map((bucket, index) => ({
    ...bucket,
    ...sumBuckets(bucketsByMachine.map((buckets) => buckets.slice(index, index + 1))),
  }));
}
