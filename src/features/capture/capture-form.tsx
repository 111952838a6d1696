import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { type ReactElement, useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { findCaptureBlocker } from "@/domain/capture";
import type { Interval } from "@/domain/day-record";
import { getShiftName } from "@/domain/machine";
import { toLocalDay } from "@/domain/time";
import { useFormat } from "@/i18n/use-format";
import type { CaptureSource } from "@/store/capture-reads";
import { listDueIntervals, listPlantDueIntervals } from "@/store/due-intervals";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Screen } from "@/ui/screen";
import { SwitchRow } from "@/ui/switch-row";
import { useDiscardGuard } from "@/ui/use-discard-guard";

import { BlockedCapture } from "./blocked-capture";
import { CaptureBody, type CaptureSection, useIsCaptureBodyFixed } from "./capture-body";
import { createDraftState, isDraftChanged, reduceDraft } from "./capture-draft";
import { closeCapture, showInterval } from "./capture-navigation";
import { buildCapturePreview } from "./capture-preview";
import { listRemainingIntervals } from "./capture-queue";
import { getIntervalLabel } from "./interval-label";
import { IntervalMenu } from "./interval-menu";
import { useCaptureSave } from "./use-capture-save";

/** From this window width, the header has room for the switch beside the buttons. */
const MIN_HEADER_SWITCH_WIDTH = 1200;

interface CaptureFormProps {
  readonly source: CaptureSource;
  readonly isPlantQueue: boolean;
}

function useRemainingIntervals({ source, isPlantQueue }: CaptureFormProps): Interval[] {
  const { interval } = source.captureContext;
  const nowMs = useNowMs();
  const machines = useAppState((state) => state.machines);
  const machineStateById = useAppState((state) => state.machineStateById);
  const dueIntervals = isPlantQueue
    ? listPlantDueIntervals({ machines, machineStateById, nowMs })
    : listDueIntervals(machineStateById[interval.machineId], nowMs);
  return listRemainingIntervals(interval, source.record, dueIntervals, nowMs);
}

function useCaptureTitles({ captureContext }: CaptureSource): { title: string; subtitle: string } {
  const { interval, machine, nowMs } = captureContext;
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const shifts = useAppState((state) => state.shifts);
  const label = getIntervalLabel(interval, format, t).text;
  const planned = t("capture.planned", { minutes: format.formatMinutes(interval.plannedMin) });
  if (isPhone) {
    const isToday = interval.start.startsWith(toLocalDay(nowMs));
    const days = isToday ? [] : [format.formatDay(interval.start)];
    return { title: label, subtitle: [machine.name, ...days, planned].join(" · ") };
  }
  const details = [format.formatDay(interval.start), getShiftName(shifts, interval), planned];
  return { title: `${label} · ${machine.name}`, subtitle: details.join(" · ") };
}

export function CaptureForm({ source, isPlantQueue }: CaptureFormProps): ReactElement {
  const { captureContext } = source;
  const { interval } = captureContext;
  const { t } = useTranslation();
  const { isPhone, textWidth } = useLayout();
  const isBodyFixed = useIsCaptureBodyFixed();
  const titles = useCaptureTitles(source);
  const remainingIntervals = useRemainingIntervals({ source, isPlantQueue });
  const [state, dispatch] = useReducer(reduceDraft, source, createDraftState);
  const [section, setSection] = useState<CaptureSection>("pieces");
  const isDirty = isDraftChanged(state);
  const leave = useDiscardGuard(isDirty);
  const preview = buildCapturePreview(captureContext, state.draft);
  const { save, isSaving, failures } = useCaptureSave({
    interval,
    draft: state.draft,
    preview,
    onPiecesRejected: () => {
      setSection("pieces");
      dispatch({ type: "focus", target: { field: "goodPcs" } });
    },
  });

  const menu = (
    <IntervalMenu
      source={source}
      isDirty={isDirty}
      onCleared={(cleared) => dispatch({ type: "reset", interval: cleared })}
    />
  );
  const blocker = findCaptureBlocker(captureContext);
  if (blocker !== null) {
    return (
      <Screen {...titles} leading="close" trailing={menu}>
        <BlockedCapture blocker={blocker} machine={captureContext.machine} />
      </Screen>
    );
  }

  const [nextInterval] = remainingIntervals;
  const isSwitchInHeader = textWidth >= MIN_HEADER_SWITCH_WIDTH;
  const plannedOffSwitch = (
    <SwitchRow
      label={t("common.noProductionPlanned")}
      value={state.draft.isPlannedOff}
      isInset={isSwitchInHeader}
      onChange={(isPlannedOff) => dispatch({ type: "change", changes: { isPlannedOff } })}
    />
  );
  const actions = (
    <>
      {isSwitchInHeader && plannedOffSwitch}
      <Button
        label={t("common.save")}
        size="large"
        variant={nextInterval ? "outline" : "filled"}
        icon={nextInterval ? undefined : Tick02Icon}
        isExpanded={isPhone && !nextInterval}
        style={!isPhone && !nextInterval && styles.soleButton}
        isDisabled={isSaving}
        onPress={() => save(() => leave(() => closeCapture(interval.machineId)))}
      />
      {nextInterval && (
        <Button
          label={t("capture.saveAndNext", { remaining: remainingIntervals.length })}
          size="large"
          variant="filled"
          icon={isPhone ? undefined : Tick02Icon}
          isExpanded={isPhone}
          isDisabled={isSaving}
          onPress={() => save(() => leave(() => showInterval(nextInterval)))}
        />
      )}
    </>
  );

  return (
    <Screen
      {...titles}
      isSingleLine
      leading="close"
      actions={actions}
      trailing={menu}
      body={isBodyFixed ? "fixed" : "scroll"}
    >
      <CaptureBody
        captureContext={captureContext}
        state={state}
        dispatch={dispatch}
        preview={preview}
        failures={failures}
        section={section}
        onSectionChange={setSection}
        plannedOffSwitch={isSwitchInHeader ? undefined : plannedOffSwitch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ soleButton: { paddingHorizontal: spacing.xxxl } });
