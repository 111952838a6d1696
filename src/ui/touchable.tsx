import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useTheme } from "@/theme/theme-provider";
import { opacities } from "@/theme/tokens";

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
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === "fade" ? { opacity: opacities.pressed } : { backgroundColor: colors.border };
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        isDisabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
