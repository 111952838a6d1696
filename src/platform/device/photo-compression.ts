import { File } from "expo-file-system";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { deleteIfExists, reserveTemporaryFile } from "./temporary-files";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** The caller releases the result. A decoded camera photo holds about 50 MB of native memory. */
async function renderWithinLimit(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's width and height can be 0 or precede the EXIF rotation; the decoded ones cannot.
    const image = await context.renderAsync();
    const { width, height } = image;
    // `resize` also enlarges.
    if (Math.max(width, height) <= MAX_EDGE_PX) return image;

    image.release();
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function compressPhoto(uri: string): Promise<string> {
  const image = await renderWithinLimit(uri);
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const target = reserveTemporaryFile("jpg");
    await new File(result.uri).move(target);
    return target.uri;
  } finally {
    image.release();
  }
}

export function deleteFiles(uris: readonly string[]): void {
  // A "content:" URI is the user's own photo, not the picker's copy of it.
  const localUris = uris.filter((uri) => uri.startsWith("file:"));
  for (const uri of localUris) deleteIfExists(new File(uri));
}

/** Replaces the picker's copies with temporary JPEG files. After a failure, no file remains. */
export async function compressPhotos(pickedUris: readonly string[]): Promise<string[]> {
  const compressedUris: string[] = [];
  try {
    // One at a time, to bound the memory use.
    for (const uri of pickedUris) compressedUris.push(await compressPhoto(uri));
    return compressedUris;
  } catch (error) {
    deleteFiles(compressedUris);
    throw error;
  } finally {
    deleteFiles(pickedUris);
  }
}
