import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Action } from "@/domain/action";
import { useFailureText } from "@/features/failures/use-failure-text";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Notice } from "@/ui/notice";
import { ScrollPane } from "@/ui/scroll-pane";
import { Column, Row } from "@/ui/stack";
import { StatusLabel } from "@/ui/status-label";

import { ActionCards } from "./action-cards";
import { getFormValues } from "./action-form-values";
import { type DraftProps, useActionForm } from "./use-action-form";

interface ActionPaneProps extends DraftProps {
  readonly action: Action;
}

/** A stored action beside the list. The save bar appears below it with the first change. */
export function ActionPane({ action, ...draftProps }: ActionPaneProps): ReactElement {
  const { t } = useTranslation();
  const { describeFailure } = useFailureText();
  const insets = useSafeAreaInsets();
  const form = useActionForm({ ...draftProps, savedValues: getFormValues(action), isNew: false });
  return (
    <Column gap="lg" flex={1}>
      <ScrollPane>
        <ActionCards action={action} form={form} hasTwoColumns={false} />
      </ScrollPane>
      {form.commandFailure && (
        <Notice tone="danger" message={describeFailure(form.commandFailure)} />
      )}
      {form.isDirty && (
        <KeyboardStickyView offset={{ opened: insets.bottom + spacing.lg }}>
          <Card>
            <Row gap="sm">
              <Row flex={1}>
                <StatusLabel label={t("actions.form.unsaved")} tone="warning" />
              </Row>
              <Button
                size="large"
                label={t("common.discard.confirm")}
                onPress={form.discardDraft}
              />
              <Button
                variant="filled"
                size="large"
                icon={Tick02Icon}
                label={t("common.save")}
                isBusy={form.isSaving}
                onPress={form.requestSave}
              />
            </Row>
          </Card>
        </KeyboardStickyView>
      )}
    </Column>
  );
}
