import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Failure } from "@/domain/failure";
import { useFailureText } from "@/features/failures/use-failure-text";
import { spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Notice } from "@/ui/notice";
import { Skeleton, SkeletonGroup } from "@/ui/skeleton";
import { Text } from "@/ui/text";

import { ShowAllButton } from "./show-all-button";

interface ReviewCardProps<Item> {
  readonly title: string;
  readonly emptyText: string;
  /** `undefined` while they load. */
  readonly items: readonly Item[] | undefined;
  readonly failed?: { readonly failure: Failure; readonly retry: () => void };
  readonly collapsedCount: number;
  readonly renderItem: (item: Item, index: number) => ReactNode;
}

export function ReviewCard<Item>({
  title,
  emptyText,
  items,
  failed,
  collapsedCount,
  renderItem,
}: ReviewCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { describeFailure } = useFailureText();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card title={title} isFlush style={styles.card}>
      {failed && (
        <Notice
          isFlush
          tone="danger"
          message={describeFailure(failed.failure)}
          action={{ label: t("common.retry"), onPress: failed.retry }}
        />
      )}
      {!failed && items === undefined && (
        <SkeletonGroup style={styles.padded}>
          <Skeleton width="60%" />
          <Skeleton width="40%" />
        </SkeletonGroup>
      )}
      {items?.length === 0 && (
        <Text variant="small" tone="secondary" style={styles.padded}>
          {emptyText}
        </Text>
      )}
      {(isExpanded ? items : items?.slice(0, collapsedCount))?.map(renderItem)}
      {items !== undefined && items.length > collapsedCount && (
        <ShowAllButton count={items.length} isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, padded: { padding: spacing.lg } });
