import { execSync } from "node:child_process";

import type { AndroidManifest, InfoPlist } from "expo/config-plugins";

interface NativeConfig {
  readonly android: { readonly manifest: AndroidManifest };
  readonly ios: { readonly infoPlist: InfoPlist };
}

function introspectConfig(variant: "production" | "development"): NativeConfig {
  const output = execSync("npx expo config --type introspect --json", {
    encoding: "utf8",
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1" },
  });
  const { _internal: introspection } = JSON.parse(output);
  return introspection.modResults;
}

function getRemovedPermissions(config: NativeConfig): string[] {
  const permissions = config.android.manifest.manifest["uses-permission"] ?? [];
  return permissions
    .filter((permission) => permission.$["tools:node"] === "remove")
    .map((permission) => permission.$["android:name"]);
}

describe("the production variant", () => {
  const config = introspectConfig("production");
  const application = config.android.manifest.manifest.application?.[0];

  test.each(["INTERNET", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"])(
    "removes the Android permission %s",
    (name) => {
      expect(getRemovedPermissions(config)).toContain(`android.permission.${name}`);
    },
  );

  test("disables Android cloud backup and device transfer", () => {
    expect(application?.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("explains the use of the camera and the photo library on iOS", () => {
    expect(config.ios.infoPlist).toMatchObject({
      NSCameraUsageDescription: "Taktlog uses the camera to add photos to a breakdown.",
      NSPhotoLibraryUsageDescription: "Taktlog adds the photos that you choose to a breakdown.",
    });
  });

  test("declares no microphone use on iOS", () => {
    expect(config.ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  });

  test("declares English and German on iOS", () => {
    expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(["en", "de"]);
  });

  test("supports all four orientations on iOS", () => {
    expect(config.ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });
});

test("the development variant keeps the INTERNET permission for Metro", () => {
  const removedPermissions = getRemovedPermissions(introspectConfig("development"));

  expect(removedPermissions).not.toContain("android.permission.INTERNET");
});
