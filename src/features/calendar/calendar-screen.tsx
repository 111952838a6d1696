import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import AddCircleIcon from "@hugeicons/core-free-icons/AddCircleIcon";
import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import UnavailableIcon from "@hugeicons/core-free-icons/UnavailableIcon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ExtraShift } from "@/domain/calendar";
import { getPeriod } from "@/domain/period";
import { toLocalDay } from "@/domain/time";
import { FailureState } from "@/features/failures/failure-state";
import { ALL_MACHINES, listMachineOptions, toMachineId } from "@/features/machines/machine-options";
import { useServices } from "@/platform/services-context";
import { readCalendar } from "@/store/calendar-reads";
import type { ClosureInput } from "@/store/closure-commands";
import { useAppState } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { SelectButton } from "@/ui/select-button";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { TwoPane } from "@/ui/two-pane";

import { ClosureSheet } from "./closure-sheet";
import { DayCard } from "./day-card";
import { EntriesCard } from "./entries-card";
import { ExtraShiftSheet } from "./extra-shift-sheet";
import { MonthCard } from "./month-card";

const MONTH_PANE_RATIO = 0.63;
const DEFAULT_EXTRA_SHIFT_TIMES = { start: "06:00", end: "14:00" };

interface CalendarScreenProps {
  /** An unknown id shows all machines. */
  readonly initialMachineId: string | undefined;
}

export function CalendarScreen({ initialMachineId }: CalendarScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone, hasTwoPanes } = useLayout();
  const { crypto } = useServices();
  const today = useAppState(({ nowMs }) => toLocalDay(nowMs));
  const shifts = useAppState((state) => state.shifts);
  const machines = useAppState((state) => state.machines).filter(({ archived }) => !archived);
  const query = useQuery(readCalendar, null);
  const [requestedMachineId, setRequestedMachineId] = useState(initialMachineId ?? null);
  const [selectedDay, setSelectedDay] = useState(today);
  const [newClosure, setNewClosure] = useState<ClosureInput>();
  const [newExtraShift, setNewExtraShift] = useState<ExtraShift>();
  if (machines.length === 0) return <EmptyCalendarScreen />;

  const machine = machines.find(({ id }) => id === requestedMachineId);
  const machineId = machine?.id ?? null;
  const scope =
    query.status === "ready"
      ? { calendar: query.value, machines: machine ? [machine] : machines, shifts }
      : undefined;

  function openClosureSheet(): void {
    const days = { firstDay: selectedDay, lastDay: selectedDay };
    setNewClosure({ id: crypto.createId(), machineId, ...days, shiftName: null, note: "" });
  }

  function openExtraShiftSheet(): void {
    const fields = { machineId, productionDay: selectedDay, name: t("calendar.extraShift") };
    setNewExtraShift({ id: crypto.createId(), ...fields, ...DEFAULT_EXTRA_SHIFT_TIMES });
  }

  function closeSheetAtDay(day: string): void {
    setSelectedDay(day);
    setNewClosure(undefined);
    setNewExtraShift(undefined);
  }

  const machineFilter = machines.length > 1 && (
    <SelectButton
      label={t("common.machine")}
      options={listMachineOptions(machines, t)}
      value={machineId ?? ALL_MACHINES}
      onChange={(value) => setRequestedMachineId(toMachineId(value))}
    />
  );
  return (
    <Screen
      title={t("calendar.title")}
      subtitle={t("calendar.subtitle")}
      leading="back"
      actions={
        scope && (
          <>
            {hasTwoPanes && machineFilter}
            <Button
              size="large"
              isExpanded={isPhone}
              icon={isPhone ? undefined : AddCircleIcon}
              label={t("calendar.extraShift")}
              onPress={openExtraShiftSheet}
            />
            <Button
              variant="filled"
              size="large"
              isExpanded={isPhone}
              icon={isPhone ? undefined : UnavailableIcon}
              label={t("calendar.noProduction")}
              onPress={openClosureSheet}
            />
          </>
        )
      }
    >
      {!hasTwoPanes && machineFilter}
      {query.status === "loading" && (
        <SkeletonGroup>
          <SkeletonCard rowCount={6} />
        </SkeletonGroup>
      )}
      {query.status === "failed" && <FailureState failure={query.failure} onRetry={query.retry} />}
      {scope && (
        <TwoPane
          startRatio={MONTH_PANE_RATIO}
          start={
            <MonthCard
              scope={scope}
              today={today}
              selectedDay={selectedDay}
              onSelectDay={setSelectedDay}
            />
          }
          end={
            <>
              <DayCard scope={scope} day={selectedDay} />
              <EntriesCard scope={scope} month={getPeriod("month", selectedDay)} />
            </>
          }
        />
      )}
      {newClosure && (
        <ClosureSheet
          initialClosure={newClosure}
          machines={machines}
          onSaved={closeSheetAtDay}
          onClose={() => setNewClosure(undefined)}
        />
      )}
      {newExtraShift && (
        <ExtraShiftSheet
          initialShift={newExtraShift}
          machines={machines}
          onSaved={closeSheetAtDay}
          onClose={() => setNewExtraShift(undefined)}
        />
      )}
    </Screen>
  );
}

function EmptyCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("calendar.title")} leading="back">
      <EmptyState
        icon={Calendar03Icon}
        title={t("common.noMachines")}
        message={t("calendar.noMachinesMessage")}
      >
        <Button
          variant="filled"
          size="large"
          icon={Add01Icon}
          label={t("common.addMachine")}
          onPress={() => router.push("/machines/new")}
        />
      </EmptyState>
    </Screen>
  );
}
