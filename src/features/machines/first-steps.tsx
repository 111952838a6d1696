import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Column, Row } from "@/ui/stack";

const STEPS = [
  { key: "capture", icon: PencilEdit02Icon },
  { key: "evaluate", icon: ChartColumnIcon },
  { key: "improve", icon: Task01Icon },
] as const;

/** Explains the app's workflow before the first machine exists. */
export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const Stack = hasTwoPanes ? Row : Column;
  return (
    <Card isFlush>
      <Stack
        align={hasTwoPanes ? "flex-start" : "stretch"}
        padding={hasTwoPanes ? "sm" : undefined}
      >
        {STEPS.map(({ key, icon }, index) => (
          <Column key={key} flex={hasTwoPanes ? 1 : undefined}>
            <ListRow
              icon={icon}
              title={t(`machines.firstSteps.${key}.title`)}
              subtitle={t(`machines.firstSteps.${key}.message`)}
              hasDivider={!hasTwoPanes && index > 0}
            />
          </Column>
        ))}
      </Stack>
    </Card>
  );
}
