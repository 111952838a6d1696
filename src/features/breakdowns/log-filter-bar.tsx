import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import FilterHorizontalIcon from "@hugeicons/core-free-icons/FilterHorizontalIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { BreakdownFilter } from "@/domain/breakdown-log";
import { useFormat } from "@/i18n/use-format";
import { useMachine } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { Chip, ChipBar } from "@/ui/chip";
import { SearchField } from "@/ui/search-field";
import { Column, Row } from "@/ui/stack";

import { LogFilterSheet } from "./log-filter-sheet";

interface LogFilterBarProps {
  readonly filter: BreakdownFilter;
  /** The restrictions that the user cannot remove. */
  readonly baseFilter: BreakdownFilter;
  readonly onChange: (filter: BreakdownFilter) => void;
}

/** The search field, the button for the filter sheet, and a chip that removes each active filter. */
export function LogFilterBar({ filter, baseFilter, onChange }: LogFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const machine = useMachine(filter.machineId ?? "");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatDays({ firstDay, lastDay }: BreakdownFilter): string | null {
    if (firstDay !== null && lastDay !== null) return formatDateRange(firstDay, lastDay);
    if (firstDay !== null) return t("breakdowns.log.fromDate", { date: formatDate(firstDay) });
    return lastDay === null ? null : t("breakdowns.log.toDate", { date: formatDate(lastDay) });
  }

  const machineName = machine?.name ?? t("failures.values.unknownMachine");
  const chips = [
    {
      name: filter.machineId === baseFilter.machineId ? null : machineName,
      removal: { machineId: null },
    },
    { name: filter.reasonName, removal: { reasonName: null } },
    { name: formatDays(filter), removal: { firstDay: null, lastDay: null } },
  ].flatMap(({ name, removal }) => (name === null ? [] : [{ name, removal }]));

  return (
    <Column gap="sm">
      <Row gap="sm">
        <SearchField
          label={t("breakdowns.log.search")}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
          style={{ flex: 1 }}
        />
        <Button
          label={t("breakdowns.log.filter")}
          icon={FilterHorizontalIcon}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {chips.length > 0 && (
        <ChipBar>
          {chips.map(({ name, removal }, index) => (
            <Chip
              key={index}
              label={name}
              icon={Cancel01Icon}
              accessibilityLabel={t("breakdowns.log.removeFilter", { name })}
              onPress={() => onChange({ ...filter, ...removal })}
            />
          ))}
        </ChipBar>
      )}
      {isSheetOpen && (
        <LogFilterSheet
          initialFilter={filter}
          baseFilter={baseFilter}
          onClose={() => setIsSheetOpen(false)}
          onApply={(nextFilter) => {
            setIsSheetOpen(false);
            onChange(nextFilter);
          }}
        />
      )}
    </Column>
  );
}
