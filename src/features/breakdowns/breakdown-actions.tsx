import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Breakdown } from "@/domain/day-record";
import type { Failure } from "@/domain/failure";
import { deleteBreakdown } from "@/store/breakdown-commands";
import { useAppStore } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Row } from "@/ui/stack";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useHaptic } from "@/ui/use-haptic";
import { useSubmit } from "@/ui/use-submit";

import { BreakdownFailureNotice } from "./breakdown-failure-notice";
import { getBreakdownEditHref } from "./breakdown-hrefs";

// Without a flexBasis, Yoga gives a row with a growing button the whole width.
const EDIT_ROW_BASIS = 208;

interface BreakdownActionsProps {
  readonly breakdown: Breakdown;
  readonly onDeletingChange: (isDeleting: boolean) => void;
  readonly onDeleted: (() => void) | undefined;
}

export function BreakdownActions({
  breakdown,
  onDeletingChange,
  onDeleted,
}: BreakdownActionsProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const playHaptic = useHaptic();
  const [failure, setFailure] = useState<Failure>();
  const { id, machineId, reasonId } = breakdown;

  const { submit: submitDeletion } = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t("breakdowns.detail.deleteTitle"),
      message: t("breakdowns.detail.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeletingChange(true);
    const result = await deleteBreakdown(store, machineId, id);
    if (!result.ok) {
      onDeletingChange(false);
      setFailure(result.failure);
      playHaptic("error");
      return;
    }
    showToast(t("breakdowns.detail.deleted"));
    onDeleted?.();
  });

  return (
    <>
      {failure !== undefined && <BreakdownFailureNotice machineId={machineId} failure={failure} />}
      <Row gap="sm" isWrapping>
        <Button
          label={t("common.createAction")}
          icon={Task01Icon}
          isExpanded
          onPress={() => router.push({ pathname: "/actions/new", params: { machineId, reasonId } })}
        />
        <Row gap="sm" style={{ flexGrow: 1, flexBasis: EDIT_ROW_BASIS }}>
          <Button
            label={t("common.edit")}
            icon={PencilEdit02Icon}
            isExpanded
            onPress={() => router.push(getBreakdownEditHref(breakdown))}
          />
          <IconButton
            label={t("common.delete")}
            icon={Delete02Icon}
            variant="outline"
            tone="danger"
            onPress={submitDeletion}
          />
        </Row>
      </Row>
    </>
  );
}
