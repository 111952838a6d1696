import { useTranslation } from "react-i18next";

import { useChoice } from "./choice-provider";

interface ConfirmRequest {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly signal?: AbortSignal;
}

export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const requestChoice = useChoice();
  return async ({ confirmLabel, isDestructive, ...request }) => {
    const variant = isDestructive ? "destructive" : "filled";
    const choice = await requestChoice({
      ...request,
      choices: [{ value: "confirm", label: confirmLabel, variant }],
    });
    return choice === "confirm";
  };
}

export function useConfirmDiscard(): (signal?: AbortSignal) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (signal) =>
    confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
      signal,
    });
}
