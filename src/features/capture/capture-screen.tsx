import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/features/failures/failure-state";
import { type IntervalReference, readCaptureSource } from "@/store/capture-reads";
import { useMachine, useNowMs } from "@/store/store-hooks";
import { useLatestValue } from "@/store/use-latest-value";
import { useQuery } from "@/store/use-query";
import { Screen } from "@/ui/screen";

import { CaptureForm } from "./capture-form";
import { CaptureSkeleton } from "./capture-skeleton";

interface CaptureScreenProps {
  readonly reference: IntervalReference;
  readonly isPlantQueue: boolean;
}

/** Holds the draft of one interval, so another `reference` needs another `key`. */
export function CaptureScreen({ reference, isPlantQueue }: CaptureScreenProps): ReactElement {
  const { t } = useTranslation();
  const machine = useMachine(reference.machineId);
  const query = useQuery(readCaptureSource, reference, useNowMs());
  // A failed refresh must not unmount the form. Saving reports the same failure.
  const source = useLatestValue(query);
  if (source !== undefined) return <CaptureForm source={source} isPlantQueue={isPlantQueue} />;
  return (
    <Screen title={t("capture.title")} subtitle={machine?.name} leading="close">
      {query.status === "failed" ? (
        <FailureState failure={query.failure} onRetry={query.retry} />
      ) : (
        <CaptureSkeleton />
      )}
    </Screen>
  );
}
