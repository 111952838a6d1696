import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/features/failures/failure-state";
import { type ActionReference, readAction } from "@/store/action-commands";
import { useQuery } from "@/store/use-query";
import { Screen } from "@/ui/screen";
import { navigateBack } from "@/ui/screen-header";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";
import { TwoPane } from "@/ui/two-pane";
import { useDiscardGuard } from "@/ui/use-discard-guard";

import { ActionEditor } from "./action-editor";
import { type ActionDraft, getFormValues, isDraftDirty } from "./action-form-values";

export function ActionDetailScreen({ id, machineId }: ActionReference): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(readAction, { id, machineId });
  const [draft, setDraft] = useState<ActionDraft | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const leave = useDiscardGuard(
    query.status === "ready" && isDraftDirty(getFormValues(query.value), draft),
  );

  function handleDeleted(): void {
    setIsDeleted(true);
    leave(navigateBack);
  }

  if (query.status === "ready") {
    return (
      <ActionEditor
        action={query.value}
        draft={draft}
        onDraftChange={setDraft}
        onDeleted={handleDeleted}
      />
    );
  }
  return (
    <Screen title={t("actions.action")} leading="back">
      {query.status === "loading" && (
        <SkeletonGroup>
          <TwoPane start={<SkeletonCard rowCount={3} />} end={<SkeletonCard rowCount={5} />} />
        </SkeletonGroup>
      )}
      {/* After a deletion the query fails with "notFound" while the screen closes. */}
      {query.status === "failed" && !isDeleted && (
        <FailureState failure={query.failure} onRetry={query.retry} />
      )}
    </Screen>
  );
}
