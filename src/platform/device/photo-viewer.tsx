import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ImageViewing from "react-native-image-viewing";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PhotoViewerProps } from "@/platform/services";
import { darkColors } from "@/theme/colors";
import { ThemeProvider } from "@/theme/theme-provider";
import { spacing } from "@/theme/tokens";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";

interface ViewerHeaderProps {
  readonly photoIndex: number;
  readonly photoCount: number;
  readonly onClose: () => void;
}

function ViewerHeader({ photoIndex, photoCount, onClose }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };

  return (
    <ThemeProvider preference="dark">
      <View style={[styles.header, padding]}>
        <Text weight="medium" isTabular>{`${photoIndex + 1} / ${photoCount}`}</Text>
        <IconButton
          icon={Cancel01Icon}
          variant="outline"
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
    </ThemeProvider>
  );
}

/** Only index.ts may import this module: react-native-image-viewing cannot be bundled for web. */
export function DevicePhotoViewer({ uris, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  function renderHeader({ imageIndex }: { readonly imageIndex: number }): ReactElement {
    return <ViewerHeader photoIndex={imageIndex} photoCount={uris.length} onClose={onClose} />;
  }

  return (
    <ImageViewing
      visible
      images={uris.map((uri) => ({ uri }))}
      imageIndex={initialIndex}
      backgroundColor={darkColors.background}
      onRequestClose={onClose}
      HeaderComponent={renderHeader}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingBottom: spacing.sm,
    backgroundColor: darkColors.backdrop,
  },
});
