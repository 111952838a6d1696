import type { ReactElement } from "react";

import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { TwoPane } from "@/ui/two-pane";

export function CaptureSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonCard rowCount={1} />
      <TwoPane
        start={<SkeletonCard rowCount={8} />}
        end={<SkeletonCard rowCount={8} />}
        startRatio={0.4}
      />
    </SkeletonGroup>
  );
}
