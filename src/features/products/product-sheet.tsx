import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Product } from "@/domain/machine";
import { useFailureText } from "@/features/failures/use-failure-text";
import { useCommandFeedback } from "@/features/forms/use-command-feedback";
import { useDraft } from "@/features/forms/use-draft";
import { useValidation } from "@/features/forms/use-validation";
import { CorrectionDialog } from "@/features/setup/correction-dialog";
import { CycleField } from "@/features/setup/cycle-field";
import { SheetButtons } from "@/features/setup/sheet-buttons";
import type { CorrectionOptions } from "@/store/cycle-correction";
import { deleteProduct, saveProduct } from "@/store/product-commands";
import type { ProductCatalog } from "@/store/setup-reads";
import { useAppStore } from "@/store/store-hooks";
import { Notice } from "@/ui/notice";
import { Sheet } from "@/ui/sheet";
import { TextField } from "@/ui/text-field";
import { useConfirm } from "@/ui/use-confirm";
import { useSubmit } from "@/ui/use-submit";

import { parseProductForm, type ProductForm } from "./product-form";

interface ProductSheetProps {
  readonly initialForm: ProductForm;
  readonly catalog: ProductCatalog;
  readonly onClose: () => void;
}

export function ProductSheet({ initialForm, catalog, onClose }: ProductSheetProps): ReactElement {
  const { t } = useTranslation();
  const { describeField } = useFailureText();
  const store = useAppStore();
  const confirm = useConfirm();
  const { failureMessage, reportResult } = useCommandFeedback();
  const { draft, updateDraft, isDirty } = useDraft(initialForm);
  const parsedForm = parseProductForm(draft, catalog.products);
  const { visibleFailures, checkValidity } = useValidation(parsedForm.ok ? [] : parsedForm.failure);
  // The validated product, while the user decides from when its cycle time applies.
  const [pendingProduct, setPendingProduct] = useState<Product>();
  const storedProduct = catalog.products.find(({ id }) => id === draft.id);
  const isUsed = catalog.usedProductIds.has(draft.id);
  const errorMessage = failureMessage ?? describeField(visibleFailures, "active");

  async function saveAndClose(product: Product, options?: CorrectionOptions): Promise<void> {
    const result = await saveProduct(store, product, options);
    setPendingProduct(undefined);
    if (reportResult(result, t("common.saved"))) onClose();
  }

  const saving = useSubmit(async (active: boolean) => {
    if (!checkValidity() || !parsedForm.ok) return;
    const product = { ...parsedForm.value, active };
    const isCycleChanged = product.idealCycleSec !== storedProduct?.idealCycleSec;
    if (isUsed && isCycleChanged) setPendingProduct(product);
    else await saveAndClose(product);
  });

  const deletion = useSubmit(async (product: Product) => {
    const { name } = product;
    const isConfirmed = await confirm({
      title: t("products.deleteTitle", { name }),
      message: t(isUsed ? "products.deleteUsedMessage" : "products.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const successMessage = t(isUsed ? "products.deactivated" : "products.deleted", { name });
    if (reportResult(await deleteProduct(store, product), successMessage)) onClose();
  });

  return (
    <>
      <Sheet
        isOpen
        isDirty={isDirty}
        onClose={onClose}
        title={t(storedProduct ? "products.edit" : "products.add")}
        subtitle={draft.active ? undefined : t("common.inactive")}
        header={errorMessage && <Notice tone="danger" message={errorMessage} />}
        footer={
          <SheetButtons
            confirmLabel={t("common.save")}
            isBusy={saving.isSubmitting}
            onConfirm={() => saving.submit(draft.active)}
            onDelete={storedProduct?.active ? () => deletion.submit(storedProduct) : undefined}
            onReactivate={draft.active ? undefined : () => saving.submit(true)}
          />
        }
      >
        <TextField
          label={t("setup.name")}
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          error={describeField(visibleFailures, "name")}
        />
        <CycleField
          value={draft.cycle}
          onChange={(cycle) => updateDraft({ cycle })}
          failures={visibleFailures}
        />
      </Sheet>
      {pendingProduct && storedProduct && (
        <CorrectionDialog
          change={{
            machineId: pendingProduct.machineId,
            productId: pendingProduct.id,
            idealCycleSec: pendingProduct.idealCycleSec,
          }}
          previousCycleSec={storedProduct.idealCycleSec}
          onSave={(options) => saveAndClose(pendingProduct, options)}
          onClose={() => setPendingProduct(undefined)}
        />
      )}
    </>
  );
}
