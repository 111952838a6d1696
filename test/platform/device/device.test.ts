import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance } from "react-native";

import { nativeDevice } from "@/platform/device/device";

jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "de" }] }));

test("getLanguageCode returns the language of the first locale", () => {
  expect(nativeDevice.getLanguageCode()).toBe("de");
});

test("playHaptic logs a rejection instead of throwing", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  jest.mocked(Haptics.notificationAsync).mockRejectedValue(new Error("No vibrator"));

  nativeDevice.playHaptic("success");
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith('playHaptic("success") failed', new Error("No vibrator"));
});

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])("setKeepAwake(%s) uses the app's own tag", (enabled, nativeFunction) => {
  jest.mocked(nativeFunction).mockResolvedValue();

  nativeDevice.setKeepAwake(enabled);

  expect(nativeFunction).toHaveBeenCalledWith("taktlog");
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("setColorScheme(%s) sets the appearance to %s", (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  nativeDevice.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
