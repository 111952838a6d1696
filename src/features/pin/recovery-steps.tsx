import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

const STEPS = ["backup", "reinstall", "restore"] as const;

/** The way past a forgotten or unreadable PIN. */
export function RecoverySteps(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {STEPS.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Text weight="medium" isTabular>{`${index + 1}.`}</Text>
          <Column flex={1}>
            <Text>{t(`pin.forgotten.${step}`)}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
