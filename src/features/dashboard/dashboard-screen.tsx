import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { Machine } from "@/domain/machine";
import { FailureState } from "@/features/failures/failure-state";
import { NotFoundScreen } from "@/features/failures/not-found-screen";
import { useFormat } from "@/i18n/use-format";
import { readDashboard } from "@/store/dashboard-reads";
import type { ShiftReference } from "@/store/shift-search";
import { useMachine, useMachineState, useNowMs } from "@/store/store-hooks";
import { useLatestValue } from "@/store/use-latest-value";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { useSafeAreaHeight } from "@/theme/use-safe-area-height";
import { IconButton } from "@/ui/icon-button";
import { Screen } from "@/ui/screen";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { TwoPane } from "@/ui/two-pane";

import { DashboardActions } from "./dashboard-actions";
import { DashboardBody } from "./dashboard-body";
import { openSetup, selectShift } from "./dashboard-navigation";

/** In a lower window, notices would leave the panes too little height, so the page scrolls. */
const MIN_FIXED_HEIGHT = 700;

interface DashboardScreenProps {
  readonly machineId: string;
  readonly selection: ShiftReference | undefined;
}

export function DashboardScreen({ machineId, selection }: DashboardScreenProps): ReactElement {
  const machine = useMachine(machineId);
  if (machine === undefined) return <NotFoundScreen />;
  return <MachineDashboard key={machineId} machine={machine} selection={selection} />;
}

function useSubtitle(machine: Machine): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const product = useMachineState(machine.id)?.products.find(
    ({ id, active }) => active && id === machine.currentProductId,
  );
  const seconds = formatNumber((product ?? machine).idealCycleSec, 3);
  const cycle = t("setup.cycle.perPiece", { seconds });
  return product === undefined ? cycle : `${product.name} · ${cycle}`;
}

interface MachineDashboardProps {
  readonly machine: Machine;
  readonly selection: ShiftReference | undefined;
}

function MachineDashboard({ machine, selection }: MachineDashboardProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const height = useSafeAreaHeight();
  const subtitle = useSubtitle(machine);
  const query = useQuery(readDashboard, { machineId: machine.id, selection }, useNowMs());
  // The shift stepper stays in place while the next shift loads.
  const dashboard = useLatestValue(query);
  const isFixed = hasTwoPanes && height >= MIN_FIXED_HEIGHT;

  // Stepping back to the current shift makes the dashboard follow the clock again. `selectShift`
  // changes the focused route, so it must wait while another screen lies on top.
  const isFocused = useIsFocused();
  const isCurrentSelected =
    selection !== undefined && query.status === "ready" && query.value.isCurrent;
  useEffect(() => {
    if (isCurrentSelected && isFocused) selectShift(undefined);
  }, [isCurrentSelected, isFocused]);

  function renderBody(): ReactElement {
    if (query.status === "failed") {
      return <FailureState failure={query.failure} onRetry={query.retry} />;
    }
    if (dashboard !== undefined) {
      return <DashboardBody machine={machine} dashboard={dashboard} isFixed={isFixed} />;
    }
    return (
      <SkeletonGroup>
        <TwoPane
          startRatio={0.3}
          start={
            <>
              <SkeletonCard rowCount={5} />
              <SkeletonCard rowCount={4} />
            </>
          }
          end={<SkeletonCard rowCount={10} />}
        />
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      title={machine.name}
      subtitle={subtitle}
      isSingleLine
      leading="back"
      body={isFixed ? "fixed" : "scroll"}
      actions={
        machine.archived ? undefined : (
          <DashboardActions machineId={machine.id} shift={dashboard?.shift} />
        )
      }
      trailing={
        <IconButton
          icon={Settings01Icon}
          label={t("setup.editTitle")}
          onPress={() => openSetup(machine.id)}
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
