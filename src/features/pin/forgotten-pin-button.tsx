import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";

import { RecoverySteps } from "./recovery-steps";

export function ForgottenPinButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function openBackup(): void {
    closeDialog();
    router.replace("/settings/backup");
  }

  return (
    <>
      <Button variant="ghost" label={t("pin.forgotten.action")} onPress={() => setIsOpen(true)} />
      <Dialog
        isOpen={isOpen}
        onClose={closeDialog}
        title={t("pin.forgotten.title")}
        message={t("pin.forgotten.message")}
        actions={
          <>
            <Button label={t("common.close")} isExpanded onPress={closeDialog} />
            <Button
              variant="filled"
              label={t("backup.create.action")}
              isExpanded
              onPress={openBackup}
            />
          </>
        }
      >
        <RecoverySteps />
      </Dialog>
    </>
  );
}
