import { FlashList } from "@shopify/flash-list";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Machine, Product } from "@/domain/machine";
import { useFormat } from "@/i18n/use-format";
import { Card } from "@/ui/card";
import { ScrollPane } from "@/ui/scroll-pane";
import { SearchField } from "@/ui/search-field";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

import { searchProducts } from "./product-form";
import { ProductRow } from "./product-row";

/** A virtualized list needs a fixed height, which would leave a short list's card mostly empty. */
const MAX_UNVIRTUALIZED_COUNT = 12;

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
  const matches = searchProducts(products, searchText, language);

  function renderRow(product: Product, index: number): ReactElement {
    return (
      <ProductRow
        product={product}
        isCurrent={product.id === machine.currentProductId}
        fastestCycleSec={fastestCycleSec}
        hasDivider={index > 0}
        onPress={() => onSelect(product)}
      />
    );
  }

  const hint = (
    <Text variant="small" tone="secondary">
      {t("products.defaultCycle", { seconds: formatNumber(machine.idealCycleSec, 3) })}
    </Text>
  );
  return (
    <>
      <SearchField label={t("products.search")} value={searchText} onChangeText={setSearchText} />
      {matches.length > MAX_UNVIRTUALIZED_COUNT ? (
        <>
          <Card isFlush style={styles.card}>
            <FlashList
              data={matches}
              keyExtractor={({ id }) => id}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item, index }) => renderRow(item, index)}
            />
          </Card>
          {hint}
        </>
      ) : (
        <ScrollPane>
          <Card isFlush>
            {matches.map((product, index) => (
              <Fragment key={product.id}>{renderRow(product, index)}</Fragment>
            ))}
            {matches.length === 0 && <NoMatches />}
          </Card>
          {hint}
        </ScrollPane>
      )}
    </>
  );
}

function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column padding="xl">
      <Text tone="secondary" align="center">
        {t("common.noMatches")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
