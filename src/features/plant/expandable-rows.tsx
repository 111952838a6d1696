import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";
import { Divider } from "@/ui/divider";

interface ExpandableRowsProps<Item> {
  readonly items: readonly Item[];
  readonly collapsedCount: number;
  readonly renderItems: (visibleItems: readonly Item[]) => ReactNode;
}

/** The first items in a flush card, with a button that shows the others. */
export function ExpandableRows<Item>({
  items,
  collapsedCount,
  renderItems,
}: ExpandableRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {renderItems(isExpanded ? items : items.slice(0, collapsedCount))}
      {items.length > collapsedCount && (
        <>
          <Divider />
          <Button
            variant="ghost"
            label={isExpanded ? t("plant.showFewer") : t("plant.showAll", { count: items.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </>
  );
}
