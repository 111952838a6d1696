import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Action } from "@/domain/action";
import { Button } from "@/ui/button";
import { Row } from "@/ui/stack";

import { DetailsCard } from "./details-card";
import { EarlierResultsCard } from "./earlier-results-card";
import { EffectCard } from "./effect-card";
import { StatusCard } from "./status-card";
import type { ActionForm } from "./use-action-form";

interface ActionCardsProps {
  readonly action: Action;
  readonly form: ActionForm;
}

/** How far the action has come: its effect once it is done, else its progress. */
export function OutcomeCards({ action, form }: ActionCardsProps): ReactElement {
  return (
    <>
      {action.doneAt === undefined ? (
        <StatusCard form={form} />
      ) : (
        <EffectCard action={action} onReopen={form.requestReopen} />
      )}
      {action.earlierResults.length > 0 && <EarlierResultsCard results={action.earlierResults} />}
    </>
  );
}

/** The fields that `OutcomeCards` does not show, and the delete button. */
export function EditingCards({ action, form }: ActionCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DetailsCard form={form} />
      {action.doneAt !== undefined && <StatusCard form={form} />}
      <Row>
        <Button
          variant="destructive"
          icon={Delete02Icon}
          label={t("actions.deletion.button")}
          onPress={form.requestDelete}
        />
      </Row>
    </>
  );
}
