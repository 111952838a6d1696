import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";
import { useLayout } from "@/theme/use-layout";

import { Card } from "./card";
import { FadeIn } from "./fade-in";
import { Column, Row } from "./stack";

interface SkeletonProps {
  readonly width?: DimensionValue;
  readonly height?: number;
}

export function Skeleton({ width = "100%", height = spacing.lg }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.bar, backgroundColor: colors.border }} />
  );
}

interface SkeletonGroupProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Presents its skeletons to screen readers as one loading indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FadeIn
      accessible
      role="progressbar"
      aria-busy
      aria-label={t("common.loading")}
      style={[{ gap: spacing.lg }, style]}
    >
      {children}
    </FadeIn>
  );
}

export function SkeletonCard({ rowCount = 3 }: { readonly rowCount?: number }): ReactElement {
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="40%" />
          <Skeleton width="75%" height={spacing.md} />
        </Column>
      ))}
    </Card>
  );
}

/** A list, with the cards of the selected item beside it where the window has two panes. */
export function ListDetailSkeleton(): ReactElement {
  const { hasTwoPanes } = useLayout();
  return (
    <SkeletonGroup>
      <Row gap="lg" align="flex-start">
        <Column flex={2}>
          <SkeletonCard rowCount={7} />
        </Column>
        {hasTwoPanes && (
          <Column gap="lg" flex={3}>
            <SkeletonCard rowCount={4} />
            <SkeletonCard rowCount={2} />
          </Column>
        )}
      </Row>
    </SkeletonGroup>
  );
}
