import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LossReason } from "@/domain/machine";
import { Card } from "@/ui/card";
import { Chip } from "@/ui/chip";
import { SelectField } from "@/ui/select-field";
import { Row } from "@/ui/stack";

import { listChipReasons } from "./breakdown-form";

interface ReasonCardProps {
  readonly reasons: readonly LossReason[];
  readonly frequentReasonIds: readonly string[];
  readonly reasonId: string | null;
  readonly error: string | undefined;
  readonly onChange: (reasonId: string) => void;
}

export function ReasonCard({
  reasons,
  frequentReasonIds,
  reasonId,
  error,
  onChange,
}: ReasonCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t("breakdowns.form.reason")}>
      <SelectField
        label={t("common.lossReason")}
        isLabelHidden
        options={reasons.map(({ id, name, colour }) => ({
          value: id,
          label: name,
          dotColor: colour,
        }))}
        value={reasonId}
        error={error}
        onChange={onChange}
      />
      <Row gap="sm" isWrapping>
        {listChipReasons(reasons, frequentReasonIds).map(({ id, name, colour }) => (
          <Chip
            key={id}
            label={name}
            dotColor={colour}
            isSelected={id === reasonId}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </Card>
  );
}
