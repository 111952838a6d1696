import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  readonly title?: string;
  readonly message: string;
  readonly onRetry?: () => void;
  /** Further buttons. */
  readonly children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Alert02Icon}
      tone="danger"
      title={title ?? t("common.errorTitle")}
      message={message}
    >
      {onRetry && <Button label={t("common.retry")} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}
