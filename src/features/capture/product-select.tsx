import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CaptureContext } from "@/domain/capture";
import { useFormat } from "@/i18n/use-format";
import { SelectButton } from "@/ui/select-button";

import type { DraftDispatch, DraftState } from "./capture-draft";
import type { CapturePreview } from "./capture-preview";

const NO_PRODUCT_ID = "";

interface ProductSelectProps {
  readonly captureContext: CaptureContext;
  readonly state: DraftState;
  readonly dispatch: DraftDispatch;
  readonly preview: CapturePreview;
  readonly variant: "header" | "card";
}

/** Renders nothing for a machine without products. */
export function ProductSelect(props: ProductSelectProps): ReactElement | null {
  const { captureContext, state, dispatch, preview, variant } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const products = captureContext.products.filter(
    ({ id, active }) => active || id === state.initialDraft.productId,
  );
  if (products.length === 0) return null;

  const selectedId = state.draft.productId ?? NO_PRODUCT_ID;
  const noProduct = {
    id: NO_PRODUCT_ID,
    name: t("capture.product.none"),
    idealCycleSec: captureContext.machine.idealCycleSec,
  };
  const options = [...products, noProduct].map(({ id, name, idealCycleSec }) => {
    // A captured interval keeps the cycle time that it was captured with.
    const cycleSec = id === selectedId ? (preview.idealCycleSec ?? idealCycleSec) : idealCycleSec;
    const seconds = formatNumber(cycleSec, 3);
    return { value: id, label: t("capture.product.option", { name, seconds }) };
  });

  function selectProduct(id: string): void {
    dispatch({ type: "change", changes: { productId: id === NO_PRODUCT_ID ? undefined : id } });
  }

  return (
    <SelectButton
      label={t("common.product")}
      variant={variant}
      options={options}
      value={selectedId}
      onChange={selectProduct}
    />
  );
}
