import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EvaluationFilter } from "@/domain/evaluation";
import type { Product } from "@/domain/machine";
import { SelectButton } from "@/ui/select-button";

import { updateSelection } from "./update-selection";

const NO_FILTER = "";

interface FilterButtonsProps {
  readonly filter: EvaluationFilter;
  readonly shiftNames: readonly string[];
  readonly products?: readonly Product[];
}

/** Offers only the filters that leave a choice. */
export function FilterButtons({
  filter,
  shiftNames,
  products = [],
}: FilterButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { shiftName = NO_FILTER, productId = NO_FILTER } = filter;
  // The selected shift stays an option in a period in which it does not occur.
  const shiftOptions = [...new Set([NO_FILTER, ...shiftNames, shiftName])].map((name) => ({
    value: name,
    label: name === NO_FILTER ? t("common.allShifts") : name,
  }));
  const productOptions = products.map(({ id, name, active }) => ({
    value: id,
    label: name,
    description: active ? undefined : t("common.inactive"),
  }));
  return (
    <>
      {(shiftNames.length > 1 || shiftName !== NO_FILTER) && (
        <SelectButton
          label={t("common.shift")}
          options={shiftOptions}
          value={shiftName}
          onChange={(name) => updateSelection({ shiftName: name || undefined })}
        />
      )}
      {products.length > 0 && (
        <SelectButton
          label={t("common.product")}
          options={[{ value: NO_FILTER, label: t("evaluation.allProducts") }, ...productOptions]}
          value={productId}
          onChange={(id) => updateSelection({ productId: id || undefined })}
        />
      )}
    </>
  );
}
