import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import Factory01Icon from "@hugeicons/core-free-icons/Factory01Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/ui/list-row";

const SCOPES = [
  { name: "setup", icon: Factory01Icon },
  { name: "intervals", icon: ChartColumnIcon },
  { name: "breakdowns", icon: Wrench01Icon },
  { name: "actions", icon: Task01Icon },
] as const;

/** The kinds of data that a backup holds and that "Delete all data" removes. */
export function DataScopeRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {SCOPES.map(({ name, icon }, index) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`backup.scope.${name}`)}
          subtitle={t(`backup.scope.${name}Detail`)}
          hasDivider={index > 0}
        />
      ))}
    </>
  );
}
