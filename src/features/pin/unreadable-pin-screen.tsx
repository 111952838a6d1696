import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";

import { RecoverySteps } from "./recovery-steps";

export function UnreadablePinScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("pin.title")} leading="close" isNarrow>
      <Notice
        tone="warning"
        title={t("pin.unreadable.title")}
        message={t("pin.unreadable.message")}
      />
      <Card title={t("backup.recovery.title")} subtitle={t("pin.forgotten.message")}>
        <RecoverySteps />
        <Button
          variant="filled"
          size="large"
          label={t("backup.create.action")}
          onPress={() => router.replace("/settings/backup")}
        />
      </Card>
    </Screen>
  );
}
