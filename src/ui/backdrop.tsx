import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useTheme } from "@/theme/theme-provider";

import { FadeIn } from "./fade-in";

/** Hidden from screen readers, because every overlay also has a button that closes it. */
export function Backdrop({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <FadeIn aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </FadeIn>
  );
}
