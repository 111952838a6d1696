import type { ReactElement } from "react";

import type { MachineLoss } from "@/domain/plant";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { ListRow } from "@/ui/list-row";

interface MachineLossRowProps {
  readonly loss: MachineLoss;
  /** For a list whose rows share their reason. */
  readonly isReasonHidden?: boolean;
  readonly hasDivider: boolean;
  readonly onPress: () => void;
}

export function MachineLossRow({
  loss,
  isReasonHidden = false,
  hasDivider,
  onPress,
}: MachineLossRowProps): ReactElement {
  const { t, format } = useDisplayContext();
  const { machine, reason, minutes, breakdownCount } = loss;
  const breakdownText =
    breakdownCount > 0 ? t("common.breakdownCount", { count: breakdownCount }) : undefined;
  return (
    <ListRow
      title={isReasonHidden ? machine.name : reason.name}
      subtitle={isReasonHidden ? breakdownText : machine.name}
      dotColor={isReasonHidden ? undefined : reason.colour}
      value={format.formatDuration(minutes)}
      hasDivider={hasDivider}
      onPress={onPress}
    />
  );
}
