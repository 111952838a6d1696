import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import type { Format } from "@/i18n/format";
import { useFormat } from "@/i18n/use-format";
import { Column } from "@/ui/stack";
import { TextField } from "@/ui/text-field";

import { type CycleInput, getPiecesPerHour, parseCycleInput } from "./cycle-input";
import { CycleUnitButton } from "./cycle-unit-button";

interface CycleFieldProps {
  readonly value: CycleInput;
  readonly onChange: (value: CycleInput) => void;
  readonly failures: readonly Failure[];
  readonly style?: StyleProp<ViewStyle>;
}

/** Restates the input in the other unit, so that a misread number is visible. */
function getCycleHint(input: CycleInput, t: TFunction, { formatNumber }: Format): string {
  const cycleSec = parseCycleInput(input);
  if (!cycleSec.ok) return t("setup.cycle.hint");
  const pieces = formatNumber(getPiecesPerHour(cycleSec.value));
  if (input.unit === "secondsPerPiece") return t("setup.cycle.rate", { pieces });
  const seconds = formatNumber(cycleSec.value, 3);
  return `${t("setup.cycle.perPiece", { seconds })} · ${t("setup.cycle.perHour", { pieces })}`;
}

export function CycleField({ value, onChange, failures, style }: CycleFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { describeField } = useFailureText();
  const hint = getCycleHint(value, t, format);
  const hasPiecesPerCycle = value.unit === "secondsPerCycle";
  return (
    <Column gap="lg" style={style}>
      <TextField
        label={t(`setup.cycle.label.${value.unit}`)}
        inputMode="decimal"
        value={value.valueText}
        onChangeText={(valueText) => onChange({ ...value, valueText })}
        hint={hasPiecesPerCycle ? undefined : hint}
        error={describeField(failures, "idealCycleSec")}
        trailing={
          <CycleUnitButton value={value.unit} onChange={(unit) => onChange({ ...value, unit })} />
        }
      />
      {hasPiecesPerCycle && (
        <TextField
          label={t("setup.cycle.piecesPerCycle")}
          inputMode="numeric"
          value={value.piecesPerCycleText}
          onChangeText={(piecesPerCycleText) => onChange({ ...value, piecesPerCycleText })}
          hint={hint}
          error={describeField(failures, "piecesPerCycle")}
        />
      )}
    </Column>
  );
}
