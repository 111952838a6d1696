import { renderHook } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { Dimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { useIsCaptureBodyFixed } from "@/features/capture/capture-body";

test.each([
  { windowHeight: 1280, expected: true },
  { windowHeight: 1000, expected: false },
])(
  "useIsCaptureBodyFixed is $expected in a portrait window of $windowHeight dp with 72 dp of system bars",
  ({ windowHeight, expected }) => {
    Dimensions.set({ window: { width: 800, height: windowHeight, scale: 1, fontScale: 1 } });
    const Wrapper = ({ children }: PropsWithChildren) => (
      <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    );

    const { result } = renderHook(useIsCaptureBodyFixed, { wrapper: Wrapper });

    expect(result.current).toBe(expected);
  },
);
