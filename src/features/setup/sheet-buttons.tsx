import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";

interface SheetButtonsProps {
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly isBusy?: boolean;
  /** Adds a Delete button. */
  readonly onDelete?: () => void;
  /** Adds a Reactivate button. */
  readonly onReactivate?: () => void;
}

/** The footer of a sheet that edits one shift, reason, product or calendar entry. */
export function SheetButtons({
  confirmLabel,
  onConfirm,
  isBusy,
  onDelete,
  onReactivate,
}: SheetButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {onDelete && <Button size="large" label={t("common.delete")} onPress={onDelete} />}
      {onReactivate && (
        <Button size="large" label={t("setup.reasons.reactivate")} onPress={onReactivate} />
      )}
      <Button
        isExpanded
        variant="filled"
        size="large"
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
}
