import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/i18n/use-format";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";
import { Dot } from "@/ui/dot";
import { Column, Row } from "@/ui/stack";
import { Stepper } from "@/ui/stepper";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";
import { useHaptic } from "@/ui/use-haptic";

import type { DraftDispatch } from "./capture-draft";
import type { ReasonPreview } from "./capture-preview";

interface ReasonRowProps extends ReasonPreview {
  /** Marks the row as the keypad's target. */
  readonly isActive: boolean;
  readonly typedText: string | undefined;
  readonly hasDivider: boolean;
  readonly dispatch: DraftDispatch;
}

// React Compiler memoizes the list of rows only as a whole, and every key press rebuilds that list.
export const ReasonRow = memo(function ReasonRow(props: ReasonRowProps): ReactElement {
  const { reason, breakdownMin, stepperMin, assignableMin, isActive, typedText, dispatch } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMinutes } = useFormat();
  const { isPhone } = useLayout();
  const reasonId = reason.id;
  const totalMin = breakdownMin + stepperMin;
  const details: string[] = [t(`common.${reason.category}`)];
  if (breakdownMin > 0) {
    details.push(t("capture.losses.fromBreakdown", { minutes: formatMinutes(breakdownMin) }));
  }
  if (!reason.active) details.push(t("common.inactive"));

  function setStepperMin(minutes: number): void {
    dispatch({ type: "setStepperMin", reasonId, minutes });
  }

  return (
    <View
      style={[
        styles.row,
        !isPhone && styles.tabletRow,
        props.hasDivider && { borderTopWidth: 1, borderColor: colors.border },
      ]}
    >
      <Row gap="md" flex={isPhone ? undefined : 1}>
        <Dot color={reason.colour} />
        <Column flex={1} style={isPhone && styles.phoneTexts}>
          <Text weight={totalMin > 0 ? "medium" : "regular"} style={styles.shrinking}>
            {reason.name}
          </Text>
          <Text variant="caption" tone="secondary" style={styles.shrinking}>
            {details.join(" · ")}
          </Text>
        </Column>
      </Row>
      <Row gap="md" justify="flex-end">
        {assignableMin > 0 && (
          <AssignButton
            minutes={assignableMin}
            reasonName={reason.name}
            onPress={() => setStepperMin(stepperMin + assignableMin)}
          />
        )}
        <Stepper
          label={reason.name}
          value={totalMin}
          valueText={typedText === "" ? undefined : typedText}
          min={breakdownMin}
          isValueActive={isActive}
          onChange={(minutes) => setStepperMin(minutes - breakdownMin)}
          onValuePress={() =>
            dispatch({ type: "focus", target: { field: "reason", reasonId, breakdownMin } })
          }
        />
      </Row>
    </View>
  );
});

interface AssignButtonProps {
  readonly minutes: number;
  readonly reasonName: string;
  readonly onPress: () => void;
}

function AssignButton({ minutes, reasonName, onPress }: AssignButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMinutes } = useFormat();
  const { isPhone } = useLayout();
  const playHaptic = useHaptic();
  return (
    <Touchable
      label={t("capture.losses.assign", { minutes: formatMinutes(minutes), reason: reasonName })}
      onPress={() => {
        playHaptic("tap");
        onPress();
      }}
      style={[styles.assignButton, isPhone && styles.growing, { borderColor: colors.warning.fill }]}
    >
      <Text weight="medium" tone="warning" isTabular>
        {`+${minutes}`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabletRow: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    paddingVertical: spacing.xs,
  },
  phoneTexts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1, maxWidth: "100%" },
  growing: { flexGrow: 1 },
  assignButton: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: touchTargets.large,
    height: touchTargets.large,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radii.control,
  },
});
