import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker, PhotoPickResult, PhotoSource } from "@/platform/services";

import { compressPhotos, deleteFiles } from "./photo-compression";

const RESULTS_BY_ERROR_CODE = new Map<unknown, PhotoPickResult>([
  // Android: no camera app is installed or enabled.
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", { status: "unavailable" }],
  // Android 9 and older: the camera also needs the storage permission.
  ["ERR_USER_REJECTED_PERMISSIONS", { status: "denied" }],
  // iOS: the permission was revoked after the request.
  ["ERR_MISSING_CAMERA_PERMISSION", { status: "denied" }],
]);

function getErrorCode(error: unknown): unknown {
  return typeof error === "object" && error !== null && "code" in error ? error.code : undefined;
}

async function requestPermission(source: PhotoSource): Promise<boolean> {
  const request =
    source === "camera" ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  const response = await request();
  return response.granted;
}

function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerResult> {
  if (source === "camera") return launchCameraAsync({ mediaTypes: ["images"] });
  return launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // A `selectionLimit` of 0 means unlimited.
    if (maxCount < 1) return { status: "cancelled" };
    if (!(await requestPermission(source))) return { status: "denied" };

    try {
      const result = await launchPicker(source, maxCount);
      if (result.canceled) return { status: "cancelled" };
      const uris = await compressPhotos(result.assets.map((asset) => asset.uri));
      return { status: "picked", uris };
    } catch (error) {
      const expectedResult = RESULTS_BY_ERROR_CODE.get(getErrorCode(error));
      if (expectedResult === undefined) throw error;
      return expectedResult;
    }
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    if (result === null || "code" in result || result.canceled) return [];
    return compressPhotos(result.assets.map((asset) => asset.uri));
  },
  discardPhotos: async (uris) => deleteFiles(uris),
};
