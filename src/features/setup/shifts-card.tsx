import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { removeById, upsertById } from "@/domain/collection";
import { MAX_SHIFT_COUNT } from "@/domain/limits";
import type { ShiftPattern } from "@/domain/schedule";
import { useFormat } from "@/i18n/use-format";
import { useServices } from "@/platform/services-context";
import { Card, CardAction } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { SegmentedControl } from "@/ui/segmented-control";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { FailureRow } from "./failure-row";
import { describeBreaks, describeWeekdays, formatShiftTimes } from "./shift-display";
import { createShiftDraft } from "./shift-drafts";
import { applyShiftPreset, findShiftPreset, SHIFT_PRESETS } from "./shift-presets";
import { ShiftSheet } from "./shift-sheet";
import { getShiftColor, ShiftTimeline } from "./shift-timeline";
import type { SetupFormState } from "./use-setup-form";

interface ShiftsCardProps {
  readonly state: SetupFormState;
  readonly hint?: string;
}

export function ShiftsCard({ state, hint }: ShiftsCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { crypto } = useServices();
  const [editedShift, setEditedShift] = useState<ShiftPattern>();
  const { form, updateForm, failures } = state;
  const { shifts } = form;
  const defaultsContext = { t, createId: () => crypto.createId() };

  function applyShifts(changedShifts: readonly ShiftPattern[]): void {
    updateForm({ shifts: changedShifts });
    setEditedShift(undefined);
  }

  return (
    <Card
      isFlush
      title={t("setup.shifts.title")}
      style={{ flexGrow: 1 }}
      trailing={
        shifts.length < MAX_SHIFT_COUNT && (
          <CardAction
            icon={Add01Icon}
            label={t("setup.shifts.add")}
            onPress={() => setEditedShift(createShiftDraft(crypto.createId(), shifts))}
          />
        )
      }
    >
      <Column padding="lg" gap="lg">
        <SegmentedControl
          label={t("setup.shifts.presets")}
          options={SHIFT_PRESETS.map((value) => ({
            value,
            label: t(`setup.shifts.preset.${value}`),
          }))}
          value={findShiftPreset(shifts) ?? null}
          onChange={(preset) => applyShifts(applyShiftPreset(preset, shifts, defaultsContext))}
        />
        <ShiftTimeline shifts={shifts} />
        {hint !== undefined && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {shifts.length === 0 && <Notice isFlush tone="warning" message={t("setup.shifts.none")} />}
      {shifts.map((shift, index) => (
        <Fragment key={shift.id}>
          <ListRow
            hasDivider
            dotColor={getShiftColor(index)}
            title={shift.name}
            subtitle={`${describeWeekdays(shift.weekdays, t, format)} · ${describeBreaks(shift, t)}`}
            value={formatShiftTimes(shift)}
            onPress={() => setEditedShift(shift)}
          />
          <FailureRow failures={failures} field={`shifts.${shift.id}`} />
        </Fragment>
      ))}
      {editedShift && (
        <ShiftSheet
          shift={editedShift}
          shifts={shifts}
          onApply={(shift) => applyShifts(upsertById(shifts, shift))}
          onDelete={() => applyShifts(removeById(shifts, editedShift.id))}
          onClose={() => setEditedShift(undefined)}
        />
      )}
    </Card>
  );
}
