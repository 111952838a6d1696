import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Product } from "@/domain/machine";
import { getPiecesPerHour } from "@/features/setup/cycle-input";
import { useFormat } from "@/i18n/use-format";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { ListRow } from "@/ui/list-row";
import { SearchField } from "@/ui/search-field";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { searchProducts } from "./product-form";

interface ProductListProps {
  readonly products: readonly Product[];
  readonly currentProductId: string | undefined;
  readonly onSelect: (product: Product) => void;
}

export function ProductList({
  products,
  currentProductId,
  onSelect,
}: ProductListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [searchText, setSearchText] = useState("");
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
              isCurrent={item.id === currentProductId}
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
    </>
  );
}

interface ProductRowProps {
  readonly product: Product;
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

function ProductRow({ product, isCurrent, onPress }: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { name, idealCycleSec, active } = product;
  const subtitle = [
    t("setup.cycle.perPiece", { seconds: formatNumber(idealCycleSec, 3) }),
    t("setup.cycle.perHour", { pieces: formatNumber(getPiecesPerHour(idealCycleSec)) }),
  ].join(" · ");
  const hasStatus = isCurrent || !active;
  const status = t(active ? "products.current" : "products.inactive");
  return (
    <>
      <ListRow
        title={name}
        subtitle={subtitle}
        tone={active ? "primary" : "secondary"}
        accessibilityLabel={hasStatus ? `${name}, ${subtitle}, ${status}` : undefined}
        trailing={hasStatus && <Badge label={status} tone={active ? "success" : "neutral"} />}
        onPress={onPress}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
