import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { calculateOee } from "@/domain/oee";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useFormat } from "@/i18n/use-format";
import { Notice } from "@/ui/notice";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";

import { LabelledProgress } from "./labelled-progress";
import type { PreviewState } from "./use-correction-preview";

/** The number of intervals that a correction changes, and their OEE before and after. */
export function CorrectionFigures({ preview }: { readonly preview: PreviewState }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatPercent } = useFormat();
  const { describeFailure } = useFailureText();
  const { result, progressRatio } = preview;
  if (result === undefined) {
    return <LabelledProgress label={t("products.correction.calculating")} ratio={progressRatio} />;
  }
  if (!result.ok) return <Notice tone="danger" message={describeFailure(result.failure)} />;

  const { before, after } = result.value;
  if (before.capturedCount === 0) return <Notice message={t("products.correction.noIntervals")} />;
  const figures = [
    { label: t("common.intervals"), value: formatInteger(before.capturedCount) },
    {
      label: t("products.correction.oeeBefore"),
      value: formatPercent(calculateOee(before).oee, 1),
    },
    { label: t("products.correction.oeeAfter"), value: formatPercent(calculateOee(after).oee, 1) },
  ];
  return (
    <Row gap="md" justify="space-between" isWrapping>
      {figures.map(({ label, value }) => (
        <Column key={label} accessible role="group" aria-label={`${label}, ${value}`}>
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          <Text variant="title" isTabular>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
