import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import GitMergeIcon from "@hugeicons/core-free-icons/GitMergeIcon";
import MoreVerticalIcon from "@hugeicons/core-free-icons/MoreVerticalIcon";
import ScissorIcon from "@hugeicons/core-free-icons/ScissorIcon";
import UndoIcon from "@hugeicons/core-free-icons/UndoIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Interval } from "@/domain/day-record";
import { findUndoableSplit } from "@/domain/interval-structure";
import { useFailureText } from "@/features/failures/use-failure-text";
import type { CaptureSource } from "@/store/capture-reads";
import { clearIntervalEntry, undoSplit } from "@/store/interval-commands";
import { useAppStore } from "@/store/store-hooks";
import { IconButton } from "@/ui/icon-button";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { Sheet } from "@/ui/sheet";
import { useConfirm, useConfirmDiscard } from "@/ui/use-confirm";

import { showInterval } from "./capture-navigation";
import { listMergeCandidates } from "./interval-changes";
import { MergeSheet } from "./merge-sheet";
import { SplitSheet } from "./split-sheet";
import { useIntervalChange } from "./use-interval-change";

interface IntervalMenuProps {
  readonly source: CaptureSource;
  /** Every change replaces the form, so a changed draft needs a confirmation first. */
  readonly isDirty: boolean;
  readonly onCleared: (interval: Interval) => void;
}

export function IntervalMenu({ source, isDirty, onCleared }: IntervalMenuProps): ReactElement {
  const { record } = source;
  const { interval, nowMs } = source.captureContext;
  const { t } = useTranslation();
  const { describeFailure } = useFailureText();
  const store = useAppStore();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const [openSheet, setOpenSheet] = useState<"menu" | "split" | "merge">();
  const closeSheet = (): void => setOpenSheet(undefined);

  function handleChanged(newInterval: Interval): void {
    closeSheet();
    if (newInterval.id === interval.id) onCleared(newInterval);
    else showInterval(newInterval);
  }

  const { applyChange, failure } = useIntervalChange(handleChanged);
  const hasEntry = interval.status !== "due";
  const mergeCandidates = listMergeCandidates(record, interval, nowMs);
  const canMerge = mergeCandidates.length > 1;

  async function runAfterDiscard(action: () => void): Promise<void> {
    if (!isDirty || (await confirmDiscard())) action();
  }

  function joinParts(): void {
    applyChange(() => undoSplit(store, interval), t("capture.split.undone"));
  }

  async function clearEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("capture.clear.title"),
      message: t("capture.clear.message"),
      confirmLabel: t("capture.menu.clear"),
      isDestructive: true,
    });
    if (isConfirmed)
      applyChange(() => clearIntervalEntry(store, interval), t("capture.clear.done"));
  }

  return (
    <>
      <IconButton
        icon={MoreVerticalIcon}
        label={t("capture.menu.title")}
        onPress={() => setOpenSheet("menu")}
      />
      <Sheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={t("capture.menu.title")}
        isFlush
      >
        {failure && <Notice tone="danger" message={describeFailure(failure)} isFlush />}
        <ListRow
          icon={ScissorIcon}
          title={t("capture.menu.split")}
          subtitle={hasEntry ? t("capture.menu.clearFirst") : t("capture.menu.splitHint")}
          isDisabled={hasEntry}
          onPress={() => void runAfterDiscard(() => setOpenSheet("split"))}
        />
        {findUndoableSplit(record, interval.id) && (
          <ListRow
            icon={UndoIcon}
            title={t("capture.menu.undoSplit")}
            subtitle={t("capture.menu.undoSplitHint")}
            hasDivider
            onPress={() => void runAfterDiscard(joinParts)}
          />
        )}
        {hasEntry ? (
          <ListRow
            icon={Delete02Icon}
            tone="danger"
            title={t("capture.menu.clear")}
            subtitle={t("capture.menu.clearHint")}
            hasDivider
            onPress={() => void clearEntry()}
          />
        ) : (
          <ListRow
            icon={GitMergeIcon}
            title={t("capture.menu.merge")}
            subtitle={canMerge ? t("capture.menu.mergeHint") : t("capture.menu.mergeUnavailable")}
            isDisabled={!canMerge}
            hasDivider
            onPress={() => void runAfterDiscard(() => setOpenSheet("merge"))}
          />
        )}
      </Sheet>
      {openSheet === "split" && (
        <SplitSheet interval={interval} onClose={closeSheet} onChanged={handleChanged} />
      )}
      {openSheet === "merge" && (
        <MergeSheet
          record={record}
          candidates={mergeCandidates}
          onClose={closeSheet}
          onChanged={handleChanged}
        />
      )}
    </>
  );
}
