import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/i18n/use-format";
import type { OperationProgress } from "@/store/use-long-operation";
import { useTheme } from "@/theme/theme-provider";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { Meter } from "@/ui/meter";
import { Text } from "@/ui/text";

interface ProgressDialogProps {
  readonly title: string;
  readonly progress: OperationProgress;
}

/** An accidental tap on the backdrop must not discard minutes of work, so only the button cancels. */
function ignoreClose(): void {}

export function ProgressDialog({ title, progress }: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const ratio = (progress.percent ?? 0) / 100;
  return (
    <Dialog
      isOpen={progress.percent !== null}
      onClose={ignoreClose}
      title={title}
      message={t("backup.progress.message")}
      actions={<Button label={t("common.cancel")} isExpanded onPress={progress.cancelOperation} />}
    >
      <Text variant="figure" isTabular>
        {formatPercent(ratio, 0)}
      </Text>
      <Meter ratio={ratio} label={title} color={colors.primary} hasTrack />
    </Dialog>
  );
}
