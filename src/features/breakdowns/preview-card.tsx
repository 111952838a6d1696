import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BreakdownPreview } from "@/store/breakdown-form-reads";
import { Card } from "@/ui/card";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { AllocationRows } from "./allocation-rows";

interface PreviewCardProps {
  readonly preview: BreakdownPreview | undefined;
}

export function PreviewCard({ preview }: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t("breakdowns.allocation.previewTitle")} isFlush style={{ flexGrow: 1 }}>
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
