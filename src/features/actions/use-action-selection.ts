import { useState } from "react";

import type { Action } from "@/domain/action";
import { useConfirmDiscard } from "@/ui/use-confirm";

import { type ActionDraft, getFormValues, isDraftDirty } from "./action-form-values";
import type { DraftProps } from "./use-action-form";

interface ActionSelection {
  readonly action: Action | undefined;
  readonly isDirty: boolean;
  readonly draftProps: DraftProps;
  /** Asks first if there are unsaved changes, and resolves with `false` if the user keeps them. */
  readonly selectAction: (actionId: string | null) => Promise<boolean>;
}

/** The action beside the list and its draft. Without a selection it is `defaultAction`. */
export function useActionSelection(
  actions: readonly Action[],
  defaultAction: Action | undefined,
): ActionSelection {
  const confirmDiscard = useConfirmDiscard();
  const [selection, setSelection] = useState<{ id: string | null; draft: ActionDraft | null }>({
    id: null,
    draft: null,
  });
  const selectedAction = actions.find(({ id }) => id === selection.id);
  const action = selectedAction ?? defaultAction;
  // The draft of an action that was deleted on another screen must not apply to defaultAction.
  const draft = selectedAction === undefined ? null : selection.draft;
  const isDirty = action !== undefined && isDraftDirty(getFormValues(action), draft);

  async function selectAction(actionId: string | null): Promise<boolean> {
    if (actionId === action?.id) return true;
    if (isDirty && !(await confirmDiscard())) return false;
    setSelection({ id: actionId, draft: null });
    return true;
  }

  // An edit selects the action, so that it stays open when a save moves it within the list.
  function handleDraftChange(nextDraft: ActionDraft | null): void {
    setSelection({ id: action?.id ?? null, draft: nextDraft });
  }

  return { action, isDirty, draftProps: { draft, onDraftChange: handleDraftChange }, selectAction };
}
