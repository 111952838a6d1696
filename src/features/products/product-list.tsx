import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Machine, Product } from "@/domain/machine";
import { useFormat } from "@/i18n/use-format";
import { Card } from "@/ui/card";
import { SearchField } from "@/ui/search-field";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { searchProducts } from "./product-form";
import { ProductRow } from "./product-row";

interface ProductListProps {
  readonly products: readonly Product[];
  readonly machine: Machine;
  readonly onSelect: (product: Product) => void;
}

export function ProductList({ products, machine, onSelect }: ProductListProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const [searchText, setSearchText] = useState("");
  const fastestCycleSec = Math.min(...products.map(({ idealCycleSec }) => idealCycleSec));
  return (
    <>
      <SearchField label={t("products.search")} value={searchText} onChangeText={setSearchText} />
      <Card isFlush style={styles.card}>
        <FlashList
          data={searchProducts(products, searchText, language)}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <ProductRow
              product={item}
              isCurrent={item.id === machine.currentProductId}
              fastestCycleSec={fastestCycleSec}
              onPress={() => onSelect(item)}
            />
          )}
          ListEmptyComponent={
            <Column padding="xl">
              <Text tone="secondary" align="center">
                {t("common.noMatches")}
              </Text>
            </Column>
          }
        />
      </Card>
      <Text variant="small" tone="secondary">
        {t("products.defaultCycle", { seconds: formatNumber(machine.idealCycleSec, 3) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
