import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/platform/services-context";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing, touchTargets } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/stack";
import { Touchable } from "@/ui/touchable";

import { PhotoImage } from "./photo-image";

interface PhotoGalleryProps {
  readonly fileUris: readonly string[];
  readonly tileSize: number;
  readonly onRemove?: (index: number) => void;
  /** Further tiles after the photos. */
  readonly children?: ReactNode;
}

/** Photo tiles that open the full-screen viewer. */
export function PhotoGallery({
  fileUris,
  tileSize,
  onRemove,
  children,
}: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PhotoViewer } = useServices();
  const [viewedIndex, setViewedIndex] = useState<number>();

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {fileUris.map((fileUri, index) => (
        <View key={index}>
          <Touchable
            label={t("breakdowns.photos.photo", { number: index + 1 })}
            feedback="fade"
            onPress={() => setViewedIndex(index)}
          >
            <PhotoImage fileUri={fileUri} size={tileSize} />
          </Touchable>
          {onRemove !== undefined && (
            <Touchable
              label={t("breakdowns.photos.remove", { number: index + 1 })}
              feedback="fade"
              onPress={() => onRemove(index)}
              style={styles.removeTarget}
            >
              <View style={[styles.removeBadge, { backgroundColor: colors.surface }]}>
                <Icon icon={Cancel01Icon} size="small" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      {viewedIndex !== undefined && (
        <PhotoViewer
          uris={fileUris}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: touchTargets.regular,
    height: touchTargets.regular,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.full },
});
