import WifiOff01Icon from "@hugeicons/core-free-icons/WifiOff01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services-context";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

import { OeeGuideRow } from "./oee-guide-row";

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const version = (
    <Text tone="secondary" isTabular>
      {t("settings.version", { version: device.appVersion })}
    </Text>
  );
  return (
    <Card title={t("shell.appName")} trailing={version} isFlush>
      <OeeGuideRow />
      <ListRow
        icon={WifiOff01Icon}
        title={t("settings.offline.title")}
        subtitle={t("settings.offline.description")}
        hasDivider
      />
    </Card>
  );
}
