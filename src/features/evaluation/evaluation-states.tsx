import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EvaluationFilter } from "@/domain/evaluation";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { Skeleton, SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { Row } from "@/ui/stack";

import { hasFilter } from "./selection";
import { updateSelection } from "./update-selection";

const SKELETON_BAR_HEIGHTS = [168, 216, 144, 192, 240, 120, 192];

export function EvaluationSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={{ flexGrow: 1 }}>
      <SkeletonCard rowCount={1} />
      <Card style={{ flexGrow: 1 }}>
        <Skeleton width="30%" />
        <Row align="flex-end" justify="space-around" style={{ flexGrow: 1, padding: spacing.lg }}>
          {SKELETON_BAR_HEIGHTS.map((height, index) => (
            <Skeleton key={index} width="9%" height={height} />
          ))}
        </Row>
      </Card>
    </SkeletonGroup>
  );
}

interface EmptyPeriodProps {
  readonly filter: EvaluationFilter;
  /** The next step if no filter is set. */
  readonly children: ReactNode;
}

export function EmptyPeriod({ filter, children }: EmptyPeriodProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = hasFilter(filter);
  return (
    <EmptyState
      icon={ChartColumnIcon}
      title={t("evaluation.empty.title")}
      message={t(isFiltered ? "evaluation.empty.filteredMessage" : "evaluation.empty.message")}
    >
      {isFiltered ? (
        <Button
          label={t("evaluation.empty.clearFilter")}
          onPress={() => updateSelection({ shiftName: undefined, productId: undefined })}
        />
      ) : (
        children
      )}
    </EmptyState>
  );
}
