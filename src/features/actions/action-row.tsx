import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Action } from "@/domain/action";
import { useFormat } from "@/i18n/use-format";
import { useAppState, useMachine, useNowMs } from "@/store/store-hooks";
import { useTheme } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { Row } from "@/ui/stack";
import { StatusLabel } from "@/ui/status-label";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { getStatusDisplay } from "./action-status";

interface ActionRowProps {
  readonly action: Action;
  readonly onPress: () => void;
  /** For a list of one machine's actions. */
  readonly isMachineHidden?: boolean;
  readonly isSelected?: boolean;
  /** Draws a line above the row. */
  readonly hasDivider?: boolean;
}

export function ActionRow({
  action,
  onPress,
  isMachineHidden = false,
  isSelected = false,
  hasDivider = false,
}: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayMonth, formatPercent } = useFormat();
  const machine = useMachine(action.machineId);
  const reason = useAppState((state) => state.lossReasons.find(({ id }) => id === action.reasonId));
  const status = getStatusDisplay(action, useNowMs(), t);
  const machineName = isMachineHidden ? undefined : machine?.name;
  const subtitle = [reason?.name, machineName, action.owner].filter(Boolean).join(" · ");
  const progressText = formatPercent(action.progressPct / 100, 0);
  const dueText = t("actions.row.due", { date: formatDayMonth(action.dueDate) });

  return (
    <Touchable
      label={[action.title, subtitle, status.label, dueText, progressText].join(", ")}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.row,
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
        isSelected && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Row gap="md" align="baseline">
        <Text weight="medium" style={styles.title}>
          {action.title}
        </Text>
        <Text variant="small" tone="secondary" isTabular>
          {progressText}
        </Text>
      </Row>
      <Text variant="small" tone="secondary">
        {subtitle}
      </Text>
      <Row gap="md" justify="space-between">
        <StatusLabel label={status.label} tone={status.tone} />
        <Text variant="small" tone={status.tone === "danger" ? "danger" : "secondary"}>
          {dueText}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.lg },
  title: { flex: 1 },
});
