import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BreakdownFilter } from "@/domain/breakdown-log";
import { addDays, toLocalDay } from "@/domain/time";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { DateField } from "@/ui/date-field";
import { SelectField } from "@/ui/select-field";
import { Sheet } from "@/ui/sheet";
import { Row } from "@/ui/stack";

import { listFilterReasons, selectFilterMachine } from "./log-filter";

/** The option for no restriction. No id or trimmed name consists of a space. */
const ALL = " ";
const QUICK_DAY_COUNTS = [7, 30];
const MIN_DATE_FIELD_WIDTH = 150;

interface LogFilterSheetProps {
  readonly initialFilter: BreakdownFilter;
  /** What "Reset" applies. If it names a machine, the sheet offers no other. */
  readonly baseFilter: BreakdownFilter;
  readonly onApply: (filter: BreakdownFilter) => void;
  readonly onClose: () => void;
}

/** The sheet is open while it is mounted. */
export function LogFilterSheet(props: LogFilterSheetProps): ReactElement {
  const { initialFilter, baseFilter, onApply, onClose } = props;
  const { t } = useTranslation();
  const machines = useAppState((state) => state.machines);
  const reasons = useAppState((state) => state.lossReasons);
  const today = toLocalDay(useNowMs());
  const [filter, setFilter] = useState(initialFilter);
  const quickRanges = [
    { label: t("common.today"), firstDay: today },
    ...QUICK_DAY_COUNTS.map((count) => ({
      label: t("breakdowns.log.lastDays", { count }),
      firstDay: addDays(today, 1 - count),
    })),
  ];

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("breakdowns.log.filter")}
      footer={
        <>
          <Button
            label={t("breakdowns.log.reset")}
            size="large"
            onPress={() => onApply({ ...baseFilter, searchText: filter.searchText })}
          />
          <Button
            label={t("breakdowns.log.apply")}
            variant="filled"
            size="large"
            isExpanded
            onPress={() => onApply(filter)}
          />
        </>
      }
    >
      {baseFilter.machineId === null && (
        <SelectField
          label={t("common.machine")}
          options={[
            { value: ALL, label: t("common.allMachines") },
            ...machines.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.machineId ?? ALL}
          onChange={(id) => setFilter(selectFilterMachine(filter, id === ALL ? null : id, reasons))}
        />
      )}
      <SelectField
        label={t("common.lossReason")}
        options={[
          { value: ALL, label: t("breakdowns.log.allReasons") },
          ...listFilterReasons(reasons, filter.machineId).map(({ name, colour }) => ({
            value: name,
            label: name,
            dotColor: colour,
          })),
        ]}
        value={filter.reasonName ?? ALL}
        onChange={(name) => setFilter({ ...filter, reasonName: name === ALL ? null : name })}
      />
      <Row gap="md" align="flex-start" isWrapping>
        <DateField
          label={t("breakdowns.log.from")}
          placeholder={t("breakdowns.log.anyDate")}
          value={filter.firstDay}
          maxDay={filter.lastDay ?? today}
          onChange={(firstDay) => setFilter({ ...filter, firstDay })}
          style={styles.dateField}
        />
        <DateField
          label={t("breakdowns.log.to")}
          placeholder={t("breakdowns.log.anyDate")}
          value={filter.lastDay}
          minDay={filter.firstDay ?? undefined}
          onChange={(lastDay) => setFilter({ ...filter, lastDay })}
          style={styles.dateField}
        />
      </Row>
      <Row gap="sm" isWrapping>
        {quickRanges.map(({ label, firstDay }) => {
          const isSelected = filter.firstDay === firstDay && filter.lastDay === today;
          const range = isSelected
            ? { firstDay: null, lastDay: null }
            : { firstDay, lastDay: today };
          return (
            <Chip
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() => setFilter({ ...filter, ...range })}
            />
          );
        })}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_DATE_FIELD_WIDTH },
});
