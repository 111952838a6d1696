import type { ReactElement } from "react";

import { Meter } from "@/ui/meter";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

interface LabelledProgressProps {
  readonly label: string;
  /** From 0 to 1. */
  readonly ratio: number;
}

export function LabelledProgress({ label, ratio }: LabelledProgressProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <Meter label={label} ratio={ratio} />
    </Column>
  );
}
