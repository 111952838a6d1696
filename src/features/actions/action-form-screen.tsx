import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFailureText } from "@/features/failures/use-failure-text";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import type { ScreenHeaderProps } from "@/ui/screen-header";
import { ScrollPane } from "@/ui/scroll-pane";

import type { ActionForm } from "./use-action-form";

interface ActionFormScreenProps extends ScreenHeaderProps {
  readonly form: ActionForm;
  readonly children: ReactNode;
}

/** The frame of a full-screen form. A failed command stays in view above the scrolling cards. */
export function ActionFormScreen({
  form,
  children,
  ...headerProps
}: ActionFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone, pageMargin } = useLayout();
  const { describeFailure } = useFailureText();
  return (
    <Screen
      {...headerProps}
      body="list"
      actions={
        <Button
          variant="filled"
          size="large"
          icon={Tick02Icon}
          label={t("common.save")}
          isExpanded={isPhone}
          isBusy={form.isSaving}
          onPress={form.requestSave}
        />
      }
    >
      {form.commandFailure && (
        <Notice tone="danger" message={describeFailure(form.commandFailure)} />
      )}
      <ScrollPane contentStyle={{ paddingBottom: pageMargin }}>{children}</ScrollPane>
    </Screen>
  );
}
