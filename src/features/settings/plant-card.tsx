import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "@/store/store-hooks";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";

const PIN_TONES = { set: "success", unset: "neutral", unreadable: "warning" } as const;

export function PlantCard(): ReactElement {
  const { t } = useTranslation();
  const pinStatus = useAppState((state) => state.pinStatus);
  const archivedCount = useAppState(
    (state) => state.machines.filter(({ archived }) => archived).length,
  );
  const pinStatusText = t(`settings.pin.${pinStatus}`);
  return (
    <Card title={t("settings.plant")} isFlush>
      <ListRow
        icon={SquareLock02Icon}
        title={t("pin.title")}
        subtitle={t("settings.pin.description")}
        accessibilityLabel={`${t("pin.title")}, ${pinStatusText}`}
        trailing={<Badge label={pinStatusText} tone={PIN_TONES[pinStatus]} />}
        onPress={() => router.push("/settings/pin")}
      />
      <ListRow
        icon={Calendar03Icon}
        title={t("settings.calendar.title")}
        subtitle={t("settings.calendar.description")}
        hasDivider
        onPress={() => router.push("/calendar")}
      />
      <ListRow
        icon={Archive02Icon}
        title={t("settings.archive.title")}
        subtitle={
          archivedCount === 0
            ? t("settings.archive.empty")
            : t("settings.archive.machineCount", { count: archivedCount })
        }
        hasDivider
        onPress={() => router.push("/archive")}
      />
    </Card>
  );
}
