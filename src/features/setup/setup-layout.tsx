import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { ScrollPane } from "@/ui/scroll-pane";
import { TwoPane } from "@/ui/two-pane";

const START_PANE_RATIO = 0.63;

interface SetupLayoutProps {
  readonly title: string;
  readonly subtitle: string;
  readonly errorMessage: string | undefined;
  readonly isSaving: boolean;
  readonly onSave: () => void;
  readonly start: ReactNode;
  readonly end: ReactNode;
}

/** The error stays above the scrolling form, so that it is visible wherever the user pressed Save. */
export function SetupLayout({
  title,
  subtitle,
  errorMessage,
  isSaving,
  onSave,
  start,
  end,
}: SetupLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone, pageMargin } = useLayout();
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      leading="close"
      body="list"
      actions={
        <Button
          variant="filled"
          size="large"
          icon={Tick02Icon}
          label={t("common.save")}
          isExpanded={isPhone}
          isBusy={isSaving}
          onPress={onSave}
        />
      }
    >
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <ScrollPane contentStyle={{ paddingBottom: pageMargin }}>
        <TwoPane startRatio={START_PANE_RATIO} start={start} end={end} />
      </ScrollPane>
    </Screen>
  );
}
