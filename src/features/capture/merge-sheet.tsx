import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DayRecord, Interval } from "@/domain/day-record";
import { joinIntervals } from "@/domain/interval-structure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { mergeIntervals } from "@/store/interval-commands";
import { useAppStore } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { Notice } from "@/ui/notice";
import { Sheet } from "@/ui/sheet";
import { Row } from "@/ui/stack";

import { getIntervalLabel } from "./interval-label";
import { useIntervalChange } from "./use-interval-change";

interface MergeSheetProps {
  readonly record: DayRecord;
  readonly candidates: readonly Interval[];
  readonly onClose: () => void;
  readonly onChanged: (mergedInterval: Interval) => void;
}

export function MergeSheet(props: MergeSheetProps): ReactElement {
  const { record, candidates, onClose, onChanged } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { describeFailure } = useFailureText();
  const store = useAppStore();
  const [selectedIds, setSelectedIds] = useState(() => candidates.map(({ id }) => id));
  const { applyChange, isApplying, failure } = useIntervalChange(onChanged);
  const merged = joinIntervals(record, selectedIds);

  function toggleInterval(intervalId: string): void {
    const otherIds = selectedIds.filter((id) => id !== intervalId);
    setSelectedIds(selectedIds.includes(intervalId) ? otherIds : [...otherIds, intervalId]);
  }

  function applyMerge(): void {
    applyChange(() => mergeIntervals(store, record, selectedIds), t("capture.merge.done"));
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("capture.menu.merge")}
      subtitle={t("capture.merge.hint")}
      footer={
        <Button
          variant="filled"
          size="large"
          label={t("capture.merge.confirm")}
          isExpanded
          isBusy={isApplying}
          isDisabled={!merged.ok}
          onPress={applyMerge}
        />
      }
    >
      <Row gap="sm" isWrapping>
        {candidates.map((interval) => (
          <Chip
            key={interval.id}
            label={getIntervalLabel(interval, format, t).text}
            isSelected={selectedIds.includes(interval.id)}
            icon={selectedIds.includes(interval.id) ? Tick02Icon : Add01Icon}
            onPress={() => toggleInterval(interval.id)}
          />
        ))}
      </Row>
      {merged.ok ? (
        <Notice
          message={t("capture.merge.result", {
            interval: getIntervalLabel(merged.value, format, t).text,
            minutes: format.formatMinutes(merged.value.plannedMin),
          })}
        />
      ) : (
        <Notice tone="warning" message={t("failures.intervalsNotConsecutive")} />
      )}
      {failure && <Notice tone="danger" message={describeFailure(failure)} />}
    </Sheet>
  );
}
