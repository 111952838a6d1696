import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { Column, Row } from "@/ui/stack";

import type { DraftDispatch, DraftState, PieceField } from "./capture-draft";
import type { CapturePreview } from "./capture-preview";
import { NumberDisplay, type NumberDisplayProps } from "./number-display";

export interface PieceFieldsProps {
  readonly state: DraftState;
  readonly dispatch: DraftDispatch;
  readonly preview: CapturePreview;
  readonly failures: readonly Failure[];
  /** Puts the fields one above the other, for a keypad beside them. */
  readonly isStacked?: boolean;
}

export function PieceFields(props: PieceFieldsProps): ReactElement {
  const { state, dispatch, preview, failures, isStacked = false } = props;
  const { t } = useTranslation();
  const { formatInteger, formatMinutes } = useFormat();
  const { describeField } = useFailureText();
  const scrapMin = preview.totals.idealMin - preview.totals.goodIdealMin;

  function getFieldProps(field: PieceField): Omit<NumberDisplayProps, "label"> {
    return {
      value: state.draft[field],
      error: describeField(failures, field),
      isCentered: isStacked,
      isActive: state.target.field === field,
      onPress: () => dispatch({ type: "focus", target: { field } }),
    };
  }

  const Stack = isStacked ? Column : Row;
  return (
    <Stack gap="md" align="stretch" flex={isStacked ? 1 : undefined}>
      <NumberDisplay
        {...getFieldProps("goodPcs")}
        label={t("common.good")}
        caption={t("capture.pieces.possible", { pieces: formatInteger(preview.possiblePcs) })}
        captionTone={preview.isPlausible ? "secondary" : "warning"}
      />
      <NumberDisplay
        {...getFieldProps("scrapPcs")}
        label={t("common.scrap")}
        placeholder="0"
        caption={
          scrapMin >= 1 ? t("capture.pieces.scrapTime", { minutes: formatMinutes(scrapMin) }) : ""
        }
      />
    </Stack>
  );
}
