import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { filterByMachine } from "@/domain/machine";
import { FailureState } from "@/features/failures/failure-state";
import { NotFoundScreen } from "@/features/failures/not-found-screen";
import { type BreakdownFormTarget, readBreakdownFormSource } from "@/store/breakdown-form-reads";
import { useAppState, useMachine } from "@/store/store-hooks";
import { useLatestValue } from "@/store/use-latest-value";
import { useQuery } from "@/store/use-query";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { navigateBack } from "@/ui/screen-header";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { TwoPane } from "@/ui/two-pane";

import { BreakdownEditor } from "./breakdown-editor";

interface BreakdownFormScreenProps extends BreakdownFormTarget {
  /** Whether saving opens the machine's log in place of the form, instead of going back. */
  readonly opensLog: boolean;
}

export function BreakdownFormScreen(props: BreakdownFormScreenProps): ReactElement {
  const { machineId, breakdownId, opensLog } = props;
  const { t } = useTranslation();
  const machine = useMachine(machineId);
  const allReasons = useAppState((state) => state.lossReasons);
  const query = useQuery(readBreakdownFormSource, { machineId, breakdownId });
  // A failed refresh must not replace a form that holds input.
  const source = useLatestValue(query);
  if (machine === undefined) return <NotFoundScreen />;

  const reasons = filterByMachine(allReasons, machineId).filter(
    ({ id, active }) => active || id === source?.stored?.reasonId,
  );
  const isArchived = machine.archived && breakdownId === null;

  function leaveAfterSave(): void {
    if (!opensLog && router.canGoBack()) navigateBack();
    else router.replace({ pathname: "/machines/[machineId]/breakdowns", params: { machineId } });
  }

  if (source !== undefined && !isArchived && reasons.length > 0) {
    return (
      <BreakdownEditor
        machine={machine}
        reasons={reasons}
        source={source}
        onSaved={leaveAfterSave}
      />
    );
  }
  return (
    <Screen title={t("common.breakdown")} subtitle={machine.name} leading="close">
      {query.status === "failed" && <FailureState failure={query.failure} onRetry={query.retry} />}
      {query.status === "loading" && (
        <SkeletonGroup>
          <TwoPane start={<SkeletonCard rowCount={5} />} end={<SkeletonCard rowCount={5} />} />
        </SkeletonGroup>
      )}
      {query.status === "ready" && isArchived && (
        <EmptyState
          icon={Archive02Icon}
          title={t("breakdowns.form.archivedTitle")}
          message={t("failures.machineArchived")}
        >
          <Button
            label={t("common.openArchive")}
            variant="filled"
            onPress={() => router.push("/archive")}
          />
        </EmptyState>
      )}
      {query.status === "ready" && !isArchived && (
        <EmptyState
          icon={Wrench01Icon}
          title={t("breakdowns.form.noReasonTitle")}
          message={t("breakdowns.form.noReasonMessage", { machineName: machine.name })}
        >
          <Button
            label={t("common.openSetup")}
            variant="filled"
            onPress={() =>
              router.push({ pathname: "/machines/[machineId]/setup", params: { machineId } })
            }
          />
        </EmptyState>
      )}
    </Screen>
  );
}
