import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// The published mock returns the same UUID at every call.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));

// The published mock lacks members that the bottom sheet and the UI kit use. They are added to
// that module, because expo-router's testing library registers it again.
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = jest.requireActual<typeof import("react")>("react");
  const mock = jest.requireActual("react-native-reanimated/mock");
  const { createSharedValue } = jest.requireActual("./shared-value");
  return {
    ...mock,
    makeMutable: createSharedValue,
    useSharedValue: (value: unknown) => useState(() => createSharedValue(value))[0],
    useReducedMotion: () => false,
  };
});

// The test renderer has no layout. FlashList's own jestSetup.js refers to an export that 2.0.2
// lacks, so only its measurements are repeated here, with a viewport that holds 50 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
