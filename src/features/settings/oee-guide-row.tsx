import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { calculateOee } from "@/domain/oee";
import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { Divider } from "@/ui/divider";
import { ListRow } from "@/ui/list-row";
import { Meter } from "@/ui/meter";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

// The hour that `settings.oeeGuide.example` describes.
const EXAMPLE = calculateOee({ plannedMin: 60, downMin: 10, idealMin: 45, goodIdealMin: 42 });

const FACTORS = ["availability", "performance", "quality", "oee"] as const;

export function OeeGuideRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={InformationCircleIcon}
        title={t("settings.oeeGuide.title")}
        subtitle={t("settings.oeeGuide.description")}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isOpen}
        onClose={closeDialog}
        title={t("settings.oeeGuide.title")}
        message={t("common.explanation.oee")}
        actions={<Button label={t("common.close")} isExpanded onPress={closeDialog} />}
      >
        <Divider />
        <Text>{t("settings.oeeGuide.example")}</Text>
        {FACTORS.map((factor) => (
          <ExampleFactor key={factor} factor={factor} />
        ))}
      </Dialog>
    </>
  );
}

function ExampleFactor({ factor }: { readonly factor: (typeof FACTORS)[number] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const ratio = EXAMPLE[factor];
  return (
    <Column accessible gap="xs">
      <Row justify="space-between">
        <Text weight="medium">{t(`common.${factor}`)}</Text>
        <Text weight="medium" isTabular>
          {formatPercent(ratio)}
        </Text>
      </Row>
      <Meter ratio={ratio ?? 0} color={factor === "oee" ? colors.success.fill : colors.primary} />
      <Text variant="small" tone="secondary">
        {t(`settings.oeeGuide.${factor}`)}
      </Text>
    </Column>
  );
}
