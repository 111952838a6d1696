import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Action } from "@/domain/action";
import { useMachine, useNowMs } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";

import { ActionCards } from "./action-cards";
import { ActionFormScreen } from "./action-form-screen";
import { getFormValues } from "./action-form-values";
import { getStatusDisplay } from "./action-status";
import { type DraftProps, useActionForm } from "./use-action-form";

interface ActionEditorProps extends DraftProps {
  readonly action: Action;
  /** Defaults to `navigateBack`. */
  readonly onBack?: () => void;
  readonly onDeleted?: () => void;
}

/** A stored action on the whole screen. */
export function ActionEditor({ action, onBack, ...formOptions }: ActionEditorProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const machine = useMachine(action.machineId);
  const status = getStatusDisplay(action, useNowMs(), t);
  const form = useActionForm({ ...formOptions, savedValues: getFormValues(action), isNew: false });
  return (
    <ActionFormScreen
      title={action.title}
      subtitle={[machine?.name, status.label].join(" · ")}
      leading="back"
      onLeadingPress={onBack}
      form={form}
    >
      <ActionCards action={action} form={form} hasTwoColumns={hasTwoPanes} />
    </ActionFormScreen>
  );
}
