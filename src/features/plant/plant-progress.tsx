import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LabelledProgress } from "@/features/setup/labelled-progress";
import { MACHINES_PER_QUERY } from "@/store/plant-reads";
import { Card } from "@/ui/card";

interface PlantProgressProps {
  readonly machineCount: number;
  /** From 0 to 1. */
  readonly ratio: number;
}

/** Renders nothing for a plant that one query reads, which has no intermediate progress. */
export function PlantProgress({ machineCount, ratio }: PlantProgressProps): ReactElement | null {
  const { t } = useTranslation();
  if (machineCount <= MACHINES_PER_QUERY) return null;
  const loadedCount = Math.round(ratio * machineCount);
  return (
    <Card>
      <LabelledProgress label={t("plant.progress", { loadedCount, machineCount })} ratio={ratio} />
    </Card>
  );
}
