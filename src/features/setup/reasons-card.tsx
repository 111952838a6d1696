import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { removeById, upsertById } from "@/domain/collection";
import { MAX_ACTIVE_REASON_COUNT } from "@/domain/limits";
import type { ReasonSetup } from "@/domain/machine-setup";
import { useServices } from "@/platform/services-context";
import type { SetupUsage } from "@/store/setup-reads";
import { Card, CardAction } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { SectionHeader } from "@/ui/section-header";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";

import { FailureRow } from "./failure-row";
import { createReasonDraft, listReasonSections } from "./reason-list";
import { ReasonSheet } from "./reason-sheet";
import type { SetupFormState } from "./use-setup-form";

interface ReasonsCardProps {
  readonly state: SetupFormState;
  /** Absent for a new machine and while it loads. The save command protects used reasons too. */
  readonly usage?: SetupUsage;
}

export function ReasonsCard({ state, usage }: ReasonsCardProps): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const [editedReason, setEditedReason] = useState<ReasonSetup>();
  const { form, updateForm, failures } = state;
  const { reasons } = form;
  const activeCount = reasons.filter(({ active }) => active).length;
  const isEditedReasonUsed =
    editedReason !== undefined && usage?.reasonIds.has(editedReason.id) === true;

  function applyReasons(changedReasons: readonly ReasonSetup[]): void {
    updateForm({ reasons: changedReasons });
    setEditedReason(undefined);
  }

  async function confirmDeactivation({ id, name }: ReasonSetup): Promise<boolean> {
    const actionTitle = usage?.measuringTitleByReasonId.get(id);
    if (actionTitle === undefined) return true;
    return confirm({
      title: t("setup.reasons.measuredTitle"),
      message: t("setup.reasons.measuredMessage", { name, actionTitle }),
      confirmLabel: t("setup.reasons.measuredConfirm"),
      isDestructive: true,
    });
  }

  async function deleteReason(reason: ReasonSetup): Promise<void> {
    if (!isEditedReasonUsed) {
      applyReasons(removeById(reasons, reason.id));
    } else if (await confirmDeactivation(reason)) {
      applyReasons(upsertById(reasons, { ...reason, active: false }));
      showToast(t("setup.reasons.deactivated", { name: reason.name }), "info");
    }
  }

  return (
    <Card
      isFlush
      title={t("setup.reasons.title")}
      style={{ flexGrow: 1 }}
      trailing={
        activeCount < MAX_ACTIVE_REASON_COUNT && (
          <CardAction
            icon={Add01Icon}
            label={t("setup.reasons.add")}
            onPress={() => setEditedReason(createReasonDraft(crypto.createId(), reasons))}
          />
        )
      }
    >
      {activeCount === 0 && <Notice isFlush tone="warning" message={t("setup.reasons.none")} />}
      <FailureRow failures={failures} field="reasons" />
      {listReasonSections(reasons, t).map((section, sectionIndex) => (
        <Fragment key={section.title}>
          <SectionHeader
            title={section.title}
            subtitle={section.subtitle}
            hasDivider={sectionIndex > 0}
          />
          {section.reasons.map((reason, index) => (
            <Fragment key={reason.id}>
              <ListRow
                title={reason.name}
                dotColor={reason.colour}
                tone={reason.active ? "primary" : "secondary"}
                hasDivider={index > 0}
                onPress={() => setEditedReason(reason)}
              />
              <FailureRow failures={failures} field={`reasons.${reason.id}`} />
            </Fragment>
          ))}
        </Fragment>
      ))}
      {editedReason && (
        <ReasonSheet
          reason={editedReason}
          reasons={reasons}
          isUsed={isEditedReasonUsed}
          onApply={(reason) => applyReasons(upsertById(reasons, reason))}
          onDelete={() => void deleteReason(editedReason)}
          onClose={() => setEditedReason(undefined)}
        />
      )}
    </Card>
  );
}
