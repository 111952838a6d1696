import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Interval } from "@/domain/day-record";
import { divideInterval } from "@/domain/interval-structure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { splitInterval } from "@/store/interval-commands";
import { useAppStore, useNowMs } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { FigureTiles } from "@/ui/figure-tiles";
import { Notice } from "@/ui/notice";
import { Sheet } from "@/ui/sheet";
import { TimeField } from "@/ui/time-field";

import { getDefaultSplitMs, resolveSplitMs } from "./interval-changes";
import { getIntervalLabel } from "./interval-label";
import { useIntervalChange } from "./use-interval-change";

interface SplitSheetProps {
  readonly interval: Interval;
  readonly onClose: () => void;
  readonly onChanged: (firstPart: Interval) => void;
}

export function SplitSheet({ interval, onClose, onChanged }: SplitSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { describeFailure } = useFailureText();
  const store = useAppStore();
  const nowMs = useNowMs();
  const [time, setTime] = useState(() => format.formatTime(getDefaultSplitMs(interval, nowMs)));
  const { applyChange, isApplying, failure } = useIntervalChange(onChanged);
  const splitAtMs = resolveSplitMs(interval, time);
  const parts = divideInterval(interval, splitAtMs);

  function applySplit(): void {
    applyChange(() => splitInterval(store, interval, splitAtMs), t("capture.split.done"));
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("capture.menu.split")}
      subtitle={getIntervalLabel(interval, format, t).text}
      footer={
        <Button
          variant="filled"
          size="large"
          label={t("capture.split.confirm")}
          isExpanded
          isBusy={isApplying}
          isDisabled={!parts.ok}
          onPress={applySplit}
        />
      }
    >
      <TimeField
        label={t("capture.split.time")}
        value={time}
        error={parts.ok ? undefined : describeFailure(parts.failure)}
        onChange={setTime}
      />
      {parts.ok && (
        <FigureTiles
          tiles={parts.value.map((part) => ({
            label: getIntervalLabel(part, format, t).text,
            value: format.formatMinutes(part.plannedMin),
          }))}
        />
      )}
      {failure && <Notice tone="danger" message={describeFailure(failure)} />}
    </Sheet>
  );
}
