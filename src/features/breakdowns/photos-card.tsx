import Camera01Icon from "@hugeicons/core-free-icons/Camera01Icon";
import Image01Icon from "@hugeicons/core-free-icons/Image01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BreakdownPhoto } from "@/domain/breakdown-form-values";
import { MAX_PHOTO_COUNT } from "@/domain/limits";
import { useServices } from "@/platform/services-context";
import { usePhotoFileUri } from "@/store/use-photo-file-uri";
import { useTheme } from "@/theme/theme-provider";
import { radii, spacing } from "@/theme/tokens";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { PhotoGallery } from "./photo-gallery";
import type { PhotoPicking } from "./use-photo-picking";
import { usePhotoTileSize } from "./use-photo-tile-size";

const PHONE_COLUMN_COUNT = 3;
// Five tiles fit one pane of a 1,280 dp tablet.
const TABLET_TILE_SIZE = 108;

const SOURCES = [
  { source: "camera", icon: Camera01Icon, labelKey: "breakdowns.photos.add" },
  { source: "library", icon: Image01Icon, labelKey: "breakdowns.photos.library" },
] as const;

interface PhotosCardProps {
  readonly photos: readonly BreakdownPhoto[];
  readonly picking: PhotoPicking;
}

export function PhotosCard({ photos, picking }: PhotosCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();
  const getFileUri = usePhotoFileUri();
  const tileSize = usePhotoTileSize(PHONE_COLUMN_COUNT, TABLET_TILE_SIZE);
  const { problem } = picking;
  const isDenied = problem === "cameraDenied" || problem === "libraryDenied";
  const settingsAction = {
    label: t("breakdowns.photos.openSettings"),
    onPress: () => device.openSystemSettings(),
  };

  return (
    <Card
      title={t("breakdowns.photos.title")}
      subtitle={t("breakdowns.photos.count", { count: photos.length, maxCount: MAX_PHOTO_COUNT })}
    >
      {problem !== undefined && (
        <Notice
          tone="warning"
          message={t(`breakdowns.photos.${problem}`)}
          action={isDenied ? settingsAction : undefined}
        />
      )}
      <PhotoGallery
        fileUris={photos.map(({ kind, uri }) => (kind === "stored" ? getFileUri(uri) : uri))}
        tileSize={tileSize}
        onRemove={picking.removePhoto}
      >
        {photos.length < MAX_PHOTO_COUNT &&
          SOURCES.map(({ source, icon, labelKey }) => (
            <Touchable
              key={source}
              label={t(labelKey)}
              aria-busy={picking.isPicking}
              isDisabled={picking.isPicking}
              onPress={() => picking.pickPhotos(source)}
              style={[
                styles.tile,
                { width: tileSize, minHeight: tileSize, borderColor: colors.controlBorder },
              ]}
            >
              <Icon icon={icon} size="large" />
              <Text variant="small" weight="medium" align="center">
                {t(labelKey)}
              </Text>
            </Touchable>
          ))}
      </PhotoGallery>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
