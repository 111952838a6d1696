import type { ReactElement } from "react";

import { NO_VALUE } from "@/i18n/number-format";
import type { TextTone } from "@/theme/colors";

import { Row } from "./stack";
import { Text } from "./text";

interface BigFigureProps {
  /** Names the figure for screen readers. */
  readonly label: string;
  /** "–" is drawn muted and without the unit. */
  readonly value: string;
  readonly unit?: string;
  readonly variant?: "display" | "figure";
  readonly tone?: TextTone;
}

export function BigFigure({
  label,
  value,
  unit = "",
  variant = "display",
  tone,
}: BigFigureProps): ReactElement {
  const hasValue = value !== NO_VALUE;
  const visibleUnit = hasValue ? unit : "";
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}, ${value}${visibleUnit}`}
      align="baseline"
      gap="xxs"
    >
      <Text variant={variant} tone={hasValue ? tone : "secondary"}>
        {value}
      </Text>
      {visibleUnit !== "" && (
        <Text variant="title" weight="regular" tone="secondary">
          {visibleUnit}
        </Text>
      )}
    </Row>
  );
}
