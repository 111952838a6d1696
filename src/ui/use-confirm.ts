import { useTranslation } from "react-i18next";

import { useChoice } from "./choice-provider";

interface ConfirmRequest {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const requestChoice = useChoice();
  return async ({ confirmLabel, isDestructive, ...texts }) => {
    const variant = isDestructive ? "destructive" : "filled";
    const choice = await requestChoice({
      ...texts,
      choices: [{ value: "confirm", label: confirmLabel, variant }],
    });
    return choice === "confirm";
  };
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
}
