import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Action } from "@/domain/action";
import { Button } from "@/ui/button";
import { Column, Row } from "@/ui/stack";
import { TwoPane } from "@/ui/two-pane";

import { BaselineCard } from "./baseline-card";
import { DetailsCard } from "./details-card";
import { EarlierResultsCard } from "./earlier-results-card";
import { EffectCard } from "./effect-card";
import { StatusCard } from "./status-card";
import type { ActionForm } from "./use-action-form";

interface ActionCardsProps {
  readonly action: Action;
  readonly form: ActionForm;
  readonly hasTwoColumns: boolean;
}

/** The cards of a stored action. The first is its effect once it is done, else its progress. */
export function ActionCards({ action, form, hasTwoColumns }: ActionCardsProps): ReactElement {
  const { t } = useTranslation();
  const isDone = action.doneAt !== undefined;
  const statusCard = <StatusCard form={form} />;
  const firstCard = isDone ? (
    <EffectCard action={action} onReopen={form.requestReopen} />
  ) : (
    statusCard
  );
  const earlierResultsCard = action.earlierResults.length > 0 && (
    <EarlierResultsCard results={action.earlierResults} />
  );
  const lastCard = isDone ? (
    statusCard
  ) : (
    <BaselineCard machineId={action.machineId} reasonId={form.values.reasonId} />
  );
  const deleteButton = (
    <Row>
      <Button
        variant="destructive"
        icon={Delete02Icon}
        label={t("actions.deletion.button")}
        onPress={form.requestDelete}
      />
    </Row>
  );

  if (hasTwoColumns) {
    return (
      <TwoPane
        start={
          <>
            {firstCard}
            {earlierResultsCard}
            {lastCard}
          </>
        }
        end={
          <>
            <DetailsCard form={form} />
            {deleteButton}
          </>
        }
      />
    );
  }
  return (
    <Column gap="lg">
      {firstCard}
      {earlierResultsCard}
      <DetailsCard form={form} />
      {lastCard}
      {deleteButton}
    </Column>
  );
}
