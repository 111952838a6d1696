import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const isProduction = process.env.APP_VARIANT === "production";
const applicationId = isProduction ? "com.taktlog.app" : "com.taktlog.app.dev";

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Taktlog uses the camera to add photos to a breakdown.",
    NSPhotoLibraryUsageDescription: "Taktlog adds the photos that you choose to a breakdown.",
  },
  de: {
    NSCameraUsageDescription: "Taktlog nutzt die Kamera, um Fotos zu einer Störung aufzunehmen.",
    NSPhotoLibraryUsageDescription: "Taktlog fügt die ausgewählten Fotos einer Störung hinzu.",
  },
};

// A development build needs these two for Metro and for React Native's error overlay.
const DEVELOPMENT_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

const config: ExpoConfig = {
  name: isProduction ? "Taktlog" : "Taktlog Dev",
  slug: "taktlog",
  version,
  scheme: isProduction ? "taktlog" : "taktlog-dev",
  platforms: ["android", "ios"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: "#171717",
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      ...(isProduction ? DEVELOPMENT_PERMISSIONS : []),
    ],
  },
  plugins: [
    "expo-router",
    ["expo-dev-client", { addGeneratedScheme: !isProduction }],
    ["expo-localization", { supportedLocales: ["en", "de"] }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 112,
        backgroundColor: "#FAFAFA",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0F0F0F" },
      },
    ],
    "./plugins/with-android-backup-exclusion.js",
    "./plugins/with-ios-backup-exclusion.js",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
