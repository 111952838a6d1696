import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Reliability } from "@/domain/reliability";
import { NO_VALUE } from "@/i18n/number-format";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { InfoButton } from "@/ui/info-button";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { useDisplayContext } from "./use-display-context";

export function ReliabilityCard({
  reliability,
}: {
  readonly reliability: Reliability;
}): ReactElement {
  const { t, format } = useDisplayContext();
  const { breakdownCount, mttrMin, mtbfMin } = reliability;
  const formatMean = (minutes: number | null): string =>
    minutes === null ? NO_VALUE : format.formatDuration(minutes);
  const figures = [
    { label: t("common.breakdowns"), value: format.formatInteger(breakdownCount) },
    { label: t("evaluation.reliability.mttr"), value: formatMean(mttrMin) },
    { label: t("evaluation.reliability.mtbf"), value: formatMean(mtbfMin) },
  ];
  const title = t("evaluation.reliability.title");
  const terms = (["mttr", "mtbf"] as const).map((term) => ({
    name: t(`evaluation.reliability.${term}Name`),
    explanation: t(`evaluation.reliability.${term}Explanation`),
  }));
  return (
    <Card
      title={title}
      trailing={
        <View style={styles.info}>
          <InfoButton
            title={title}
            message={t("evaluation.reliability.explanation")}
            terms={terms}
          />
        </View>
      }
    >
      <Row gap="md" align="flex-start" justify="space-between" isWrapping>
        {figures.map(({ label, value }) => (
          <Column key={label} gap="xxs" accessible role="group" aria-label={`${label}, ${value}`}>
            <Text variant="small" tone="secondary">
              {label}
            </Text>
            <Text variant="heading" isTabular>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ info: { marginRight: -spacing.md } });
