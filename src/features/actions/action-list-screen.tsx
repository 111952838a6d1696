import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Action } from "@/domain/action";
import { toLocalDay } from "@/domain/time";
import { FailureState } from "@/features/failures/failure-state";
import { NoMachineState } from "@/features/machines/no-machine-state";
import { readActions } from "@/store/action-reads";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { ListDetailSkeleton } from "@/ui/skeleton";
import { Column, Row } from "@/ui/stack";
import { useDiscardGuard } from "@/ui/use-discard-guard";

import { ActionEditor } from "./action-editor";
import {
  type ActionFilter,
  filterActionsByStatus,
  listActionCounts,
  omitArchivedActions,
} from "./action-filter";
import { getActionHref } from "./action-href";
import { ActionList } from "./action-list";
import { ActionPane } from "./action-pane";
import { MachineFilter, NewActionButton } from "./list-controls";
import { StatusChips } from "./status-chips";
import { UnreadableActionsNotice } from "./unreadable-actions-notice";
import { useActionSelection } from "./use-action-selection";

// A third count would wrap beside the machine filter.
const ONE_PANE_COUNT_LIMIT = 2;

interface ActionListScreenProps {
  /** Limits the screen to one machine. Without it, the header has a machine filter. */
  readonly machineId?: string;
}

export function ActionListScreen({
  machineId: fixedMachineId,
}: ActionListScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone, hasTwoPanes } = useLayout();
  const today = toLocalDay(useNowMs());
  const machines = useAppState((state) => state.machines);
  const activeMachines = machines.filter(({ archived }) => !archived);
  const [filter, setFilter] = useState<ActionFilter>({ machineId: null, status: null });
  // The filter falls back to all machines when its machine is archived or deleted.
  const filteredMachine = activeMachines.find(({ id }) => id === filter.machineId);
  const machineId = fixedMachineId ?? filteredMachine?.id ?? null;
  const query = useQuery(readActions, machineId);
  const storedActions = query.status === "ready" ? query.value : [];
  const actions = machineId === null ? omitArchivedActions(storedActions, machines) : storedActions;
  const visibleActions = filterActionsByStatus(actions, filter.status);
  const selection = useActionSelection(actions, visibleActions[0]);
  useDiscardGuard(selection.isDirty);

  async function changeFilter(changes: Partial<ActionFilter>): Promise<void> {
    if (await selection.selectAction(null)) setFilter({ ...filter, ...changes });
  }

  function openAction(action: Action): void {
    if (hasTwoPanes) void selection.selectAction(action.id);
    else router.push(getActionHref(action));
  }

  // A rotation removed the second pane during an edit, so the form takes the whole screen.
  if (!hasTwoPanes && selection.action !== undefined && selection.draftProps.draft !== null) {
    return (
      <ActionEditor
        action={selection.action}
        {...selection.draftProps}
        onBack={() => void selection.selectAction(null)}
      />
    );
  }

  const isTab = fixedMachineId === undefined;
  const lacksMachines = isTab && activeMachines.length === 0;
  const machineName = machines.find(({ id }) => id === fixedMachineId)?.name;
  const countTexts = listActionCounts(actions, today, t).slice(
    0,
    hasTwoPanes ? undefined : ONE_PANE_COUNT_LIMIT,
  );
  const subtitle = [machineName, ...countTexts].filter(Boolean).join(" · ");
  const hasActions = actions.length > 0;
  const listBody = isPhone ? "list" : "fixed";

  return (
    <Screen
      title={t("shell.tabs.actions")}
      subtitle={subtitle === "" ? undefined : subtitle}
      leading={isTab ? undefined : "back"}
      trailing={
        <>
          {isTab && activeMachines.length > 1 && (
            <MachineFilter
              machines={activeMachines}
              machineId={machineId}
              onChange={(id) => void changeFilter({ machineId: id })}
            />
          )}
          {hasActions && !isPhone && (
            <NewActionButton
              machineId={machineId}
              variant={selection.isDirty ? "outline" : "filled"}
            />
          )}
        </>
      }
      floatingAction={hasActions && isPhone && <NewActionButton machineId={machineId} />}
      body={hasActions ? listBody : "scroll"}
    >
      {machineId === null && <UnreadableActionsNotice />}
      {query.status === "loading" && <ListDetailSkeleton />}
      {query.status === "failed" && <FailureState failure={query.failure} onRetry={query.retry} />}
      {query.status === "ready" && lacksMachines && (
        <NoMachineState message={t("actions.list.noMachineMessage")} />
      )}
      {query.status === "ready" && !lacksMachines && !hasActions && (
        <EmptyState
          icon={Task01Icon}
          title={t("actions.list.emptyTitle")}
          message={t("actions.list.emptyMessage")}
        >
          <NewActionButton machineId={machineId} />
        </EmptyState>
      )}
      {hasActions && (
        <>
          <StatusChips
            actions={actions}
            value={filter.status}
            onChange={(status) => void changeFilter({ status })}
          />
          <Row gap="lg" align="stretch" flex={1}>
            <Column flex={2}>
              <ActionList
                key={filter.status}
                actions={visibleActions}
                selectedId={hasTwoPanes ? selection.action?.id : undefined}
                isMachineHidden={machineId !== null}
                onActionPress={openAction}
                onShowAll={() => void changeFilter({ status: null })}
              />
            </Column>
            {hasTwoPanes && selection.action !== undefined && (
              <Column flex={3}>
                <ActionPane
                  key={selection.action.id}
                  action={selection.action}
                  {...selection.draftProps}
                />
              </Column>
            )}
          </Row>
        </>
      )}
    </Screen>
  );
}
