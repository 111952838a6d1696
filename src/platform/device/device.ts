import Constants from "expo-constants";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { Appearance, Linking } from "react-native";

import type { Device, HapticKind } from "@/platform/services";

const KEEP_AWAKE_TAG = "taktlog";

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** These calls reject without a vibrator or a foreground activity, which the user cannot fix. */
function logRejection(operationName: string, operation: Promise<void>): void {
  operation.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}

export const nativeDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageCode: () => getLocales()[0].languageCode ?? "en",
  playHaptic: (kind) => logRejection(`playHaptic("${kind}")`, HAPTICS[kind]()),
  setKeepAwake(enabled) {
    const apply = enabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    logRejection(`setKeepAwake(${enabled})`, apply(KEEP_AWAKE_TAG));
  },
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
  openSystemSettings: () => logRejection("openSystemSettings()", Linking.openSettings()),
};
