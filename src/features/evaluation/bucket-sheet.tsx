import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Interval } from "@/domain/day-record";
import type { Bucket } from "@/domain/evaluation";
import type { Period } from "@/domain/period";
import { getCaptureHref } from "@/features/capture/capture-href";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";
import { Sheet } from "@/ui/sheet";
import { Row } from "@/ui/stack";

import { BucketFigures } from "./bucket-figures";
import { IntervalRows } from "./interval-rows";
import { formatBucket, formatCoverage } from "./period-labels";
import { updateSelection } from "./update-selection";
import { useDisplayContext } from "./use-display-context";

interface BucketSheetProps {
  readonly machineId: string;
  readonly buckets: readonly Bucket[];
  readonly selectedKey: string | undefined;
  readonly targetOeePct: number;
  /** `undefined` closes the sheet. */
  readonly onSelect: (key: string | undefined) => void;
}

/** The figures of one bar. Its arrows reach bars that are too narrow to tap precisely. */
export function BucketSheet({
  machineId,
  buckets,
  selectedKey,
  targetOeePct,
  onSelect,
}: BucketSheetProps): ReactElement | null {
  const display = useDisplayContext();
  const { t, format } = display;
  const index = buckets.findIndex(({ key }) => key === selectedKey);
  const bucket = buckets[index];
  if (bucket === undefined) return null;
  const { range, state, totals } = bucket;

  function openPeriod({ kind, firstDay }: Period): void {
    onSelect(undefined);
    updateSelection({ periodKind: kind, day: firstDay });
  }

  function openDashboard({ firstDay }: Period): void {
    onSelect(undefined);
    router.push({
      pathname: "/machines/[machineId]",
      params: { machineId, productionDay: firstDay },
    });
  }

  function openInterval(interval: Interval): void {
    onSelect(undefined);
    router.push(getCaptureHref(interval));
  }

  return (
    <Sheet
      isOpen
      onClose={() => onSelect(undefined)}
      title={formatBucket(bucket, format)}
      subtitle={formatCoverage(bucket, display)}
      footer={
        <Row gap="sm" flex={1}>
          <IconButton
            icon={ArrowLeft01Icon}
            variant="outline"
            label={t("evaluation.bucket.previous")}
            isDisabled={index === 0}
            onPress={() => onSelect(buckets[index - 1]?.key)}
          />
          <Row flex={1}>
            {range.kind !== "hours" && state === "captured" && (
              <Button
                variant="filled"
                isExpanded
                label={t(`evaluation.bucket.${range.kind === "month" ? "openMonth" : "openDay"}`)}
                onPress={() => openPeriod(range)}
              />
            )}
            {range.kind === "day" && state === "due" && (
              <Button
                variant="filled"
                isExpanded
                label={t("evaluation.bucket.captureDay")}
                onPress={() => openDashboard(range)}
              />
            )}
          </Row>
          <IconButton
            icon={ArrowRight01Icon}
            variant="outline"
            label={t("evaluation.bucket.next")}
            isDisabled={index === buckets.length - 1}
            onPress={() => onSelect(buckets[index + 1]?.key)}
          />
        </Row>
      }
    >
      {state === "captured" ? (
        <BucketFigures totals={totals} targetOeePct={targetOeePct} />
      ) : (
        <Notice
          tone={state === "due" || state === "unreadable" ? "warning" : "neutral"}
          title={t(`evaluation.state.${state}`)}
          message={t(`evaluation.stateExplanation.${state}`)}
        />
      )}
      {range.kind === "hours" && range.intervals.length > 0 && (
        <IntervalRows intervals={range.intervals} onPress={openInterval} />
      )}
    </Sheet>
  );
}
