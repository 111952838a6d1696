import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLayout } from "@/theme/use-layout";
import { Card } from "@/ui/card";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

const HINTS = ["format", "sums", "nightShift"] as const;

export function ExportHintsCard(): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  return (
    <Card title={t("export.hintsTitle")} style={hasTwoPanes && { flexGrow: 1 }}>
      {HINTS.map((hint) => (
        <Column key={hint}>
          <Text variant="small" weight="medium">
            {t(`export.hints.${hint}.title`)}
          </Text>
          <Text variant="small" tone="secondary">
            {t(`export.hints.${hint}.message`)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
