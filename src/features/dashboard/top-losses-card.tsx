import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { rankLosses } from "@/domain/pareto";
import type { Totals } from "@/domain/totals";
import { getEvaluationHref } from "@/features/evaluation/evaluation-href";
import { useFormat } from "@/i18n/use-format";
import type { ShiftDetail } from "@/store/dashboard-reads";
import { useAppState } from "@/store/store-hooks";
import { Card, CardAction } from "@/ui/card";
import { Dot } from "@/ui/dot";
import { Icon } from "@/ui/icon";
import { Meter } from "@/ui/meter";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

const TOP_LOSS_COUNT = 4;

interface TopLossesCardProps {
  readonly machineId: string;
  readonly shift: ShiftDetail;
  readonly totals: Totals;
}

export function TopLossesCard({ machineId, shift, totals }: TopLossesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const lossReasons = useAppState((state) => state.lossReasons);
  const losses = rankLosses(totals.lossMinByReasonId).slice(0, TOP_LOSS_COUNT);
  const largestMin = losses[0]?.minutes ?? 0;

  function openPareto(): void {
    const day = shift.productionDay;
    router.navigate(getEvaluationHref(machineId, { view: "pareto", periodKind: "day", day }));
  }

  return (
    <Card
      title={t("dashboard.losses.title")}
      trailing={
        <CardAction
          label={t("dashboard.losses.pareto")}
          trailingIcon={ArrowRight01Icon}
          onPress={openPareto}
        />
      }
      style={styles.growing}
    >
      {losses.length === 0 && (
        <Column gap="sm" align="center" justify="center" style={styles.growing}>
          <Icon icon={ChartColumnIcon} size="large" tone="secondary" />
          <Text variant="small" tone="secondary" align="center">
            {t("dashboard.losses.empty")}
          </Text>
        </Column>
      )}
      <Column gap="sm">
        {losses.map(({ reasonId, minutes }) => {
          const reason = lossReasons.find(({ id }) => id === reasonId);
          if (reason === undefined) return null;
          const duration = formatDuration(minutes);
          return (
            <Column
              key={reasonId}
              accessible
              role="group"
              aria-label={`${reason.name}, ${duration}`}
              gap="xs"
            >
              <Row gap="sm">
                <Dot color={reason.colour} />
                <Text variant="small" numberOfLines={1} style={styles.name}>
                  {reason.name}
                </Text>
                <Text variant="small" weight="medium" isTabular>
                  {duration}
                </Text>
              </Row>
              <Meter ratio={minutes / largestMin} color={reason.colour} hasTrack={false} />
            </Column>
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 }, name: { flex: 1 } });
