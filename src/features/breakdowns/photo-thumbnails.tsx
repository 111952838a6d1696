import type { ReactElement } from "react";

import { usePhotoFileUri } from "@/store/use-photo-file-uri";
import { spacing } from "@/theme/tokens";
import { Row } from "@/ui/stack";

import { PhotoImage } from "./photo-image";

interface PhotoThumbnailsProps {
  /** A breakdown's `photoUris`. */
  readonly photoUris: readonly string[];
}

/** Holds no control, so it can be part of a pressable row. */
export function PhotoThumbnails({ photoUris }: PhotoThumbnailsProps): ReactElement | null {
  const getFileUri = usePhotoFileUri();
  if (photoUris.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {photoUris.map((photoUri, index) => (
        <PhotoImage key={index} fileUri={getFileUri(photoUri)} size={spacing.xxxl} />
      ))}
    </Row>
  );
}
