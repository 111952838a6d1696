import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { opacities } from "@/theme/tokens";

import { useFocusGuard } from "./use-focus-guard";

interface TouchableProps extends Omit<PressableProps, "style" | "disabled"> {
  readonly label: string;
  readonly role?: Role;
  readonly isDisabled?: boolean;
  /** "highlight" tints the background while pressed, "fade" lowers the opacity. */
  readonly feedback?: "highlight" | "fade";
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: role, accessibility label, and pressed and disabled feedback. */
export function Touchable({
  label,
  role = "button",
  isDisabled = false,
  feedback = "highlight",
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  // The second tap of a double tap must not open a screen twice or close two.
  const runIfFocused = useFocusGuard();
  const pressedStyle =
    feedback === "fade" ? { opacity: opacities.pressed } : { backgroundColor: colors.border };
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={(event) => runIfFocused(() => onPress?.(event))}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        isDisabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
