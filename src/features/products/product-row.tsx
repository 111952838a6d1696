import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Product } from "@/domain/machine";
import { getPiecesPerHour } from "@/features/setup/cycle-input";
import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { useLayout } from "@/theme/use-layout";
import { Badge } from "@/ui/badge";
import { ListRow } from "@/ui/list-row";
import { Meter } from "@/ui/meter";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

interface ProductRowProps {
  readonly product: Product;
  readonly isCurrent: boolean;
  /** The shortest cycle time of the machine's products, whose speed bar is full. */
  readonly fastestCycleSec: number;
  readonly hasDivider: boolean;
  readonly onPress: () => void;
}

export function ProductRow({
  product,
  isCurrent,
  fastestCycleSec,
  hasDivider,
  onPress,
}: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const { hasTwoPanes } = useLayout();
  const { name, idealCycleSec, active } = product;
  const cycleText = t("setup.cycle.perPiece", { seconds: formatNumber(idealCycleSec, 3) });
  const pieces = formatNumber(getPiecesPerHour(idealCycleSec));
  const rateText = t("setup.cycle.perHour", { pieces });
  const speedText = `${cycleText} · ${rateText}`;
  const hasStatus = isCurrent || !active;
  const status = t(active ? "products.current" : "common.inactive");
  return (
    <ListRow
      title={name}
      subtitle={hasTwoPanes ? undefined : speedText}
      tone={active ? "primary" : "secondary"}
      accessibilityLabel={(hasStatus ? [name, speedText, status] : [name, speedText]).join(", ")}
      hasDivider={hasDivider}
      onPress={onPress}
      trailing={
        <>
          {hasStatus && <Badge label={status} tone={active ? "success" : "neutral"} />}
          {hasTwoPanes && (
            <Row gap="xl" style={styles.speed}>
              <Text isTabular align="right" style={styles.figure}>
                {cycleText}
              </Text>
              <Column flex={2}>
                <Meter
                  ratio={fastestCycleSec / idealCycleSec}
                  color={active ? colors.info.fill : colors.controlBorder}
                />
              </Column>
              <Text isTabular align="right" tone="secondary" style={styles.figure}>
                {rateText}
              </Text>
            </Row>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ speed: { width: "62%" }, figure: { flex: 1 } });
