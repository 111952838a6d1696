import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import type { BreakdownPreview } from "@/store/breakdown-form-reads";
import { Card } from "@/ui/card";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { AllocationRows } from "./allocation-rows";
import { BreakdownFailureNotice } from "./breakdown-failure-notice";

interface PreviewCardProps {
  readonly machineId: string;
  readonly preview: BreakdownPreview | undefined;
  readonly limitFailure: Failure | null;
}

export function PreviewCard({ machineId, preview, limitFailure }: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t("breakdowns.allocation.previewTitle")} isFlush style={{ flexGrow: 1 }}>
      {limitFailure !== null && (
        <BreakdownFailureNotice machineId={machineId} failure={limitFailure} isFlush />
      )}
      {preview?.status === "allocated" ? (
        <AllocationRows allocation={preview.allocation} />
      ) : (
        <Column padding="lg" justify="center" style={{ flexGrow: 1 }}>
          <Text variant="small" tone="secondary" align="center">
            {t(
              preview?.status === "refused"
                ? "breakdowns.allocation.refused"
                : "breakdowns.allocation.empty",
            )}
          </Text>
        </Column>
      )}
    </Card>
  );
}
