import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import PackageIcon from "@hugeicons/core-free-icons/PackageIcon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/features/failures/failure-state";
import { NotFoundScreen } from "@/features/failures/not-found-screen";
import { useFormat } from "@/i18n/use-format";
import { useServices } from "@/platform/services-context";
import { readProductCatalog } from "@/store/setup-reads";
import { useMachine } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { SkeletonCard, SkeletonGroup } from "@/ui/skeleton";

import { createEmptyProductForm, createProductForm, type ProductForm } from "./product-form";
import { ProductList } from "./product-list";
import { ProductSheet } from "./product-sheet";

export function ProductsScreen({ machineId }: { readonly machineId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, language } = useFormat();
  const { isPhone } = useLayout();
  const { crypto } = useServices();
  const machine = useMachine(machineId);
  const query = useQuery(readProductCatalog, machineId);
  const [editedForm, setEditedForm] = useState<ProductForm>();
  if (machine === undefined) return <NotFoundScreen />;

  const catalog = query.status === "ready" ? query.value : undefined;
  const hasProducts = catalog !== undefined && catalog.products.length > 0;
  const addButton = (
    <Button
      variant="filled"
      size="large"
      icon={Add01Icon}
      label={t("products.add")}
      isExpanded={isPhone && hasProducts}
      onPress={() => setEditedForm(createEmptyProductForm(crypto.createId(), machineId))}
    />
  );
  return (
    <Screen
      title={t("products.title")}
      subtitle={machine.name}
      leading="back"
      body="fixed"
      actions={hasProducts && addButton}
    >
      {query.status === "loading" && (
        <SkeletonGroup>
          <SkeletonCard rowCount={4} />
        </SkeletonGroup>
      )}
      {query.status === "failed" && <FailureState failure={query.failure} onRetry={query.retry} />}
      {catalog && !hasProducts && (
        <EmptyState
          icon={PackageIcon}
          title={t("products.emptyTitle")}
          message={t("products.emptyMessage", { seconds: formatNumber(machine.idealCycleSec, 3) })}
        >
          {addButton}
        </EmptyState>
      )}
      {hasProducts && (
        <ProductList
          products={catalog.products}
          machine={machine}
          onSelect={(product) => setEditedForm(createProductForm(product, language))}
        />
      )}
      {catalog && editedForm && (
        <ProductSheet
          initialForm={editedForm}
          catalog={catalog}
          onClose={() => setEditedForm(undefined)}
        />
      )}
    </Screen>
  );
}
