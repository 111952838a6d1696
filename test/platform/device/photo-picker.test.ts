import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { devicePhotoPicker } from "@/platform/device/photo-picker";

import { clearDeviceFiles, listFileUris, writeTextFile } from "../../support/device-files";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const picker = jest.mocked(ImagePicker);

const GRANTED: ImagePicker.PermissionResponse = {
  granted: true,
  status: ImagePicker.PermissionStatus.GRANTED,
  canAskAgain: true,
  expires: "never",
};
const DENIED = { ...GRANTED, granted: false, status: ImagePicker.PermissionStatus.DENIED };

/** In these tests, the content of an image file is its size, such as "4000x3000". */
function createManipulatorContext(uri: string) {
  let [width = NaN, height = NaN] = new File(uri).textSync().split("x").map(Number);
  return {
    resize(size: { width?: number; height?: number }) {
      const scale = size.width === undefined ? (size.height ?? 0) / height : size.width / width;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    async renderAsync() {
      if (Number.isNaN(width)) throw new Error("Could not load the image");
      const outputUri = `${Paths.cache.uri}ImageManipulator/output.jpg`;
      const saveAsync = async () => ({ uri: writeTextFile(outputUri, `${width}x${height}`) });
      return { width, height, saveAsync, release: jest.fn() };
    },
    release: jest.fn(),
  };
}

function buildPickerResult(...contents: string[]): ImagePicker.ImagePickerResult {
  const assets = contents.map((content, index) => ({
    uri: writeTextFile(`${Paths.cache.uri}ImagePicker/${index}.jpg`, content),
    width: 0,
    height: 0,
  }));
  return { canceled: false, assets };
}

function readCacheFiles(): string[] {
  return listFileUris(Paths.cache).map((uri) => new File(uri).textSync());
}

beforeEach(() => {
  jest.clearAllMocks();
  clearDeviceFiles();
  Object.assign(ImageManipulator, { manipulate: createManipulatorContext });
  picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
});

test.each([
  ["camera", picker.requestCameraPermissionsAsync],
  ["library", picker.requestMediaLibraryPermissionsAsync],
] as const)("pickPhotos reports a denied %s permission", async (source, requestPermission) => {
  requestPermission.mockResolvedValue(DENIED);

  expect(await devicePhotoPicker.pickPhotos(source, 5)).toEqual({ status: "denied" });
});

test("pickPhotos reports a cancelled pick", async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhotos("camera", 5)).toEqual({ status: "cancelled" });
});

test.each([
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "unavailable"],
  ["ERR_USER_REJECTED_PERMISSIONS", "denied"],
  ["ERR_MISSING_CAMERA_PERMISSION", "denied"],
])("pickPhotos maps the error code %s to %s", async (code, status) => {
  picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error("Rejected"), { code }));

  expect(await devicePhotoPicker.pickPhotos("camera", 5)).toEqual({ status });
});

test("pickPhotos limits the library selection to maxCount", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await devicePhotoPicker.pickPhotos("library", 3);

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

test("pickPhotos does not open the library when maxCount is 0", async () => {
  await devicePhotoPicker.pickPhotos("library", 0);

  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  ["4000x3000", "1600x1200"],
  ["3000x4000", "1200x1600"],
  ["1600x900", "1600x900"],
  ["640x480", "640x480"],
])("pickPhotos turns a %s photo into %s", async (originalSize, expectedSize) => {
  picker.launchCameraAsync.mockResolvedValue(buildPickerResult(originalSize));

  await devicePhotoPicker.pickPhotos("camera", 1);

  expect(readCacheFiles()).toEqual([expectedSize]);
});

test("pickPhotos leaves only the files that it returns", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult("800x600", "4000x3000"));

  const result = await devicePhotoPicker.pickPhotos("library", 5);

  expect(result).toEqual({ status: "picked", uris: listFileUris(Paths.cache) });
});

test("pickPhotos leaves no file if one photo cannot be decoded", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult("800x600", "corrupt"));

  await expect(devicePhotoPicker.pickPhotos("library", 5)).rejects.toThrow("Could not load");

  expect(readCacheFiles()).toEqual([]);
});

test("getPendingPhotos compresses the photo taken while the app's process was ended", async () => {
  picker.getPendingResultAsync.mockResolvedValue(buildPickerResult("4000x3000"));

  const uris = await devicePhotoPicker.getPendingPhotos();

  expect(uris.map((uri) => new File(uri).textSync())).toEqual(["1600x1200"]);
});

test.each([
  null,
  { canceled: true, assets: null } as const,
  { code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" },
])("getPendingPhotos returns no photo for the pending result %j", async (pendingResult) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePhotoPicker.getPendingPhotos()).toEqual([]);
});

test("discardPhotos removes the temporary files of picked photos", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult("800x600", "600x800"));
  await devicePhotoPicker.pickPhotos("library", 5);

  await devicePhotoPicker.discardPhotos(listFileUris(Paths.cache));

  expect(readCacheFiles()).toEqual([]);
});
