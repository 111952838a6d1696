import ImageNotFound01Icon from "@hugeicons/core-free-icons/ImageNotFound01Icon";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { radii } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

const MIN_CAPTIONED_SIZE = 80;

interface PhotoImageProps {
  readonly fileUri: string;
  readonly size: number;
}

/** A square crop of the photo, or a placeholder if its file cannot be loaded. */
export function PhotoImage({ fileUri, size }: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A recycled list row receives another `fileUri`, so a boolean would outlive its photo.
  const [failedUri, setFailedUri] = useState<string>();
  const frameStyle = [styles.frame, { width: size, height: size, backgroundColor: colors.border }];

  if (failedUri === fileUri) {
    return (
      <View accessible role="img" aria-label={t("breakdowns.photos.missing")} style={frameStyle}>
        <Icon icon={ImageNotFound01Icon} tone="secondary" />
        {size >= MIN_CAPTIONED_SIZE && (
          <Text variant="caption" align="center">
            {t("breakdowns.photos.missing")}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <Image
        // The enclosing control has the label.
        accessibilityLabel=""
        source={{ uri: fileUri }}
        recyclingKey={fileUri}
        contentFit="cover"
        cachePolicy="memory"
        onError={() => setFailedUri(fileUri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    overflow: "hidden",
  },
});
