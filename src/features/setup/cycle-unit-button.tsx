import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing, touchTargets } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { OptionSheet } from "@/ui/option-sheet";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { CYCLE_UNITS, type CycleInput } from "./cycle-input";

interface CycleUnitButtonProps {
  readonly value: CycleInput["unit"];
  readonly onChange: (unit: CycleInput["unit"]) => void;
}

/** For `TextField.trailing`. */
export function CycleUnitButton({ value, onChange }: CycleUnitButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("setup.cycle.unitLabel");
  const unitName = t(`setup.cycle.unit.${value}`);
  return (
    <>
      <Touchable
        label={`${title}, ${unitName}`}
        feedback="fade"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="small" tone="secondary" numberOfLines={1} style={styles.unitName}>
          {unitName}
        </Text>
        <Icon icon={ArrowDown01Icon} size="small" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={CYCLE_UNITS.map((unit) => ({
          value: unit,
          label: t(`setup.cycle.unit.${unit}`),
          description: t(`setup.cycle.example.${unit}`),
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "70%",
    minHeight: touchTargets.regular,
    // Overlaps the field's border, so that the field stays as high as its neighbours.
    marginVertical: -1,
  },
  unitName: { flexShrink: 1 },
});
