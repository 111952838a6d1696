import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Action, ACTION_STATUSES, type ActionStatus } from "@/domain/action";
import { useFormat } from "@/i18n/use-format";
import { Chip, ChipBar } from "@/ui/chip";

import { filterActionsByStatus } from "./action-filter";

interface StatusChipsProps {
  readonly actions: readonly Action[];
  readonly value: ActionStatus | null;
  readonly onChange: (status: ActionStatus | null) => void;
}

export function StatusChips({ actions, value, onChange }: StatusChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  return (
    <ChipBar>
      {[null, ...ACTION_STATUSES].map((status) => {
        const name = t(status === null ? "common.all" : `actions.status.${status}`);
        const actionCount = filterActionsByStatus(actions, status).length;
        return (
          <Chip
            key={name}
            label={`${name} ${formatInteger(actionCount)}`}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        );
      })}
    </ChipBar>
  );
}
